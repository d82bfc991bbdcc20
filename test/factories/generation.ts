import type { z } from 'zod';
import { drawItem } from '../../dev/drawItem';
import { createRandom } from '../../domain/math/createRandom';
import { generateRequestSchema } from '../../model/generation';
import type { Segment } from '../../model/segment';
import type { Song } from '../../model/song';
import { createSong, createIndexedUuid } from './song';

export type GenerateInput = Partial<z.input<typeof generateRequestSchema>>;

/** By default, 30 minutes at 160 BPM. */
export function createRequest(overrides: GenerateInput = {}) {
  return generateRequestSchema.parse({
    mode: 'tempo',
    targetBpm: 160,
    durationS: 1800,
    randomSeed: 1,
    ...overrides,
  });
}

export function createSongs(count: number, overrides: Partial<Song> = {}) {
  return Array.from({ length: count }, () => createSong(overrides));
}

/** Returns contiguous segments from time 0. */
export function createSegments(
  spans: ({ durationS: number; bpm: number } & Partial<Segment>)[],
): Segment[] {
  let endS = 0;
  return spans.map(({ durationS, ...fields }) => {
    endS += durationS;
    return {
      startS: endS - durationS,
      endS,
      type: 'cruise',
      gradePct: 0,
      ...fields,
    };
  });
}

export const CATALOG_GENRES = ['pop', 'rock', 'hip-hop', 'dance', 'jazz'];

/** Returns varied songs, with featured artists, versions and missing values. The result depends only on the arguments. */
export function createRandomCatalog({
  songCount = 500,
  artistCount = 100,
  minBpm = 55,
  maxBpm = 210,
  seed = 1,
}) {
  const random = createRandom(seed);
  const drawIntegerBelow = (limit: number) => Math.floor(random() * limit);
  const drawFeature = () =>
    random() < 0.1 ? null : drawIntegerBelow(101) / 100;
  const drawList = (maxLength: number, drawValue: () => string) => [
    ...new Set(
      Array.from({ length: drawIntegerBelow(maxLength + 1) }, drawValue),
    ),
  ];

  return Array.from({ length: songCount }, (_value, index) => {
    const idPrefix = drawIntegerBelow(2 ** 32)
      .toString(16)
      .padStart(8, '0');
    const workIndex = drawIntegerBelow(4 * songCount);
    return createSong({
      id: idPrefix + createIndexedUuid(index).slice(idPrefix.length),
      title: `Song ${workIndex}`,
      artist: `Artist ${workIndex % artistCount}`,
      artistIds: [
        `artist ${workIndex % artistCount}`,
        ...drawList(1, () => `guest ${drawIntegerBelow(artistCount)}`),
      ],
      workKey: `work ${workIndex}`,
      genres: drawList(2, () => drawItem(random, CATALOG_GENRES)),
      bpm: minBpm + drawIntegerBelow(4 * (maxBpm - minBpm)) / 4,
      verified: random() < 0.7,
      popularity: random() < 0.1 ? null : drawIntegerBelow(101),
      durationS:
        random() < 0.1
          ? 60 + drawIntegerBelow(541)
          : 150 + drawIntegerBelow(150),
      explicit: random() < 0.2,
      year: index % 10 === 0 ? null : 1980 + (index % 40),
      beatDivision: index % 17 === 0 ? 3 : null,
      beatsPerBar: index % 13 === 0 ? 3 : 4,
      energy: drawFeature(),
      danceability: drawFeature(),
      valence: drawFeature(),
      acousticness: drawFeature(),
      isPlaylistEligible: random() < 0.95,
    });
  });
}
