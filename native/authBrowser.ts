import { Linking, type EmitterSubscription } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { APP_REDIRECT_URL } from '../model/browserFlow';
import { parseRedirectUrl, type AuthBrowser } from '../services/AuthBrowser';

/** Uses ASWebAuthenticationSession on iOS and Custom Tabs on Android. */
export const authBrowser: AuthBrowser = {
  async runFlow(startFlow, signal, options) {
    const { authorizationUrl, verifier } = await startFlow('app');
    if (signal.aborted) {
      return null;
    }
    if (options?.requiresPopups) {
      const redirectUrl = await openBrowserApp(authorizationUrl, signal);
      return redirectUrl === null
        ? null
        : parseRedirectUrl(redirectUrl, verifier);
    }
    const result = await InAppBrowser.openAuth(
      authorizationUrl,
      APP_REDIRECT_URL,
      {
        // Keeps the tab open while the user switches to a password manager or an authenticator.
        showInRecents: true,
      },
    );
    return result.type === 'success'
      ? parseRedirectUrl(result.url, verifier)
      : null;
  },
};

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
