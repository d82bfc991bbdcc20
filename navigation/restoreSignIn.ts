import type { KeyValueStore } from '../services/KeyValueStore';
import { readPendingCode } from '../stores/pendingCode';
import type { RootNavigation } from './routes';

/** Reopens the code step above the screens that it covered, unless a link launched another screen. */
export function restoreSignIn(
  navigation: RootNavigation,
  keyValueStore: KeyValueStore,
): void {
  const pendingCode = readPendingCode(keyValueStore);
  const routeName: string | undefined = navigation.getCurrentRoute()?.name;
  if (pendingCode && (routeName === 'Build' || routeName === 'SignIn')) {
    navigation.resetRoot({
      routes: [...pendingCode.previousRoutes, { name: 'SignIn' }],
    });
  }
}
