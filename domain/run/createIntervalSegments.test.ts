import { createIntervalSegments } from './createIntervalSegments';

const workout = {
  repeatCount: 2,
  warmUp: { durationS: 300, paceSPerKm: 350 },
  fast: { durationS: 210, paceSPerKm: 240 },
  easy: { durationS: 120, paceSPerKm: 330 },
  coolDown: { durationS: 60, paceSPerKm: 360 },
};

it('alternates fast and easy between the warm-up and the cool-down', () => {
  expect(createIntervalSegments(workout, null)).toMatchObject([
    { type: 'warmUp', startS: 0, endS: 300, bpm: 160 },
    { type: 'fast', startS: 300, endS: 510, bpm: 182 },
    { type: 'easy', startS: 510, endS: 630, bpm: 164 },
    { type: 'fast', startS: 630, endS: 840, bpm: 182 },
    { type: 'easy', startS: 840, endS: 960, bpm: 164 },
    { type: 'coolDown', startS: 960, endS: 1020, bpm: 158 },
  ]);
});

it('omits a phase of 0 s', () => {
  const segments = createIntervalSegments(
    { ...workout, warmUp: { durationS: 0, paceSPerKm: 350 } },
    null,
  );

  expect(segments[0]).toMatchObject({ type: 'fast', startS: 0 });
});

it("adjusts the tempo for the runner's height", () => {
  expect(createIntervalSegments(workout, 180)[0].bpm).toBe(156);
});
