import { FAKE_SIGN_IN_CODE } from '../../dev/devSettings';
import type { createTestServices } from './createTestServices';
import { advanceTime, enterText, pressButton } from './renderApp';

/** Completes the open Sign-in screen. */
export async function completeSignIn(email: string) {
  await enterText('Email', email);
  await pressButton('Email me a code');
  await enterText('Six-digit code', FAKE_SIGN_IN_CODE);
  await advanceTime(1000);
}

/** Marks the stored session as expired, as if the server had rejected its tokens during an earlier launch. */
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
