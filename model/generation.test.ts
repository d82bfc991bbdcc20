import { createRequest, createSegments } from '../test/factories/generation';
import { generateRequestSchema, reviseRequestSchema } from './generation';

const [segment] = createSegments([{ durationS: 600, bpm: 90 }]);

describe('generateRequestSchema', () => {
  it.each([
    [{ mode: 'tempo', durationS: 1800 }, 'Choose a tempo and a length.'],
    [{ mode: 'tempo', targetBpm: 160, durationS: 599 }, '10 to 180 minutes'],
    [
      {
        mode: 'tempo',
        durationS: 600,
        shape: { curve: 'rise', startBpm: 160, endBpm: 120 },
      },
      'end faster',
    ],
    [
      {
        mode: 'tempo',
        durationS: 600,
        shape: { curve: 'fade', startBpm: 120, endBpm: 160 },
      },
      'end slower',
    ],
    [{ mode: 'run', targetBpm: 170 }, 'goal time'],
    [{ mode: 'golf', targetBpm: 112, durationS: 1800 }, 'swing tempo'],
    [{ mode: 'ride' }, 'Import a ride'],
    [{ mode: 'ride', segments: [] }, 'without gaps'],
    [{ mode: 'ride', segments: [segment, segment] }, 'without gaps'],
    [{ mode: 'ride', segments: [{ ...segment, endS: 86_401 }] }, '24 hours'],
  ])('rejects %j with "%s"', (target, message) => {
    const { error } = generateRequestSchema.safeParse({
      ...target,
      randomSeed: 1,
    });

    expect(error?.issues[0].message).toContain(message);
  });
});

describe('reviseRequestSchema', () => {
  it('rejects a position past the last track', () => {
    const request = {
      ...createRequest(),
      tracks: [],
      change: { type: 'swap', position: 0 },
    };

    expect(reviseRequestSchema.safeParse(request).success).toBe(false);
  });
});
