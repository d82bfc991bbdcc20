import { FAKE_DEVELOPER_KEY } from '../../dev/export/fakeAppleMusic';
import { createExportProviders } from './exportProviders';

describe('createExportProviders', () => {
  it('returns no provider without credentials', () => {
    expect(createExportProviders({})).toEqual([]);
  });

  it.each([
    ['spotify', { SPOTIFY_CLIENT_ID: 'id', SPOTIFY_CLIENT_SECRET: 'secret' }],
    [
      'youtubeMusic',
      { YOUTUBE_CLIENT_ID: 'id', YOUTUBE_CLIENT_SECRET: 'secret' },
    ],
    [
      'appleMusic',
      {
        APPLE_MUSIC_TEAM_ID: 'team',
        APPLE_MUSIC_KEY_ID: 'key',
        APPLE_MUSIC_PRIVATE_KEY: FAKE_DEVELOPER_KEY.privateKey
          .export({ type: 'pkcs8', format: 'pem' })
          .toString(),
      },
    ],
  ])('returns only %s for its variables', (service, environment) => {
    expect(createExportProviders(environment)).toMatchObject([{ service }]);
  });

  it('names the missing variable of an incomplete set', () => {
    expect(() => createExportProviders({ SPOTIFY_CLIENT_ID: 'id' })).toThrow(
      'SPOTIFY_CLIENT_SECRET: is required',
    );
  });
});
