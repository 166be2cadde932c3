import type { CloudProvider } from '@/services/sync/blobStore';

import type { SyncState, SyncStatus } from './syncState';

/** `SyncStatus` as the screens name it. Every status that needs the user to act is `paused`. */
export type DisplayStatus =
  'upToDate' | 'syncing' | 'changesWaiting' | 'offline' | 'failed' | 'paused' | 'notConnected';

const DISPLAY_STATUSES: Record<SyncStatus, DisplayStatus> = {
  upToDate: 'upToDate',
  syncing: 'syncing',
  changesWaiting: 'changesWaiting',
  offline: 'offline',
  failed: 'failed',
  signedOut: 'paused',
  full: 'paused',
  accountChanged: 'paused',
  cloudCopyMissing: 'paused',
};

export function getDisplayStatus(
  { status, hasConnected }: Pick<SyncState, 'status' | 'hasConnected'>,
  providerName: CloudProvider['name'],
): DisplayStatus {
  // Google Drive is opt-in, so no status is a fault before the first connection.
  if (providerName === 'googleDrive' && !hasConnected) return 'notConnected';
  return DISPLAY_STATUSES[status];
}
