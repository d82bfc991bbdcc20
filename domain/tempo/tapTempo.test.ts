import fc from 'fast-check';
import { addTap, calculateTapTempo } from './tapTempo';

function createTaps(tapCount: number, intervalMs: number, startMs = 0) {
  return Array.from(
    { length: tapCount },
    (_, index) => startMs + index * intervalMs,
  );
}

function replayTaps(timesMs: number[]) {
  return timesMs.reduce<readonly number[]>(addTap, []);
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

  it.each([
    ['160 BPM after a pause of 2 s', 375, 2000],
    ['160 BPM without a pause', 375, 375],
    ['100 BPM', 600, 600],
    ['half time', 1000, 1000],
    ['double time', 250, 250],
  ])(
    'follows a change from 120 BPM to %s within four taps',
    (_, intervalMs, pauseMs) => {
      const taps = replayTaps([
        ...createTaps(8, 500),
        ...createTaps(4, intervalMs, 3500 + pauseMs),
      ]);

      expect(calculateTapTempo(taps)).toBeCloseTo(60_000 / intervalMs);
    },
  );

  it('keeps the measurement after a spurious tap', () => {
    const timesMs = [...createTaps(6, 500), 2750, ...createTaps(4, 500, 3000)];

    expect(replayTaps(timesMs)).toEqual(timesMs);
  });

  it('keeps the measurement when taps are up to 40 ms early or late', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: -40, max: 40 }), { minLength: 16 }),
      offsetsMs => {
        const timesMs = offsetsMs.map(
          (offsetMs, index) => index * 500 + offsetMs,
        );
        expect(replayTaps(timesMs)).toEqual(timesMs);
      },
    );
    fc.assert(property, { seed: 1 });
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

  it('returns null for four touches too close to be beats', () => {
    expect(calculateTapTempo(createTaps(4, 30))).toBeNull();
  });

  it('returns the same tempo after a pause that is not a whole number of beats', () => {
    const taps = [...createTaps(6, 500), ...createTaps(6, 500, 4400)];

    expect(calculateTapTempo(taps)).toBeCloseTo(120);
  });

  it('stays within 1 BPM wherever a spurious tap falls among eight', () => {
    const property = fc.property(fc.integer({ min: 0, max: 3500 }), strayMs => {
      const timesMs = [...createTaps(8, 500), strayMs].sort(
        (first, second) => first - second,
      );
      expect(
        Math.abs(calculateTapTempo(replayTaps(timesMs))! - 120),
      ).toBeLessThan(1);
    });
    fc.assert(property, { seed: 1 });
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
