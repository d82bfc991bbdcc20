import {
  createChart,
  createNeighbours,
} from '../../test/factories/artistGraph';
import {
  createSongs,
  type GenerateInput,
} from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import {
  generateFromSongs,
  measureFraction,
} from '../../test/playlist/generateFromSongs';

const seed = createSong({ title: 'Overpass', artistIds: ['gears'] });
const nearGears = createSongs(12);
const nearKites = createSongs(12);
const mainstream = createSongs(200);
const graph = {
  neighbours: [
    createNeighbours('Gears', nearGears),
    createNeighbours('Kites', nearKites),
  ],
  charts: [createChart(mainstream)],
};

const SEED = { tuning: { seedSongIds: [seed.id] } };
const FAVOURED_ARTIST = { tuning: { artists: [{ id: 'gears', weight: 0.5 }] } };
const LIKED_ARTIST = { taste: { likedArtistIds: ['gears'] } };

function measureFractionNearGears(input: GenerateInput) {
  return measureFraction(
    nearGears,
    [seed, ...nearKites, ...mainstream],
    input,
    graph,
  );
}

describe('similar artists', () => {
  it.each<[string, GenerateInput]>([
    ['a seed', SEED],
    ['a favoured artist', FAVOURED_ARTIST],
    ['a liked artist', LIKED_ARTIST],
    ['a liked song', { taste: { likedSongIds: [seed.id] } }],
  ])('fill the playlist for %s', async (_name, input) => {
    expect(await measureFractionNearGears(input)).toBeGreaterThan(0.8);
  });

  it('of a seed outweigh those of the taste', async () => {
    const taste = { likedArtistIds: ['kites'] };

    expect(await measureFractionNearGears({ ...SEED, taste })).toBeGreaterThan(
      2 / 3,
    );
  });

  it('of a seed have no effect at a taste of 0 %', async () => {
    const tuning = { ...SEED.tuning, tastePct: 0 };

    expect(await measureFractionNearGears({ tuning })).toBe(0);
  });

  it('of two liked artists share the playlist', async () => {
    const taste = { likedArtistIds: ['gears', 'kites'] };

    expect(
      Math.abs((await measureFractionNearGears({ taste })) - 0.5),
    ).toBeLessThan(0.2);
  });
});

describe('without taste or genre', () => {
  it.each([
    ['en-GB', false],
    ['de-DE', true],
  ])(
    'for the locale %s, having German songs is %s',
    async (locale, expected) => {
      const german = createSongs(200);
      const charts = [createChart(mainstream), createChart(german, 'de')];

      const fraction = await measureFraction(
        german,
        mainstream,
        { locale },
        { neighbours: [], charts },
      );

      expect(fraction > 0).toBe(expected);
    },
  );
});

describe('a liked song', () => {
  it('is found in a large catalogue', async () => {
    const liked = createSong();
    const taste = { likedSongIds: [liked.id] };

    expect(
      await measureFraction([liked], mainstream, { taste }, graph),
    ).toBeGreaterThan(0);
  });
});

describe('the reason of a track', () => {
  it.each<[GenerateInput, object | null]>([
    [SEED, { type: 'seedSong', name: 'Overpass' }],
    [FAVOURED_ARTIST, { type: 'similarArtist', name: 'Gears' }],
    [LIKED_ARTIST, { type: 'similarArtist', name: 'Gears' }],
    [{}, null],
  ])('by a similar artist, for %j, is %j', async (input, reason) => {
    const songs = [{ ...seed, bpm: 100 }, nearGears[0]];

    const { tracks } = await generateFromSongs(songs, input, graph);

    expect(tracks[0].reason).toEqual(reason);
  });

  it('names only the liked artist of a joint credit', async () => {
    const song = createSong({
      artist: 'Kites, The Gears',
      artistIds: ['kites', 'gears'],
    });

    const { tracks } = await generateFromSongs([song], LIKED_ARTIST);

    expect(tracks[0].reason).toEqual({
      type: 'likedArtist',
      name: 'The Gears',
    });
  });
});

describe('a selected genre', () => {
  it('prefers the artists of its chart to others that have it', async () => {
    const typical = createSongs(7, { genres: ['pop'], popularity: 10 });
    const doubtful = createSongs(50, { genres: ['pop'], popularity: 90 });

    const fraction = await measureFraction(
      typical,
      doubtful,
      { durationS: 900, tuning: { genres: ['pop'] } },
      { neighbours: [], charts: [createChart(typical)] },
    );

    expect(fraction).toBe(1);
  });
});

describe('a large library', () => {
  const library = createSongs(1000);
  const likedSongIds = library.map(song => song.id);

  it('fills the playlist from a sample', async () => {
    expect(
      await measureFraction(
        library,
        mainstream,
        { taste: { likedSongIds } },
        graph,
      ),
    ).toBe(1);
  });

  it('is read in full when the sample has too few usable songs', async () => {
    const taste = { likedSongIds, blockedSongIds: likedSongIds.slice(20) };

    const fraction = await measureFraction(
      library,
      mainstream,
      { taste },
      {
        neighbours: [],
        charts: [createChart(nearGears)],
      },
    );

    expect(fraction).toBe(1);
  });
});
