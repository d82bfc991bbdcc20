import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import type { Song } from '../../model/song';
import {
  createChart,
  createNeighbours,
} from '../../test/factories/artistGraph';
import {
  createRequest,
  createSegments,
  createSongs,
} from '../../test/factories/generation';
import {
  generateFromSongs,
  measureFraction,
} from '../../test/playlist/generateFromSongs';
import { generatePlaylist } from './generatePlaylist';

const tuning = { genres: ['pop', 'folk'] };
/** Has 12 tracks. */
const RUN = { mode: 'run', goalTimeS: 2100, tuning } as const;
const pop = createSongs(300);
const graph = { neighbours: [], charts: [createChart(pop)] };

function createFolkSongs(count: number, overrides: Partial<Song> = {}) {
  return createSongs(count, { genres: ['folk'], ...overrides });
}

function createGraphWithFolkChart(songs: Song[]) {
  const folkChart = { ...createChart(songs), genre: 'folk' };
  return { ...graph, charts: [...graph.charts, folkChart] };
}

describe('a selected genre gets an equal part', () => {
  it('when its songs are by artists outside the charts', async () => {
    expect(await measureFraction(createFolkSongs(9), pop, RUN, graph)).toBe(
      0.5,
    );
  });

  it('when its many chart artists have no song at the tempo', async () => {
    const slowFolk = createFolkSongs(300, { bpm: 100 });

    const fraction = await measureFraction(
      createFolkSongs(9),
      [...pop, ...slowFolk],
      RUN,
      createGraphWithFolkChart(slowFolk),
    );

    expect(fraction).toBe(0.5);
  });

  it('when the taste prefers the other genre', async () => {
    const folk = createFolkSongs(30);
    const neighbours = [createNeighbours('Gears', pop.slice(0, 20))];

    const fraction = await measureFraction(
      folk,
      pop,
      { ...RUN, taste: { likedArtistIds: ['gears'] } },
      { ...createGraphWithFolkChart(folk), neighbours },
    );

    expect(fraction).toBe(0.5);
  });

  it('when the songs of the other genre have it as their second', async () => {
    const folkPop = createSongs(20, { genres: ['pop', 'folk'], energy: 0.9 });
    const folk = createFolkSongs(9, { energy: 0.6 });

    expect(await measureFraction(folk, folkPop, RUN)).toBe(0.5);
  });

  it('among three genres', async () => {
    const rock = createSongs(300, { genres: ['rock'] });

    const fraction = await measureFraction(
      createFolkSongs(9),
      [...pop, ...rock],
      { tuning: { genres: ['pop', 'rock', 'folk'] } },
      graph,
    );

    expect(fraction).toBe(1 / 3);
  });

  it('when a third genre has no songs', async () => {
    const input = {
      ...RUN,
      goalTimeS: 2900,
      tuning: { genres: ['jazz', 'pop', 'folk'] },
    };

    expect(await measureFraction(createFolkSongs(20), pop, input, graph)).toBe(
      0.5,
    );
  });
});

describe('a genre with too few songs', () => {
  const folk = createFolkSongs(2);
  const distantFolk = createFolkSongs(9, { bpm: 163 });

  it('gets all of them', async () => {
    expect(await measureFraction(folk, pop, RUN, graph)).toBe(2 / 12);
  });

  it('leaves the playlist at its length and tolerance', async () => {
    const songs = [...pop, ...folk, ...distantFolk];

    expect(await generateFromSongs(songs, RUN, graph)).toMatchObject({
      shortfallS: 0,
      appliedToleranceBpm: 2,
    });
  });

  it('is the only one sampled from the catalogue, and only once', async () => {
    const source = createMemorySongSource([...pop, ...folk], graph);
    const sampleSongs = vi.spyOn(source, 'sampleSongs');

    await generatePlaylist(source, createRequest(RUN));

    expect(sampleSongs.mock.calls.map(([query]) => query.genre)).toEqual([
      'folk',
    ]);
  });
});

describe("a genre's turn", () => {
  it.each<[string, Partial<Song>]>([
    ['ballad', { energy: 0.3, acousticness: 0.8 }],
    ['song in triple metre', { beatsPerBar: 3 }],
    ['novelty', { title: 'Harbour - Reprise' }],
  ])('adds no %s to a run', async (_name, fields) => {
    expect(
      await measureFraction(createFolkSongs(9, fields), pop, RUN, graph),
    ).toBe(0);
  });

  it.each(['blockedSongIds', 'recentSongIds'])(
    'adds none of %s',
    async field => {
      const folk = createFolkSongs(9);
      const taste = { [field]: folk.map(song => song.id) };

      expect(await measureFraction(folk, pop, { ...RUN, taste }, graph)).toBe(
        0,
      );
    },
  );

  it("adds no song whose energy misses the segment's effort", async () => {
    const calmFolk = createFolkSongs(9, { energy: 0.55 });
    const segments = createSegments([
      { durationS: 2100, bpm: 160, effort: 'steady' },
    ]);

    expect(
      await measureFraction(calmFolk, pop, { ...RUN, segments }, graph),
    ).toBe(0);
  });

  it.each([{ genres: ['pop'] }, tuning])(
    'leaves a favoured artist of weight 1 every fourth track with $genres',
    async ({ genres }) => {
      const favoured = createSongs(9, {
        artistIds: ['favoured'],
        genres: ['jazz'],
      });
      const artists = [{ id: 'favoured', weight: 1 }];

      const fraction = await measureFraction(
        favoured,
        [...pop, ...createFolkSongs(9)],
        { ...RUN, tuning: { genres, artists } },
        {
          ...graph,
          neighbours: [createNeighbours('Favoured', pop.slice(0, 20))],
        },
      );

      expect(fraction).toBe(1 / 4);
    },
  );

  it("adds no favoured artist's ballad to a run", async () => {
    const ballads = createSongs(9, { artistIds: ['favoured'], energy: 0.3 });
    const artists = [{ id: 'favoured', weight: 1 }];

    const fraction = await measureFraction(
      ballads,
      [...pop, ...createFolkSongs(9)],
      { ...RUN, tuning: { ...tuning, artists } },
      {
        ...graph,
        neighbours: [createNeighbours('Favoured', pop.slice(0, 20))],
      },
    );

    expect(fraction).toBe(0);
  });
});
