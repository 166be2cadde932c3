import { hasErrorCode } from '../../errorCode';
import { CloudError } from '../blobStore';

/**
 * Implemented in modules/google-authorization. Rejects with the `code` `cancelled`, `offline`,
 * `signedOut` or `failed`.
 */
export interface GoogleAuthorizationModule {
  /** Never shows a prompt. Resolves null when the user has not granted access. */
  getAccessToken(): Promise<string | null>;
  /** Shows account choice and consent if there is no grant. Resolves whether there is one now. */
  requestConsent(): Promise<boolean>;
  clearAccessToken(accessToken: string): Promise<void>;
}

/** Every method rejects with `CloudError`. */
export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Removes a token that Drive refused from the cache of Google Play services. */
  clearAccessToken(accessToken: string): Promise<void>;
}

interface GoogleAuthorization extends AccessTokenSource {
  connectAccount(): Promise<boolean>;
}

export function createGoogleAuthorization(
  nativeModule: GoogleAuthorizationModule | null,
): GoogleAuthorization {
  function requireModule(): GoogleAuthorizationModule {
    if (!nativeModule) throw new Error('Module CairnbookGoogleAuthorization is not linked');
    return nativeModule;
  }

  return {
    async getAccessToken() {
      let accessToken: string | null;
      try {
        accessToken = await requireModule().getAccessToken();
      } catch (error) {
        throw convertNativeError(error);
      }
      if (!accessToken) throw new CloudError('signedOut', 'Scope drive.appdata is not granted');
      return accessToken;
    },

    async clearAccessToken(accessToken) {
      try {
        await requireModule().clearAccessToken(accessToken);
      } catch (error) {
        throw convertNativeError(error);
      }
    },

    async connectAccount() {
      try {
        return await requireModule().requestConsent();
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) return false;
        throw convertNativeError(error);
      }
    },
  };
}

function convertNativeError(error: unknown): CloudError {
  if (hasErrorCode(error, 'offline')) return new CloudError('offline', String(error));
  if (hasErrorCode(error, 'signedOut')) return new CloudError('signedOut', String(error));
  return new CloudError('failed', String(error));
}
