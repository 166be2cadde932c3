import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { LogRecord } from '@/domain/records/logRecord';
import { decodeBatch, type DecodedBatch, encodeBatch } from '@/domain/sync/batchFormat';
import {
  convertPhotoNameToPath,
  convertPhotoPathToName,
  createBatchName,
  isBatchName,
  isPhotoName,
} from '@/domain/sync/blobNames';

import { type BlobStore, CloudError, hasCloudErrorCode } from './blobStore';
import { type BlobErrorFilter, createBlobErrorFilter } from './blobErrorFilter';

const CONCURRENT_DOWNLOAD_COUNT = 6;

/** Resolves to the SHA-256 of the UTF-8 encoding of `text`, in lower-case hexadecimal. */
export type HashFunction = (text: string) => Promise<string>;

/** `full` means that the latest upload was refused for lack of space. Downloads still work. */
type CloudStatus =
  { state: 'available' | 'full'; accountId: string } | { state: 'signedOut' | 'offline' };

export interface PulledBatch extends DecodedBatch {
  name: string;
}

interface PullHandlers {
  applyBatch(batch: PulledBatch): Promise<void>;
  onProgress(completedCount: number, totalCount: number): void;
}

export interface PullResult {
  /** A batch in `since` is no longer in the cloud. Nothing was pulled. */
  isCloudCopyMissing: boolean;
  /** Listed batches that failed to download or did not match their hash. */
  skippedBatchCount: number;
  cloudPhotoPaths: ReadonlySet<string>;
}

/** The log in the user's cloud. Every method can reject with `CloudError`. */
export interface SyncStore {
  getStatus(): Promise<CloudStatus>;
  /** Uploads the first `recordCount` of `records`, as many as fit, as one immutable batch. */
  pushRecords(records: readonly LogRecord[]): Promise<{ batchName: string; recordCount: number }>;
  /** Passes each batch whose name is not in `since` to `applyBatch`, one at a time. */
  pullRecords(since: ReadonlySet<string>, handlers: PullHandlers): Promise<PullResult>;
  pushPhoto(photoPath: string, bytes: Uint8Array): Promise<void>;
  pullPhoto(photoPath: string): Promise<Uint8Array>;
  deletePhoto(photoPath: string): Promise<void>;
}

export function createSyncStore(blobStore: BlobStore, calculateSha256: HashFunction): SyncStore {
  let isFull = false;

  async function uploadBlob(name: string, bytes: Uint8Array): Promise<void> {
    try {
      await blobStore.putBlob(name, bytes);
      isFull = false;
    } catch (error) {
      if (hasCloudErrorCode(error, 'full')) isFull = true;
      throw error;
    }
  }

  /** A listing can lag behind an upload or skip a name between pages, so a download decides. */
  async function isAnyBlobMissing(unlistedNames: readonly string[]): Promise<boolean> {
    try {
      for (const name of unlistedNames) await blobStore.getBlob(name);
      return false;
    } catch (error) {
      if (hasCloudErrorCode(error, 'notFound')) return true;
      throw error;
    }
  }

  /** Resolves null when the fault is limited to this blob, so that it blocks no other. */
  async function downloadBatch(name: string, isLimitedToBlob: BlobErrorFilter) {
    try {
      const content = utf8toStringLoose(await blobStore.getBlob(name));
      return createBatchName(await calculateSha256(content)) === name ? { name, content } : null;
    } catch (error) {
      if (error instanceof CloudError && isLimitedToBlob(error)) return null;
      throw error;
    }
  }

  /** Resolves to the number of skipped batches. */
  async function pullBatches(names: readonly string[], handlers: PullHandlers): Promise<number> {
    const isLimitedToBlob = createBlobErrorFilter();
    let appliedCount = 0;
    if (names.length > 0) handlers.onProgress(0, names.length);
    for (let offset = 0; offset < names.length; offset += CONCURRENT_DOWNLOAD_COUNT) {
      const downloads = await Promise.allSettled(
        names
          .slice(offset, offset + CONCURRENT_DOWNLOAD_COUNT)
          .map((name) => downloadBatch(name, isLimitedToBlob)),
      );
      for (const download of downloads) {
        if (download.status === 'rejected') throw download.reason;
        if (download.value === null) continue;
        const { name, content } = download.value;
        await handlers.applyBatch({ name, ...decodeBatch(content) });
        appliedCount += 1;
        handlers.onProgress(appliedCount, names.length);
      }
    }
    return names.length - appliedCount;
  }

  return {
    async getStatus() {
      try {
        const account = await blobStore.getAccount();
        return { state: isFull ? 'full' : 'available', accountId: account.id };
      } catch (error) {
        if (hasCloudErrorCode(error, 'signedOut')) return { state: 'signedOut' };
        if (hasCloudErrorCode(error, 'offline')) return { state: 'offline' };
        throw error;
      }
    },

    async pushRecords(records) {
      const { content, recordCount } = encodeBatch(records);
      const batchName = createBatchName(await calculateSha256(content));
      await uploadBlob(batchName, utf8fromStringLoose(content));
      return { batchName, recordCount };
    },

    async pullRecords(since, handlers) {
      const blobNames = await blobStore.listBlobs();
      const batchNames = new Set(blobNames.filter(isBatchName));
      const cloudPhotoPaths = new Set(blobNames.filter(isPhotoName).map(convertPhotoNameToPath));
      if (await isAnyBlobMissing([...since].filter((name) => !batchNames.has(name)))) {
        return { isCloudCopyMissing: true, skippedBatchCount: 0, cloudPhotoPaths };
      }
      const newNames = [...batchNames].filter((name) => !since.has(name));
      const skippedBatchCount = await pullBatches(newNames, handlers);
      return { isCloudCopyMissing: false, skippedBatchCount, cloudPhotoPaths };
    },

    pushPhoto: (photoPath, bytes) => uploadBlob(convertPhotoPathToName(photoPath), bytes),
    pullPhoto: (photoPath) => blobStore.getBlob(convertPhotoPathToName(photoPath)),
    deletePhoto: (photoPath) => blobStore.deleteBlob(convertPhotoPathToName(photoPath)),
  };
}
