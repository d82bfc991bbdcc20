import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import {
  parseOptionalEnvironment,
  privateKeySchema,
  type Environment,
} from '../environment';
import { createAppleMusicProvider } from './providers/appleMusicProvider';
import type { ExportProvider } from './providers/ExportProvider';
import { createSpotifyProvider } from './providers/spotifyProvider';
import { createYoutubeProvider } from './providers/youtubeProvider';

const spotifyEnvironmentSchema = z.object({
  SPOTIFY_CLIENT_ID: z.string(),
  SPOTIFY_CLIENT_SECRET: z.string(),
});

const appleMusicEnvironmentSchema = z.object({
  APPLE_MUSIC_TEAM_ID: z.string(),
  APPLE_MUSIC_KEY_ID: z.string(),
  APPLE_MUSIC_PRIVATE_KEY: privateKeySchema,
  APPLE_MUSIC_STOREFRONT: z
    .string()
    .regex(/^[a-z]{2}$/, 'must be a lower-case country code')
    .default('us'),
});

const youtubeEnvironmentSchema = z.object({
  YOUTUBE_CLIENT_ID: z.string(),
  YOUTUBE_CLIENT_SECRET: z.string(),
  YOUTUBE_DAILY_QUOTA: z.coerce.number().int().positive().default(10_000),
  YOUTUBE_DAILY_SEARCHES: z.coerce.number().int().positive().default(100),
});

/** Returns the providers whose variables are set. An incomplete set of variables throws. */
export function createExportProviders(
  environment: Environment,
): ExportProvider[] {
  const spotify = parseOptionalEnvironment(
    spotifyEnvironmentSchema,
    environment,
  );
  const appleMusic = parseOptionalEnvironment(
    appleMusicEnvironmentSchema,
    environment,
  );
  const youtube = parseOptionalEnvironment(
    youtubeEnvironmentSchema,
    environment,
  );
  return [
    spotify &&
      createSpotifyProvider({
        apiUrl: 'https://api.spotify.com/v1',
        authorizationServer: {
          issuer: 'https://accounts.spotify.com',
          authorization_endpoint: 'https://accounts.spotify.com/authorize',
          token_endpoint: 'https://accounts.spotify.com/api/token',
        },
        clientId: spotify.SPOTIFY_CLIENT_ID,
        clientSecret: spotify.SPOTIFY_CLIENT_SECRET,
      }),
    appleMusic &&
      createAppleMusicProvider({
        apiUrl: 'https://api.music.apple.com/v1',
        siteUrl: 'https://music.apple.com',
        musicKitScriptUrl:
          'https://js-cdn.music.apple.com/musickit/v3/musickit.js',
        teamId: appleMusic.APPLE_MUSIC_TEAM_ID,
        keyId: appleMusic.APPLE_MUSIC_KEY_ID,
        privateKey: createPrivateKey(appleMusic.APPLE_MUSIC_PRIVATE_KEY),
        storefront: appleMusic.APPLE_MUSIC_STOREFRONT,
      }),
    youtube &&
      createYoutubeProvider({
        apiUrl: 'https://www.googleapis.com/youtube/v3',
        siteUrl: 'https://music.youtube.com',
        authorizationServer: {
          issuer: 'https://accounts.google.com',
          authorization_endpoint:
            'https://accounts.google.com/o/oauth2/v2/auth',
          token_endpoint: 'https://oauth2.googleapis.com/token',
          revocation_endpoint: 'https://oauth2.googleapis.com/revoke',
        },
        clientId: youtube.YOUTUBE_CLIENT_ID,
        clientSecret: youtube.YOUTUBE_CLIENT_SECRET,
        dailyUnitLimit: youtube.YOUTUBE_DAILY_QUOTA,
        dailySearchLimit: youtube.YOUTUBE_DAILY_SEARCHES,
      }),
  ].filter(provider => provider !== null);
}
