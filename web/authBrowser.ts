import { ApiError } from '../model/errors';
import { parseRedirectUrl, type AuthBrowser } from '../services/AuthBrowser';

/** public/authorized.js posts the redirect URL on this channel. */
const CHANNEL_NAME = 'instep-authorization';

export const authBrowser: AuthBrowser = {
  async runFlow(startFlow, signal) {
    const popup = window.open('', '_blank', 'popup,width=480,height=720');
    if (!popup) {
      throw new ApiError(
        'forbidden',
        'Allow pop-ups for this site, then try again.',
      );
    }
    const channel = new BroadcastChannel(CHANNEL_NAME);
    // A provider's Cross-Origin-Opener-Policy makes `popup.closed` true, so it cannot signal cancellation.
    const redirect = new Promise<string | null>(resolve => {
      channel.addEventListener('message', event => resolve(event.data));
      signal.addEventListener('abort', () => resolve(null));
    });
    try {
      const { authorizationUrl, verifier } = await startFlow('web');
      popup.location.href = authorizationUrl;
      const redirectUrl = await redirect;
      return redirectUrl === null
        ? null
        : parseRedirectUrl(redirectUrl, verifier);
    } finally {
      channel.close();
      popup.close();
    }
  },
};
