import {
  generateRequestSchema,
  reviseRequestSchema,
} from '../../model/generation';
import { playlistTargetSchema } from '../../model/playlist';
import { DEFAULT_TUNING } from '../../model/tuning';
import { createIndexedUuid } from '../../test/factories/song';
import {
  createGenerateRequest,
  createReviseRequest,
} from './generationRequests';

const target = playlistTargetSchema.parse({
  mode: 'golf',
  targetBpm: 112,
  durationS: 1800,
  swing: { kind: 'full', backswingS: 0.8, downswingS: 0.27 },
});

describe('createGenerateRequest', () => {
  it('sends a swing as its duration', () => {
    const request = createGenerateRequest(target, DEFAULT_TUNING, 1);

    expect(generateRequestSchema.parse(request).swingDurationS).toBeCloseTo(
      1.07,
    );
  });
});

describe('createReviseRequest', () => {
  it('keeps the latest excluded songs within the limit', () => {
    const songIds = Array.from({ length: 1001 }, (_value, index) =>
      createIndexedUuid(index),
    );
    const playlist = { ...target, tuning: DEFAULT_TUNING, tracks: [] };

    const request = createReviseRequest(playlist, { type: 'fill' }, 1, songIds);

    expect(reviseRequestSchema.parse(request).excludedSongIds).toEqual(
      songIds.slice(1),
    );
  });
});
