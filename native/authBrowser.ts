import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { APP_REDIRECT_URL } from '../model/browserFlow';
import { parseRedirectUrl, type AuthBrowser } from '../services/AuthBrowser';

/** Uses ASWebAuthenticationSession on iOS and Custom Tabs on Android. */
export const authBrowser: AuthBrowser = {
  async runFlow(startFlow, signal) {
    const { authorizationUrl, verifier } = await startFlow('app');
    if (signal.aborted) {
      return null;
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
