import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLocalValue } from '../../domain/sync/SyncEntry';
import { ApiError } from '../../model/errors';
import type { AppServices } from '../../services/AppServices';
import { selectIsSignedIn, type SessionStore } from '../sessionStore';
import type { CancelTimer, Clock } from './Clock';
import type { LocalReplica } from './LocalReplica';
import { listPendingIds, SyncRun } from './SyncRun';

/** Lets a burst of edits become one upload. */
export const EDIT_DEBOUNCE_MS = 500;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** `signedOut` includes an expired session. After `failed`, a retry is scheduled. */
export type SyncStatus =
  'signedOut' | 'offline' | 'syncing' | 'failed' | 'idle';

export interface SyncStoreState {
  status: SyncStatus;
  /** The number of playlists and records with edits that the server has not stored. */
  pendingCount: number;
  /** True while a deleted playlist's share link still works, because the server lacks the deletion. */
  hasPendingLinkDeletion: boolean;
  /** The time of the last complete sync since launch or sign-in, in ISO 8601 format. */
  lastSuccessAt: string | null;
  /** Why the last sync failed or a record was rejected, or null. A rejected playlist has its own message. */
  error: unknown;
  /** Increases each time that an edit is rejected because the storage is full. */
  storageFailureCount: number;
  /** Sends every pending edit and fetches the changes. It never rejects: read `status` afterwards. */
  syncNow(): Promise<void>;
}

export type SyncStore = StoreApi<SyncStoreState>;

interface SyncStoreOptions {
  services: Pick<AppServices, 'api' | 'foregroundMonitor' | 'networkMonitor'>;
  session: SessionStore;
  replica: LocalReplica;
  undoablePlaylistIds: Set<string>;
  clock: Clock;
}

/** Syncs at launch, on sign-in, on reconnect, on foreground and after an edit, one run at a time. */
export function createSyncStore({
  services: { api, foregroundMonitor, networkMonitor },
  session,
  replica,
  undoablePlaylistIds,
  clock,
}: SyncStoreOptions): SyncStore {
  let sessionController = new AbortController();
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let cancelTimer: CancelTimer | undefined;

  const store = createStore<SyncStoreState>(() => ({
    status: getBlockedStatus() ?? 'syncing',
    ...getPendingState(),
    lastSuccessAt: null,
    error: null,
    storageFailureCount: 0,
    syncNow() {
      undoablePlaylistIds.clear();
      return queueRun();
    },
  }));

  function getBlockedStatus(): SyncStatus | null {
    if (!selectIsSignedIn(session.getState())) {
      return 'signedOut';
    }
    return networkMonitor.isOnline() ? null : 'offline';
  }

  function getPendingState(): Pick<
    SyncStoreState,
    'pendingCount' | 'hasPendingLinkDeletion'
  > {
    const { playlists, records } = replica;
    return {
      pendingCount:
        listPendingIds(playlists).length + listPendingIds(records).length,
      hasPendingLinkDeletion: [...playlists.cache.getState().values()].some(
        entry => entry.snapshot.value?.shareId && !getLocalValue(entry),
      ),
    };
  }

  function findRecordRejection(): ApiError | null {
    const entries = [...replica.records.cache.getState().values()];
    const message = entries.find(
      entry => entry.rejectionMessage,
    )?.rejectionMessage;
    return message ? new ApiError('invalid_request', message) : null;
  }

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    const blockedStatus = getBlockedStatus();
    if (blockedStatus) {
      store.setState({ status: blockedStatus });
    } else {
      cancelTimer = clock.startTimer(queueRun, delayMs);
    }
  }

  /** Resolves after a run that starts later than this call. */
  function queueRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    cancelTimer?.();
    const blockedStatus = getBlockedStatus();
    store.setState({ status: blockedStatus ?? 'syncing' });
    if (blockedStatus) {
      return;
    }
    const { signal } = sessionController;
    try {
      await new SyncRun({
        api: api.sync,
        replica,
        undoablePlaylistIds,
        signal,
      }).exchangeChanges();
      failureCount = 0;
      store.setState({
        status: getBlockedStatus() ?? 'idle',
        lastSuccessAt: clock.getTimestamp(),
        error: findRecordRejection(),
      });
    } catch (error) {
      if (!signal.aborted) {
        failureCount += 1;
        store.setState({ status: 'failed', error });
        scheduleRun(getRetryDelayMs(failureCount, error));
      }
    }
  }

  for (const table of [replica.playlists, replica.records]) {
    table.cache.subscribe(() => store.setState(getPendingState()));
    table.editListeners.subscribe(({ isStored }) => {
      if (isStored) {
        scheduleRun(EDIT_DEBOUNCE_MS);
      } else {
        store.setState(state => ({
          storageFailureCount: state.storageFailureCount + 1,
        }));
      }
    });
  }
  store.subscribe(({ status }) => {
    replica.isConfirmedByServer = status === 'idle';
  });
  session.subscribe(() => {
    sessionController.abort();
    sessionController = new AbortController();
    failureCount = 0;
    store.setState({
      status: getBlockedStatus() ?? 'syncing',
      lastSuccessAt: null,
      error: null,
    });
    scheduleRun(0);
  });
  networkMonitor.subscribe(() => scheduleRun(0));
  // Leaving the foreground syncs too, because a suspended app does not run its timers.
  foregroundMonitor.subscribe(isForeground => {
    if (isForeground) {
      scheduleRun(0);
    } else if (store.getState().pendingCount > 0) {
      store.getState().syncNow();
    }
  });
  scheduleRun(0);
  return store;
}

/** Exponential backoff with jitter, so that devices do not all retry together after an outage. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const retryAfterS = error instanceof ApiError ? (error.retryAfterS ?? 0) : 0;
  return Math.max(backoffMs * (1 - Math.random() / 4), retryAfterS * 1000);
}
