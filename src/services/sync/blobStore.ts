export type CloudErrorCode =
  'signedOut' | 'full' | 'offline' | 'retryLater' | 'notFound' | 'failed';

export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    message: string,
    /** The delay that the cloud asked for, when it named one. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = 'CloudError';
  }
}

export function hasCloudErrorCode(error: unknown, code: CloudErrorCode): boolean {
  return error instanceof CloudError && error.code === code;
}

interface CloudAccount {
  /** Opaque and stable for one user. A different id means that the account changed. */
  id: string;
}

/**
 * Immutable named blobs in the user's own cloud. Every method rejects with `CloudError`.
 * Names are ASCII letters, digits, `-`, `_` and `.`, and at most 200 characters long.
 */
export interface BlobStore {
  /** Never shows a prompt. Rejects with `signedOut` when there is no account or no grant. */
  getAccount(): Promise<CloudAccount>;
  /** Returns each name once. A cloud with no copy of the log gives an empty array. */
  listBlobs(): Promise<string[]>;
  /** Succeeds when `name` already exists. */
  putBlob(name: string, bytes: Uint8Array): Promise<void>;
  getBlob(name: string): Promise<Uint8Array>;
  /** Succeeds when `name` does not exist. */
  deleteBlob(name: string): Promise<void>;
}

/** A platform's cloud. iCloud is connected in the system settings, Google Drive in the app. */
export type CloudProvider =
  | { name: 'icloud'; blobStore: BlobStore }
  | {
      name: 'googleDrive';
      blobStore: BlobStore;
      /** Shows account choice and consent. Resolves false when the user cancels. */
      connectAccount(): Promise<boolean>;
    };
