/**
 * Each directory here holds what that release wrote: a `pg_dump` with a row in every table, the
 * media directory, and the storage of two devices. Never edit or regenerate these files.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MemoryStore } from '../fakes/MemoryStore';
import { MemoryTokenStore } from '../fakes/MemoryTokenStore';

export function getFixturePath(fileName: string) {
  return path.resolve('test/upgrade/0.1.0', fileName);
}

export function loadDeviceStorage(name: 'signedInDevice' | 'guestDevice') {
  const { tokens, values } = JSON.parse(
    readFileSync(getFixturePath(`${name}.json`), 'utf8'),
  );
  const tokenStore = new MemoryTokenStore();
  tokenStore.tokens = tokens;
  const keyValueStore = new MemoryStore();
  for (const [key, value] of Object.entries<string>(values)) {
    keyValueStore.setString(key, value);
  }
  return { keyValueStore, tokenStore };
}
