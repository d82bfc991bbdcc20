import { waitForTimeout } from '../../domain/waitForTimeout';
import type { SyncStore } from './syncStore';

const SYNC_TIMEOUT_MS = 10_000;

/** Starts a sync for a user who is waiting. After SYNC_TIMEOUT_MS it resolves, and the sync continues. */
export function waitForSync(sync: SyncStore): Promise<void> {
  return Promise.race([
    sync.getState().syncNow(),
    waitForTimeout(SYNC_TIMEOUT_MS),
  ]);
}
