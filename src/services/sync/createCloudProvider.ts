import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { CloudProvider } from './blobStore';
import { createCloudKitBlobStore } from './cloudKit/cloudKitBlobStore';
import type { CloudKitModule } from './cloudKit/cloudKitModule';
import { createDriveBlobStore } from './drive/driveBlobStore';
import {
  createGoogleAuthorization,
  type GoogleAuthorizationModule,
} from './drive/googleAuthorization';

const DRIVE_BASE_URL = 'https://www.googleapis.com';
const DRIVE_REQUEST_TIMEOUT_MS = 120_000;

/** In a build without the platform's native module, every method rejects with `failed`. */
export function createCloudProvider(): CloudProvider {
  return Platform.OS === 'ios' ? createICloudProvider() : createGoogleDriveProvider();
}

function createICloudProvider(): CloudProvider {
  const nativeModule = requireOptionalNativeModule<CloudKitModule>('CairnbookCloudKit');
  return { name: 'icloud', blobStore: createCloudKitBlobStore(nativeModule) };
}

function createGoogleDriveProvider(): CloudProvider {
  const authorization = createGoogleAuthorization(
    requireOptionalNativeModule<GoogleAuthorizationModule>('CairnbookGoogleAuthorization'),
  );
  return {
    name: 'googleDrive',
    blobStore: createDriveBlobStore({
      baseUrl: DRIVE_BASE_URL,
      fetch,
      requestTimeoutMs: DRIVE_REQUEST_TIMEOUT_MS,
      tokenSource: authorization,
    }),
    connectAccount: authorization.connectAccount,
  };
}
