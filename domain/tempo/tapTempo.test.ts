import fc from 'fast-check';
import { addTap, calculateTapTempo } from './tapTempo';

function createTaps(tapCount: number, intervalMs: number, startMs = 0) {
  return Array.from(
    { length: tapCount },
    (_, index) => startMs + index * intervalMs,
  );
}

describe('addTap', () => {
  it('appends a tap that comes within 2.5 s', () => {
    expect(addTap([0], 2500)).toEqual([0, 2500]);
  });

  it('starts a new measurement after more than 2.5 s', () => {
    expect(addTap([0, 500], 3001)).toEqual([3001]);
  });

  it('starts a new measurement when the clock moves backwards', () => {
    expect(addTap([1000, 1500], 200)).toEqual([200]);
  });

  it('ignores a second touch with the same timestamp', () => {
    expect(addTap([0, 500], 500)).toEqual([0, 500]);
  });
});

describe('calculateTapTempo', () => {
  it('returns null for three taps', () => {
    expect(calculateTapTempo(createTaps(3, 500))).toBeNull();
  });

  it('returns a tempo for four taps', () => {
    expect(calculateTapTempo(createTaps(4, 400))).toBeCloseTo(150);
  });

  it('returns 120 BPM for eight taps 0.5 s apart (acceptance check 9)', () => {
    expect(calculateTapTempo(createTaps(8, 500))).toBeCloseTo(120);
  });

  it('stays within 2 BPM when taps are up to 40 ms early or late', () => {
    const bpm = calculateTapTempo([
      40, 470, 1020, 1480, 2030, 2510, 2970, 3480,
    ]);

    expect(Math.abs(bpm! - 120)).toBeLessThan(2);
  });

  it('does not count a double touch as a beat', () => {
    const bpm = calculateTapTempo([0, 500, 1000, 1030, 1500, 2000]);

    expect(bpm).toBeCloseTo(120);
  });

  it('returns the same tempo whichever tap is missed', () => {
    const property = fc.property(
      fc.integer({ min: 60, max: 200 }),
      fc.integer({ min: 5, max: 30 }),
      fc.nat(),
      (bpm, tapCount, missedIndex) => {
        const taps = createTaps(tapCount, 60_000 / bpm, 1.8e12).filter(
          (_, index) => index !== missedIndex % tapCount,
        );
        expect(calculateTapTempo(taps)).toBeCloseTo(bpm);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
