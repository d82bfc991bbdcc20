/**
 * A restored backup lacks the accounts that were created after it. Their users get a new id at the
 * next sign-in, so the device recognises its data by the email address.
 */
import { z } from 'zod';
import type { User } from '../../model/user';
import type { AppServices } from '../../services/AppServices';
import type { KeyValueStore } from '../../services/KeyValueStore';
import {
  getAccountKeyPrefix,
  listStoredUserIds,
  moveAccountKeys,
  StoredValue,
} from '../StoredValue';

/** Stores `user.email` if the device holds data of `user`. */
export function recordAccountEmail(
  keyValueStore: KeyValueStore,
  user: User,
): void {
  if (listStoredUserIds(keyValueStore).includes(user.id)) {
    getStoredEmail(keyValueStore, user.id).writeValueIfPossible(user.email);
  }
}

/** Moves to `user` the data of each earlier account of `user.email` that was not deleted. */
export async function recoverLostAccount(
  { api, keyValueStore }: Pick<AppServices, 'api' | 'keyValueStore'>,
  user: User,
): Promise<void> {
  for (const userId of listStoredUserIds(keyValueStore)) {
    if (
      userId !== user.id &&
      getStoredEmail(keyValueStore, userId).readValue() === user.email &&
      !(await api.auth.isAccountDeleted(userId))
    ) {
      moveAccountKeys(keyValueStore, userId, user.id);
    }
  }
  getStoredEmail(keyValueStore, user.id).removeValue();
}

function getStoredEmail(
  keyValueStore: KeyValueStore,
  userId: string,
): StoredValue<string> {
  return new StoredValue(
    keyValueStore,
    `${getAccountKeyPrefix(userId)}email`,
    z.string(),
  );
}
