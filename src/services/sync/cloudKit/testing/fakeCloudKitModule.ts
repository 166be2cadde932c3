import type { CloudKitErrorCode, CloudKitModule, CloudKitResult } from '../cloudKitModule';

export const FAKE_USER_RECORD_NAME = '_0123456789abcdef';

export function createErrorResult(
  code: CloudKitErrorCode,
  retryAfterSeconds?: number,
): CloudKitResult<never> {
  return { error: { code, message: code, retryAfterSeconds } };
}

/** Starts as a signed-in account with no zone, and fails with CloudKit's documented codes. */
export function createFakeCloudKitModule(overrides: Partial<CloudKitModule> = {}): CloudKitModule {
  let zone: Map<string, Uint8Array> | null = null;
  return {
    getAccountStatus: async () => ({ value: 'available' }),
    getUserRecordName: async () => ({ value: FAKE_USER_RECORD_NAME }),
    async createZone() {
      zone ??= new Map();
      return { value: true };
    },
    async listRecordNames() {
      return zone ? { value: [...zone.keys()] } : createErrorResult('zoneNotFound');
    },
    async saveRecord(name, bytes) {
      if (!zone) return createErrorResult('zoneNotFound');
      if (zone.has(name)) return createErrorResult('serverRecordChanged');
      zone.set(name, bytes);
      return { value: true };
    },
    async fetchRecord(name) {
      if (!zone) return createErrorResult('zoneNotFound');
      const bytes = zone.get(name);
      return bytes ? { value: bytes } : createErrorResult('unknownItem');
    },
    async deleteRecord(name) {
      if (!zone) return createErrorResult('zoneNotFound');
      return zone.delete(name) ? { value: true } : createErrorResult('unknownItem');
    },
    ...overrides,
  };
}
