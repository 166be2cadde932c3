import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LogCommit } from '@/db/logStore';
import { readSyncSummary, resetSyncState } from '@/db/syncRepository';
import { calculateRetryDelayMs } from '@/domain/sync/retryDelay';
import type { NetworkMonitor } from '@/services/networkMonitor';
import { CloudError, hasCloudErrorCode } from '@/services/sync/blobStore';

import { retrySetAsideBatches } from './recordSync';
import { runSync, type SyncOutcome } from './runSync';
import type { SyncDependencies, SyncHooks } from './syncContext';
import { deriveSyncState, type SyncState, type SyncStateInputs } from './syncState';

/** Commits that follow each other within this delay share a run. */
export const COMMIT_SYNC_DELAY_MS = 2_000;

interface SyncControllerOptions extends SyncDependencies {
  networkMonitor: NetworkMonitor;
}

export interface SyncController {
  /** Runs now, and from then on after each local commit, on reconnect and after a failure. */
  start(): void;
  /** Starts no further run. A run in progress ends before its next photo. */
  stop(): void;
  /** Runs now, or after the run in progress. Resolves when idle and never rejects. */
  requestSync(): Promise<void>;
  /** Answers `accountChanged` or `cloudCopyMissing`: merges with the cloud and uploads the log. */
  confirmUpload(): Promise<void>;
  /** Returns the same object until the state changes. */
  getState(): SyncState;
  subscribe(listener: () => void): () => void;
  /** Calls `listener` after a downloaded photo is written. Returns an unsubscribe function. */
  subscribeToPhotos(listener: (photoPath: string) => void): () => void;
}

export function createSyncController(options: SyncControllerOptions): SyncController {
  const { networkMonitor, ...dependencies } = options;
  const { logStore } = dependencies;
  const photoListeners = new Set<(photoPath: string) => void>();
  let inputs: SyncStateInputs = {
    summary: { accountId: null, lastSyncedAt: null, pendingChangeCount: 0, setAsideCount: 0 },
    outcome: null,
    progress: null,
    isRunning: false,
    isOnline: networkMonitor.isOnline(),
  };
  const stateStore = createStore(() => deriveSyncState(inputs));

  let isStarted = false;
  let unsubscribeFunctions: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let hasRetriedSetAside = false;
  let confirmedAccountId: string | null = null;

  const hooks: SyncHooks = {
    onProgress(progress) {
      updateState({ progress });
      if (progress.phase === 'uploadingRecords') refreshSummaryInBackground();
    },
    onPhotoArrived: (photoPath) => photoListeners.forEach((listener) => listener(photoPath)),
    shouldInterrupt: () => isRunRequested || !isStarted,
  };

  function updateState(changes: Partial<SyncStateInputs>): void {
    inputs = { ...inputs, ...changes };
    const state = deriveSyncState(inputs);
    if (!shallow(state, stateStore.getState())) stateStore.setState(state, true);
  }

  async function refreshSummary(): Promise<void> {
    updateState({ summary: await readSyncSummary(logStore.database) });
  }

  function refreshSummaryInBackground(): void {
    // Every run reads the summary again and reports a database error as `failed`.
    refreshSummary().catch(() => undefined);
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRun(delayMs: number): void {
    cancelTimer();
    if (isStarted) timer = setTimeout(requestSync, delayMs);
  }

  function scheduleRetry(outcome: SyncOutcome): void {
    // The monitor reports a reconnect, but not the end of an outage behind a working network.
    const isUnreachable = outcome.status === 'offline' && networkMonitor.isOnline();
    if (outcome.status !== 'failed' && !isUnreachable) {
      failureCount = 0;
      return;
    }
    failureCount += 1;
    const error = outcome.status === 'failed' ? outcome.error : null;
    const retryAfterMs = error instanceof CloudError ? error.retryAfterMs : undefined;
    scheduleRun(calculateRetryDelayMs(failureCount, retryAfterMs));
  }

  async function prepareRun(): Promise<void> {
    if (confirmedAccountId !== null) {
      await resetSyncState(logStore.database, confirmedAccountId);
      confirmedAccountId = null;
    }
    // Only a new app version can read more, and it arrives with a new process.
    if (!hasRetriedSetAside) {
      await retrySetAsideBatches(logStore);
      hasRetriedSetAside = true;
    }
    await refreshSummary();
  }

  async function performRun(): Promise<SyncOutcome> {
    try {
      await prepareRun();
      if (!networkMonitor.isOnline()) return { status: 'offline' };
      const outcome = await runSync(dependencies, hooks);
      await refreshSummary();
      return outcome;
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  async function performRequestedRuns(): Promise<void> {
    do {
      isRunRequested = false;
      cancelTimer();
      const outcome = await performRun();
      scheduleRetry(outcome);
      updateState({ outcome, progress: null });
    } while (isRunRequested && isStarted);
    activeRuns = null;
    updateState({ isRunning: false });
  }

  function requestSync(): Promise<void> {
    if (!isStarted) return Promise.resolve();
    isRunRequested = true;
    activeRuns ??= performRequestedRuns();
    updateState({ isRunning: true });
    return activeRuns;
  }

  function handleCommit({ origin }: LogCommit): void {
    if (origin !== 'local') return;
    refreshSummaryInBackground();
    // A commit shortens a pending backoff, unless the cloud itself asked for the delay.
    const { outcome } = inputs;
    const isThrottled =
      outcome?.status === 'failed' && hasCloudErrorCode(outcome.error, 'retryLater');
    if (timer === undefined || !isThrottled) scheduleRun(COMMIT_SYNC_DELAY_MS);
  }

  function handleNetworkChange(): void {
    const isOnline = networkMonitor.isOnline();
    if (isOnline) void requestSync();
    updateState({ isOnline });
  }

  return {
    start() {
      if (isStarted) return;
      isStarted = true;
      unsubscribeFunctions = [
        logStore.subscribe(handleCommit),
        networkMonitor.subscribe(handleNetworkChange),
      ];
      updateState({ isOnline: networkMonitor.isOnline() });
      void requestSync();
    },
    stop() {
      isStarted = false;
      cancelTimer();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    requestSync,
    async confirmUpload() {
      if (inputs.outcome === null || !('accountId' in inputs.outcome)) return;
      // Consent covers the account that the user was asked about, not one that signs in later.
      confirmedAccountId = inputs.outcome.accountId;
      updateState({ outcome: null });
      await requestSync();
    },
    getState: stateStore.getState,
    subscribe: stateStore.subscribe,
    subscribeToPhotos(listener) {
      photoListeners.add(listener);
      return () => photoListeners.delete(listener);
    },
  };
}
