import type { AppServices } from '../../services/AppServices';

/** Opens the fake providers' pages at `hostname`. Their loopback URLs would address the phone itself. */
export function replaceLoopbackHost(
  services: AppServices,
  hostname: string,
): AppServices {
  const { authBrowser, shareService } = services;
  const replaceHost = (url: string): string =>
    url.replace('http://127.0.0.1:', `http://${hostname}:`);
  return {
    ...services,
    authBrowser: {
      runFlow: (startFlow, signal, options) =>
        authBrowser.runFlow(
          async client => {
            const { authorizationUrl, verifier } = await startFlow(client);
            return {
              authorizationUrl: replaceHost(authorizationUrl),
              verifier,
            };
          },
          signal,
          options,
        ),
    },
    shareService: {
      ...shareService,
      openUrl: url => shareService.openUrl(replaceHost(url)),
    },
  };
}
