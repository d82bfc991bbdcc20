import type { z } from 'zod';
import { userSchema } from '../../model/user';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { StoredValue } from '../StoredValue';
import { getAccountKeyPrefix, listStoredUserIds } from './accountKeys';

const ownerSchema = userSchema.pick({ id: true, email: true, createdAt: true });
/** Identifies a signed-out account whose data is still on the device. */
type Owner = z.infer<typeof ownerSchema>;

/** Stores nothing unless the device holds data of the account. */
export function recordOwner(
  keyValueStore: KeyValueStore,
  { id, email, createdAt }: Owner,
): void {
  if (listStoredUserIds(keyValueStore).includes(id)) {
    getStoredOwner(keyValueStore, id).writeValueIfPossible({
      id,
      email,
      createdAt,
    });
  }
}

export function listOwners(keyValueStore: KeyValueStore): Owner[] {
  return listStoredUserIds(keyValueStore).flatMap(
    userId => getStoredOwner(keyValueStore, userId).readValue() ?? [],
  );
}

export function removeOwner(
  keyValueStore: KeyValueStore,
  userId: string,
): void {
  getStoredOwner(keyValueStore, userId).removeValue();
}

function getStoredOwner(
  keyValueStore: KeyValueStore,
  userId: string,
): StoredValue<Owner> {
  return new StoredValue(
    keyValueStore,
    `${getAccountKeyPrefix(userId)}owner`,
    ownerSchema,
  );
}
