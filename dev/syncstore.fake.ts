import { calculateContentHash } from '@/domain/records/recordVersion';
import { type BlobStore, CloudError, type CloudProvider } from '@/services/sync/blobStore';
import { createSyncStore, type HashFunction, type SyncStore } from '@/services/sync/syncStore';

export const FAKE_CLOUD_MODES = [
  'available',
  'slow',
  'signedOut',
  'full',
  'offline',
  'failing',
] as const;
export type FakeCloudMode = (typeof FAKE_CLOUD_MODES)[number];

export type FakeConsentMode = 'grant' | 'cancel' | 'fail';

export const SLOW_CLOUD_DELAY_MS = 1_500;

/** Blobs by name, by account id. Fakes that share one storage are devices on the same cloud. */
export type FakeCloudStorage = Map<string, Map<string, Uint8Array>>;

export interface FakeCloudOptions {
  providerName?: CloudProvider['name'];
  mode?: FakeCloudMode;
  storage?: FakeCloudStorage;
  calculateSha256?: HashFunction;
}

export interface FakeCloud {
  provider: CloudProvider;
  /** The production `SyncStore` over `provider.blobStore`. */
  syncStore: SyncStore;
  getMode(): FakeCloudMode;
  setMode(mode: FakeCloudMode): void;
  /** Takes effect at the next render of a sync screen. */
  setProviderName(providerName: CloudProvider['name']): void;
  /** Sets how Google's consent prompt ends. */
  setConsentMode(consentMode: FakeConsentMode): void;
  switchAccount(accountId: string): void;
  /** Deletes every blob of the current account, as a user can in the cloud's own settings. */
  eraseCloud(): void;
}

/** One device's connection to a cloud that is held in memory. */
export function createFakeCloud({
  providerName = 'icloud',
  mode: initialMode = 'available',
  storage = new Map(),
  calculateSha256 = async (text) => calculateContentHash(text),
}: FakeCloudOptions = {}): FakeCloud {
  let mode = initialMode;
  let consentMode: FakeConsentMode = 'grant';
  let accountId = 'account-1';

  async function openAccountBlobs(): Promise<Map<string, Uint8Array>> {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_CLOUD_DELAY_MS));
    if (mode === 'signedOut' || mode === 'offline') throw new CloudError(mode, `mode is ${mode}`);
    if (mode === 'failing') throw new CloudError('failed', 'mode is failing');
    const blobs = storage.get(accountId) ?? new Map<string, Uint8Array>();
    storage.set(accountId, blobs);
    return blobs;
  }

  const blobStore: BlobStore = {
    async getAccount() {
      await openAccountBlobs();
      return { id: accountId };
    },
    // Sorted by name, because a real cloud does not list in order of upload.
    listBlobs: async () => [...(await openAccountBlobs()).keys()].sort(),
    async putBlob(name, bytes) {
      const blobs = await openAccountBlobs();
      if (mode === 'full') throw new CloudError('full', 'mode is full');
      if (!blobs.has(name)) blobs.set(name, new Uint8Array(bytes));
    },
    async getBlob(name) {
      const bytes = (await openAccountBlobs()).get(name);
      if (!bytes) throw new CloudError('notFound', `blob ${name} does not exist`);
      return new Uint8Array(bytes);
    },
    deleteBlob: async (name) => void (await openAccountBlobs()).delete(name),
  };

  async function connectAccount(): Promise<boolean> {
    if (consentMode === 'fail') throw new CloudError('failed', 'consentMode is fail');
    if (consentMode === 'cancel') return false;
    if (mode === 'signedOut') mode = 'available';
    return true;
  }

  const provider = { name: providerName, blobStore, connectAccount };

  return {
    provider,
    syncStore: createSyncStore(blobStore, calculateSha256),
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setProviderName(nextProviderName) {
      provider.name = nextProviderName;
    },
    setConsentMode(nextConsentMode) {
      consentMode = nextConsentMode;
    },
    switchAccount(nextAccountId) {
      accountId = nextAccountId;
    },
    eraseCloud: () => void storage.delete(accountId),
  };
}
