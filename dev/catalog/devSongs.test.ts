import { getPresetSwing, SWING_PRESETS } from '../../domain/golf/swingPresets';
import {
  calculateSwingDuration,
  calculateSwingRhythm,
} from '../../domain/golf/swingTempo';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import { songSchema } from '../../model/song';
import { swingKindSchema } from '../../model/swing';
import {
  createRequest,
  createSegments,
  type GenerateInput,
} from '../../test/factories/generation';
import { createMemorySongSource } from '../fakeApi/createMemorySongSource';
import { DEV_SONGS } from './devSongs';

const RANDOM_SEED_COUNT = 20;

function createRide(climbBpm: number): GenerateInput {
  return {
    mode: 'ride',
    segments: createSegments([
      { durationS: 900, bpm: 90 },
      { durationS: 1200, bpm: climbBpm },
      { durationS: 600, bpm: 100 },
      { durationS: 900, bpm: 90 },
    ]),
  };
}

const INTERVAL_SEGMENTS = createSegments([
  { durationS: 300, bpm: 160 },
  ...Array.from({ length: 6 }).flatMap(() => [
    { durationS: 210, bpm: 176 },
    { durationS: 120, bpm: 166 },
  ]),
  { durationS: 300, bpm: 160 },
]);

const GOLF_CASES = SWING_PRESETS.flatMap(preset =>
  swingKindSchema.options.map((kind): [string, GenerateInput] => {
    const swing = getPresetSwing(preset, kind);
    const targetBpm = calculateSwingRhythm(swing).bpm;
    const swingDurationS = calculateSwingDuration(swing);
    return [
      `the ${kind} preset at ${targetBpm} BPM`,
      { mode: 'golf', targetBpm, swingDurationS },
    ];
  }),
);

describe('DEV_SONGS', () => {
  it('has 200 valid songs with distinct ids', () => {
    const ids = DEV_SONGS.map(song => songSchema.parse(song).id);

    expect(new Set(ids).size).toBe(200);
  });

  it('has 50 artists', () => {
    expect(new Set(DEV_SONGS.flatMap(song => song.artistIds)).size).toBe(50);
  });

  it.each<[string, GenerateInput]>([
    ['160 BPM', { targetBpm: 160 }],
    ['10 km in 50:00', { mode: 'run', targetBpm: 170, goalTimeS: 3000 }],
    ['that run at 180 cm', { mode: 'run', targetBpm: 166, goalTimeS: 3000 }],
    ['a bell', { shape: { curve: 'bell', startBpm: 120, endBpm: 160 } }],
    ['a rise', { shape: { curve: 'rise', startBpm: 120, endBpm: 160 } }],
    ['a fade', { shape: { curve: 'fade', startBpm: 160, endBpm: 120 } }],
    ['a ride with a climb at 75', createRide(75)],
    ['a ride with a climb at 80', createRide(80)],
    ['the default intervals', { mode: 'run', segments: INTERVAL_SEGMENTS }],
    ...GOLF_CASES,
  ])('fills %s without widening', async (_name, input) => {
    const source = createMemorySongSource(DEV_SONGS);

    for (let randomSeed = 0; randomSeed < RANDOM_SEED_COUNT; randomSeed += 1) {
      const request = createRequest({ ...input, randomSeed });
      expect(await generatePlaylist(source, request)).toMatchObject({
        shortfallS: 0,
        appliedToleranceBpm: 2,
      });
    }
  });
});
