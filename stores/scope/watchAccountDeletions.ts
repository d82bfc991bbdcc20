import type { AppServices } from '../../services/AppServices';
import type { SessionStore } from '../sessionStore';
import { listStoredUserIds } from '../StoredValue';

/**
 * Erases the data of each expired or signed-out account that was deleted on another device. A
 * signed-in account learns of its deletion from the response to any request.
 */
export function watchAccountDeletions(
  { api, foregroundMonitor, keyValueStore, networkMonitor }: AppServices,
  session: SessionStore,
): void {
  function listInactiveUserIds(): string[] {
    const { user, isExpired } = session.getState();
    const otherIds = listStoredUserIds(keyValueStore).filter(
      id => id !== user?.id,
    );
    return user && isExpired ? [user.id, ...otherIds] : otherIds;
  }

  async function eraseDeletedAccounts(): Promise<void> {
    for (const userId of listInactiveUserIds()) {
      // The next event repeats a request that fails.
      if (await api.auth.isAccountDeleted(userId).catch(() => false)) {
        session.getState().eraseAccountData(userId);
      }
    }
  }

  foregroundMonitor.subscribe(
    isForeground => isForeground && eraseDeletedAccounts(),
  );
  networkMonitor.subscribe(isOnline => isOnline && eraseDeletedAccounts());
  session.subscribe(eraseDeletedAccounts);
  eraseDeletedAccounts();
}
