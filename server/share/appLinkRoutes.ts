/** The files with which iOS and Android verify that share links may open the app. */
import type { Server } from '../ServerContext';
import type { AppLinksConfig } from './AppLinksConfig';

const APPLICATION_ID = 'app.instep';

export function registerAppLinkRoutes(
  server: Server,
  { iosTeamId, androidFingerprints }: AppLinksConfig = {},
): void {
  const options = { schema: { hide: true } };
  if (iosTeamId) {
    server.get(
      '/.well-known/apple-app-site-association',
      options,
      async () => ({
        applinks: {
          details: [
            {
              appIDs: [`${iosTeamId}.${APPLICATION_ID}`],
              components: [{ '/': '/s/*' }],
            },
          ],
        },
      }),
    );
  }
  if (androidFingerprints) {
    server.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
