import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { toDeviceSongId } from '../song/songOrigin';
import { getExportShortfallS } from './getExportShortfallS';
import { getSongSearchUrl } from './getSongSearchUrl';
import { planExport } from './planExport';

describe('planExport', () => {
  it.each([
    [false, 0],
    [true, 1],
  ])(
    'with includesDeviceSongs %s keeps %d device songs',
    (includesDeviceSongs, expectedCount) => {
      const songId = toDeviceSongId(createTrack().songId);
      const playlist = createPlaylist({
        tracks: [createTrack({ songId, isPrivate: true })],
      });

      expect(planExport(playlist, { includesDeviceSongs }).tracks).toHaveLength(
        expectedCount,
      );
    },
  );

  it('removes private songs', () => {
    const playlist = createPlaylist({
      tracks: [createTrack(), createTrack({ isPrivate: true })],
    });

    expect(planExport(playlist)).toEqual({
      tracks: [playlist.tracks[0]],
      omittedTracks: [],
      privateCount: 1,
    });
  });
});

describe('getExportShortfallS', () => {
  it.each([
    [600, 0],
    [700, 100],
  ])(
    'for 600 s of songs and a goalTimeS of %i returns %i',
    (goalTimeS, expected) => {
      const playlist = createPlaylist({ mode: 'run', goalTimeS });

      expect(getExportShortfallS(playlist, playlist.tracks)).toBe(expected);
    },
  );
});

describe('getSongSearchUrl', () => {
  it('encodes the artist and title', () => {
    expect(
      getSongSearchUrl('spotify', createTrack({ artist: 'A/B', title: '#1?' })),
    ).toBe('https://open.spotify.com/search/A%2FB%20%231%3F');
  });

  it('returns null for a private song', () => {
    expect(
      getSongSearchUrl('spotify', createTrack({ isPrivate: true })),
    ).toBeNull();
  });
});
