import { Linking, type EmitterSubscription } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { APP_REDIRECT_URL } from '../model/browserFlow';
import { parseRedirectUrl, type AuthBrowser } from '../services/AuthBrowser';

export const authBrowser: AuthBrowser = {
  async runFlow(startFlow, signal, options) {
    const { authorizationUrl, verifier } = await startFlow('app');
    if (signal.aborted) {
      return null;
    }
    const redirectUrl = options?.requiresPopups
      ? await openBrowserApp(authorizationUrl, signal)
      : await openAuthSession(authorizationUrl, signal);
    return redirectUrl === null
      ? null
      : parseRedirectUrl(redirectUrl, verifier);
  },
};

/**
 * Uses ASWebAuthenticationSession on iOS and Custom Tabs on Android. Resolves to the redirect URL,
 * or to null when the user closes the browser or `signal` aborts.
 */
function openAuthSession(
  authorizationUrl: string,
  signal: AbortSignal,
): Promise<string | null> {
  return new Promise((resolve, reject) => {
    // On Android, `openAuth` stays pending when the user returns through the launcher, and it
    // rejects every later call until `closeAuth`.
    function closeSession(): void {
      InAppBrowser.closeAuth();
      resolve(null);
    }

    signal.addEventListener('abort', closeSession);
    InAppBrowser.openAuth(authorizationUrl, APP_REDIRECT_URL, {
      // Keeps the tab open while the user switches to a password manager or an authenticator.
      showInRecents: true,
    })
      .finally(() => signal.removeEventListener('abort', closeSession))
      .then(result => resolve(result.type === 'success' ? result.url : null))
      .catch(reject);
  });
}

/** Resolves to the redirect URL, or to null when `signal` aborts. */
function openBrowserApp(
  authorizationUrl: string,
  signal: AbortSignal,
): Promise<string | null> {
  let subscription: EmitterSubscription;
  return new Promise<string | null>((resolve, reject) => {
    subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(APP_REDIRECT_URL)) {
        resolve(url);
      }
    });
    signal.addEventListener('abort', () => resolve(null));
    Linking.openURL(authorizationUrl).catch(reject);
  }).finally(() => subscription.remove());
}
