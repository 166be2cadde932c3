import { createCloudKitBlobStore } from './cloudKitBlobStore';
import type { CloudKitModule } from './cloudKitModule';
import {
  createErrorResult,
  createFakeCloudKitModule,
  FAKE_USER_RECORD_NAME,
} from './testing/fakeCloudKitModule';

const CONTENT = Uint8Array.of(0, 1, 255);

function createBlobStore(overrides?: Partial<CloudKitModule>) {
  return createCloudKitBlobStore(createFakeCloudKitModule(overrides));
}

async function createBlobStoreWithBlob(name: string) {
  const blobStore = createBlobStore();
  await blobStore.putBlob(name, CONTENT);
  return blobStore;
}

describe('getAccount', () => {
  it("identifies the account by the user's record name", async () => {
    expect(await createBlobStore().getAccount()).toEqual({ id: FAKE_USER_RECORD_NAME });
  });

  it.each([
    ['noAccount', 'signedOut'],
    ['restricted', 'signedOut'],
    ['temporarilyUnavailable', 'signedOut'],
    ['couldNotDetermine', 'retryLater'],
  ] as const)('maps the account status %s to %s', async (status, expectedCode) => {
    const blobStore = createBlobStore({ getAccountStatus: async () => ({ value: status }) });
    await expect(blobStore.getAccount()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('listBlobs', () => {
  it('returns the stored names', async () => {
    const blobStore = await createBlobStoreWithBlob('a');
    expect(await blobStore.listBlobs()).toEqual(['a']);
  });

  it.each(['zoneNotFound', 'userDeletedZone'] as const)(
    'returns an empty array for %s',
    async (code) => {
      const blobStore = createBlobStore({ listRecordNames: async () => createErrorResult(code) });
      expect(await blobStore.listBlobs()).toEqual([]);
    },
  );

  it('does not read a network failure as an empty cloud', async () => {
    const blobStore = createBlobStore({
      listRecordNames: async () => createErrorResult('networkFailure'),
    });
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('putBlob', () => {
  it('creates the zone for the first blob', async () => {
    const blobStore = await createBlobStoreWithBlob('a');
    expect(await blobStore.getBlob('a')).toEqual(CONTENT);
  });

  it('succeeds when the name exists', async () => {
    const blobStore = await createBlobStoreWithBlob('a');
    await expect(blobStore.putBlob('a', CONTENT)).resolves.toBeUndefined();
  });

  it('rejects when the zone cannot be created', async () => {
    const blobStore = createBlobStore({
      createZone: async () => createErrorResult('quotaExceeded'),
    });
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({ code: 'full' });
  });

  it('rejects when the zone is still missing after its creation', async () => {
    const blobStore = createBlobStore({
      saveRecord: async () => createErrorResult('userDeletedZone'),
    });
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({ code: 'notFound' });
  });

  it.each([
    ['notAuthenticated', 'signedOut'],
    ['managedAccountRestricted', 'signedOut'],
    ['accountTemporarilyUnavailable', 'signedOut'],
    ['quotaExceeded', 'full'],
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['requestRateLimited', 'retryLater'],
    ['zoneBusy', 'retryLater'],
    ['serviceUnavailable', 'retryLater'],
    ['serverResponseLost', 'retryLater'],
    ['other', 'failed'],
  ] as const)('maps %s to %s', async (code, expectedCode) => {
    const blobStore = createBlobStore({ saveRecord: async () => createErrorResult(code) });
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({ code: expectedCode });
  });

  it('reports retryAfterSeconds in milliseconds', async () => {
    const blobStore = createBlobStore({
      saveRecord: async () => createErrorResult('zoneBusy', 2.5),
    });
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({ retryAfterMs: 2500 });
  });

  it('converts a rejection of the native module to a CloudError', async () => {
    const blobStore = createBlobStore({
      saveRecord: () => Promise.reject(new Error('Cast failed')),
    });
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({
      name: 'CloudError',
      code: 'failed',
    });
  });
});

describe('getBlob', () => {
  it('rejects with notFound for an unknown name', async () => {
    const blobStore = await createBlobStoreWithBlob('a');
    await expect(blobStore.getBlob('b')).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects with notFound when there is no zone', async () => {
    await expect(createBlobStore().getBlob('a')).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('deleteBlob', () => {
  it('removes the blob', async () => {
    const blobStore = await createBlobStoreWithBlob('a');
    await blobStore.deleteBlob('a');
    expect(await blobStore.listBlobs()).toEqual([]);
  });

  it('succeeds for an unknown name', async () => {
    const blobStore = await createBlobStoreWithBlob('a');
    await expect(blobStore.deleteBlob('b')).resolves.toBeUndefined();
  });

  it('succeeds when there is no zone', async () => {
    await expect(createBlobStore().deleteBlob('a')).resolves.toBeUndefined();
  });

  it('rejects without a network', async () => {
    const blobStore = createBlobStore({
      deleteRecord: async () => createErrorResult('networkUnavailable'),
    });
    await expect(blobStore.deleteBlob('a')).rejects.toMatchObject({ code: 'offline' });
  });
});
