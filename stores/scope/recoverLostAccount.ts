import type { User } from '../../model/user';
import type { AppServices } from '../../services/AppServices';
import { moveAccountKeys } from './accountKeys';
import { listOwners, removeOwner } from './storedOwners';

/**
 * Moves to `user` the data of each earlier account of `user.email` that was not deleted. A restored
 * backup lacks the accounts that were created after it, so their users get a new id at sign-in.
 */
export async function recoverLostAccount(
  { api, keyValueStore }: Pick<AppServices, 'api' | 'keyValueStore'>,
  user: User,
): Promise<void> {
  for (const owner of listOwners(keyValueStore)) {
    if (
      owner.id !== user.id &&
      owner.email === user.email &&
      !(await api.auth.isAccountDeleted(owner))
    ) {
      moveAccountKeys(keyValueStore, owner.id, user.id);
    }
  }
  removeOwner(keyValueStore, user.id);
}
