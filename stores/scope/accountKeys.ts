import type { KeyValueStore } from '../../services/KeyValueStore';

/** Every key that belongs to an account starts with this prefix. */
export function getAccountKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

/** Returns the id of each account that has a key in `keyValueStore`. */
export function listStoredUserIds(keyValueStore: KeyValueStore): string[] {
  const userIds = keyValueStore
    .getAllKeys()
    .filter(key => key.startsWith('account/'))
    .map(key => key.split('/')[1]);
  return [...new Set(userIds)];
}

export function moveAccountKeys(
  keyValueStore: KeyValueStore,
  fromUserId: string,
  toUserId: string,
): void {
  const fromPrefix = getAccountKeyPrefix(fromUserId);
  const keys = keyValueStore
    .getAllKeys()
    .filter(key => key.startsWith(fromPrefix));
  for (const key of keys) {
    const text = keyValueStore.getString(key);
    if (text !== undefined) {
      keyValueStore.setString(key.replace(fromUserId, toUserId), text);
      keyValueStore.removeKey(key);
    }
  }
}
