import { moveSwingEvent } from './moveSwingEvent';

const SWING = {
  takeawayTimeS: 0,
  topTimeS: 0.51,
  impactTimeS: 0.64,
  frames: Array.from({ length: 25 }, (_, index) => ({ timeS: index / 25 })),
};

describe('moveSwingEvent', () => {
  it('moves an event to the frame before its nearest frame', () => {
    expect(moveSwingEvent(SWING, 'topTimeS', -1).topTimeS).toBe(0.48);
  });

  it('returns null before the first frame', () => {
    expect(moveSwingEvent(SWING, 'takeawayTimeS', -1)).toBeNull();
  });

  it('returns null when the downswing would be under 0.1 s', () => {
    expect(moveSwingEvent(SWING, 'topTimeS', 1)).toBeNull();
  });

  it.each([
    ['takeawayTimeS', 1],
    ['topTimeS', -1],
    ['impactTimeS', 1],
  ])(
    'returns null when moving %s by %i would make the backswing the shorter phase',
    (event, frameOffset) => {
      const swing = { ...SWING, topTimeS: 0.41, impactTimeS: 0.81 };

      expect(moveSwingEvent(swing, event, frameOffset)).toBeNull();
    },
  );
});
