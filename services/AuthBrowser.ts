import type {
  ClientKind,
  FlowRedemption,
  FlowStart,
} from '../model/browserFlow';
import { ApiError } from '../model/errors';

export interface AuthBrowser {
  /**
   * Opens the authorization URL of `startFlow` in the system browser and waits for the redirect.
   * Resolves to null when the user closes the browser or `signal` aborts. Call it directly from a
   * press handler, because a web browser blocks other pop-up windows. The web client cannot detect
   * a closed window, so the screen offers Cancel.
   */
  runFlow(
    startFlow: (client: ClientKind) => Promise<FlowStart>,
    signal: AbortSignal,
    options?: {
      /** The page opens a pop-up window, which an authentication sheet may not support. */
      requiresPopups: boolean;
    },
  ): Promise<FlowRedemption | null>;
}

/** Reads the one-time code from the URL that the server redirected to. */
export function parseRedirectUrl(
  redirectUrl: string,
  verifier: string,
): FlowRedemption {
  const code = new URL(redirectUrl).searchParams.get('code');
  if (!code) {
    throw new ApiError('forbidden', "Access wasn't granted. Try again.");
  }
  return { code, verifier };
}
