import { CloudError, type BlobStore, type CloudErrorCode } from '../blobStore';
import type { CloudKitErrorCode, CloudKitModule, CloudKitResult } from './cloudKitModule';

const MISSING_ZONE_CODES: readonly CloudKitErrorCode[] = ['zoneNotFound', 'userDeletedZone'];

const CLOUD_ERROR_CODES: Record<CloudKitErrorCode, CloudErrorCode> = {
  notAuthenticated: 'signedOut',
  managedAccountRestricted: 'signedOut',
  accountTemporarilyUnavailable: 'signedOut',
  quotaExceeded: 'full',
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  requestRateLimited: 'retryLater',
  zoneBusy: 'retryLater',
  serviceUnavailable: 'retryLater',
  serverResponseLost: 'retryLater',
  zoneNotFound: 'notFound',
  userDeletedZone: 'notFound',
  unknownItem: 'notFound',
  serverRecordChanged: 'failed',
  other: 'failed',
};

export function createCloudKitBlobStore(nativeModule: CloudKitModule | null): BlobStore {
  async function callModule<Result>(call: (cloudKit: CloudKitModule) => Promise<Result>) {
    if (!nativeModule) throw new CloudError('failed', 'Module CairnbookCloudKit is not linked');
    try {
      return await call(nativeModule);
    } catch (error) {
      throw new CloudError('failed', String(error));
    }
  }

  return {
    async getAccount() {
      const status = getValue(await callModule((cloudKit) => cloudKit.getAccountStatus()));
      if (status !== 'available') {
        // `temporarilyUnavailable` lasts until the user verifies the account in the system settings.
        const code = status === 'couldNotDetermine' ? 'retryLater' : 'signedOut';
        throw new CloudError(code, `accountStatus is ${status}`);
      }
      return { id: getValue(await callModule((cloudKit) => cloudKit.getUserRecordName())) };
    },

    async listBlobs() {
      const result = await callModule((cloudKit) => cloudKit.listRecordNames());
      return hasErrorCode(result, MISSING_ZONE_CODES) ? [] : getValue(result);
    },

    async putBlob(name, bytes) {
      const saveRecord = () => callModule((cloudKit) => cloudKit.saveRecord(name, bytes));
      let result = await saveRecord();
      if (hasErrorCode(result, MISSING_ZONE_CODES)) {
        assertSuccess(await callModule((cloudKit) => cloudKit.createZone()));
        result = await saveRecord();
      }
      // Blobs are immutable, so a record that already has this name has the same content.
      if (!hasErrorCode(result, ['serverRecordChanged'])) assertSuccess(result);
    },

    async getBlob(name) {
      return getValue(await callModule((cloudKit) => cloudKit.fetchRecord(name)));
    },

    async deleteBlob(name) {
      const result = await callModule((cloudKit) => cloudKit.deleteRecord(name));
      if (!hasErrorCode(result, ['unknownItem', ...MISSING_ZONE_CODES])) assertSuccess(result);
    },
  };
}

function hasErrorCode(result: CloudKitResult<unknown>, codes: readonly CloudKitErrorCode[]) {
  return 'error' in result && codes.includes(result.error.code);
}

function assertSuccess<Value>(result: CloudKitResult<Value>): asserts result is { value: Value } {
  if ('value' in result) return;
  const { code, message, retryAfterSeconds } = result.error;
  const retryAfterMs = retryAfterSeconds === undefined ? undefined : retryAfterSeconds * 1000;
  throw new CloudError(CLOUD_ERROR_CODES[code], message, retryAfterMs);
}

function getValue<Value>(result: CloudKitResult<Value>): Value {
  assertSuccess(result);
  return result.value;
}
