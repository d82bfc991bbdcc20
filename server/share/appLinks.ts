/** The files with which iOS and Android verify that share links may open the app. */
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../environment';
import type { Server } from '../ServerContext';

const APPLICATION_ID = 'app.instep';

export interface AppLinksConfig {
  iosTeamId?: string;
  androidFingerprints?: string[];
}

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'must be a SHA-256 fingerprint, with colons',
  );

const appLinksEnvironmentSchema = z.object({
  IOS_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must be a 10-character Apple team id')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

export function parseAppLinksConfig(environment: Environment): AppLinksConfig {
  const variables = parseEnvironment(appLinksEnvironmentSchema, environment);
  return {
    iosTeamId: variables.IOS_TEAM_ID,
    androidFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}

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
