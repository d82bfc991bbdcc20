import { z } from 'zod';
import { parseEnvironment, type Environment } from '../environment';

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
