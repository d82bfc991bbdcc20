import type { AccountReference } from '../../model/auth';
import type { AppServices } from '../../services/AppServices';
import type { SessionStore } from '../sessionStore';
import { listOwners } from './storedOwners';

/**
 * Erases the data of each expired or signed-out account that was deleted on another device. A
 * signed-in account's deletion is reported in the response to any request.
 */
export function watchAccountDeletions(
  { api, foregroundMonitor, keyValueStore, networkMonitor }: AppServices,
  session: SessionStore,
): void {
  function listInactiveAccounts(): AccountReference[] {
    const { user, isExpired } = session.getState();
    const owners = listOwners(keyValueStore).filter(
      ({ id }) => id !== user?.id,
    );
    return user && isExpired ? [user, ...owners] : owners;
  }

  async function eraseDeletedAccounts(): Promise<void> {
    for (const account of listInactiveAccounts()) {
      // The next event repeats a request that fails.
      if (await api.auth.isAccountDeleted(account).catch(() => false)) {
        session.getState().eraseAccountData(account.id);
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
