import type { SyncSummary } from '@/db/syncRepository';

import type { SyncOutcome } from './runSync';
import type { SyncProgress } from './syncContext';

export type SyncStatus =
  | 'upToDate'
  | 'syncing'
  | 'changesWaiting'
  | 'offline'
  | 'signedOut'
  | 'full'
  | 'accountChanged'
  | 'cloudCopyMissing'
  | 'failed';

export interface SyncState {
  status: SyncStatus;
  /** True during any run, including one that only checks whether a banner still applies. */
  isRunning: boolean;
  /** False until this log has reached a cloud account for the first time. */
  hasConnected: boolean;
  /** The end of the latest complete run, in epoch milliseconds. */
  lastSyncedAt: number | null;
  pendingChangeCount: number;
  /** Pulled records that this app version cannot read. */
  setAsideCount: number;
  /** Null until a run has something to transfer. */
  progress: SyncProgress | null;
  /** True while downloading, on a device that has never completed a run with this cloud copy. */
  isRestoring: boolean;
}

export interface SyncStateInputs {
  summary: SyncSummary;
  /** Null before the first run ends. */
  outcome: SyncOutcome | null;
  progress: SyncProgress | null;
  isRunning: boolean;
  isOnline: boolean;
}

/** These stay until a run transfers something or ends, so that their banner does not flicker. */
const BANNER_STATUSES: readonly SyncStatus[] = [
  'signedOut',
  'full',
  'accountChanged',
  'cloudCopyMissing',
];

function deriveStatus(inputs: SyncStateInputs): SyncStatus {
  const { summary, outcome, progress, isRunning, isOnline } = inputs;
  if (!isOnline) return 'offline';
  if (outcome === null || outcome.status === 'interrupted' || progress !== null) return 'syncing';
  if (isRunning && !BANNER_STATUSES.includes(outcome.status)) return 'syncing';
  if (outcome.status === 'upToDate' && summary.pendingChangeCount > 0) return 'changesWaiting';
  return outcome.status;
}

export function deriveSyncState(inputs: SyncStateInputs): SyncState {
  const { summary, progress, isRunning } = inputs;
  const { accountId, lastSyncedAt, pendingChangeCount, setAsideCount } = summary;
  const isDownloading =
    progress?.phase === 'downloadingRecords' || progress?.phase === 'downloadingPhotos';
  return {
    status: deriveStatus(inputs),
    isRunning,
    // `summary` lags behind a first run, which has stored its account before any transfer.
    hasConnected: accountId !== null || progress !== null,
    lastSyncedAt,
    pendingChangeCount,
    setAsideCount,
    progress,
    isRestoring: isDownloading && lastSyncedAt === null,
  };
}
