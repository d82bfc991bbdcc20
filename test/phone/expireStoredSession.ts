import type { createTestServices } from './createTestServices';

/** Marks the stored session as expired, as if the server had refused its tokens during an earlier launch. */
export function expireStoredSession(
  services: ReturnType<typeof createTestServices>,
) {
  const { api, keyValueStore } = services;
  const session = JSON.parse(keyValueStore.getString('session')!);
  session.value.isExpired = true;
  keyValueStore.setString('session', JSON.stringify(session));
  api.auth.signOut();
  return services;
}
