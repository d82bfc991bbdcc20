import { generateRequestSchema } from '../../model/generation';
import { createPlaylist } from '../../test/factories/playlist';
import { createIndexedUuid } from '../../test/factories/song';
import { ImportedLibrary } from '../taste/ImportedLibrary';
import {
  createGenerateRequest,
  createReviseRequest,
  createSongCountRequest,
} from './generationRequests';

const playlist = createPlaylist({
  mode: 'golf',
  targetBpm: 112,
  durationS: 1800,
  swing: { kind: 'full', backswingS: 0.8, downswingS: 0.27 },
  removedSongIds: [createIndexedUuid(1)],
});
const userTaste = {
  songRatings: {},
  artistRatings: {
    'mona vale': {
      name: 'Mona Vale',
      verdict: 'blocked',
      ratedAt: playlist.updatedAt,
    },
  },
  recentPlaylists: [],
  library: new ImportedLibrary([]),
};
const options = { userTaste, locale: 'en-GB', randomSeed: 1 };

it.each([
  ['generate', createGenerateRequest(playlist, options)],
  ['revise', createReviseRequest(playlist, { type: 'fill' }, options)],
  ['count', createSongCountRequest(playlist, playlist.tuning, userTaste)],
])('sends the taste in a %s request', (_name, request) => {
  expect(request.taste.blockedArtistIds).toEqual(['mona vale']);
});

describe('createGenerateRequest', () => {
  const request = generateRequestSchema.parse(
    createGenerateRequest(playlist, options),
  );

  it('sends a swing as its duration', () => {
    expect(request.swingDurationS).toBeCloseTo(1.07);
  });

  it("blocks the playlist's removed songs", () => {
    expect(request.taste.blockedSongIds).toEqual(playlist.removedSongIds);
  });
});
