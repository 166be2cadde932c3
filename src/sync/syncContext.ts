import type { LogStore } from '@/db/logStore';
import type { Clock } from '@/domain/clock';
import type { PhotoStore } from '@/services/photoStore';
import type { SyncStore } from '@/services/sync/syncStore';

export interface SyncDependencies {
  logStore: LogStore;
  syncStore: SyncStore;
  photoStore: PhotoStore;
  clock: Clock;
}

export interface SyncProgress {
  phase: 'downloadingRecords' | 'uploadingRecords' | 'uploadingPhotos' | 'downloadingPhotos';
  /** Counts batches in `downloadingRecords`, and records or photos in the other phases. */
  completedCount: number;
  totalCount: number;
}

export interface SyncHooks {
  onProgress(progress: SyncProgress): void;
  onPhotoArrived(photoPath: string): void;
  /** Checked between photos. True ends the run, so that photos never delay a change to the log. */
  shouldInterrupt(): boolean;
}

/** What each step of one run receives. */
export interface SyncContext extends SyncDependencies, SyncHooks {
  /** Call before each write to the cloud. Rejects when the account changed during the run. */
  verifyAccount(): Promise<void>;
}
