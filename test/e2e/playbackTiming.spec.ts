import { measureDrift } from '../playback/measureDrift';
import { measureGlide, measureJoins } from '../playback/measureJoins';
import {
  measureCues,
  measureGaps,
  measureLock,
  type LockResult,
} from '../playback/scenarios';
import { startRenderer, type Renderer } from '../playback/startRenderer';
import { expect, test } from './fixtures';

let renderer: Renderer;

test.beforeAll(async ({ browser }) => {
  renderer = await startRenderer(browser);
});

test.afterAll(() => renderer.close());

test.describe('a 158.3 BPM song locked to 170 for three minutes', () => {
  let result: LockResult;

  test.beforeAll(async () => {
    result = await measureLock(renderer, {
      songBpm: 158.3,
      targetBpm: 170,
      isLocked: true,
    });
  });

  test('is within 0.3 BPM of the target', () => {
    expect(result.tempoErrorBpm).toBeLessThan(0.3);
  });

  test('keeps its pitch', () => {
    expect(result.pitchErrorCents).toBeLessThan(10);
  });

  test('has every click within 20 ms of a beat', () => {
    expect(result.clickCount).toBeGreaterThan(505);
    expect(result.maxClickOffsetMs).toBeLessThan(20);
  });
});

test('the click stays within 30 ms of the beats of a song that drifts by 3 %', async () => {
  const result = await measureDrift(renderer, {
    targetBpm: 128,
    hasBeats: true,
  });

  expect(result.clickCount).toBeGreaterThan(370);
  expect(result.maxClickOffsetMs).toBeLessThan(30);
});

test('impact tones stay within 20 ms of the beat for three minutes', async () => {
  const result = await measureCues(renderer, { songBpm: 110, matchedBpm: 110 });

  expect(result.impactCount).toBe(27);
  expect(result.maxImpactOffsetMs).toBeLessThan(20);
});

test('the gap between tracks is under 20 ms', async () => {
  const result = await measureGaps(renderer);

  // Five songs of 6 s, of which each join overlaps up to a second.
  expect(result.lastBeatS).toBeGreaterThan(26);
  expect(result.longestGapMs).toBeLessThan(20);
});

test('songs with silent ends join on the beat', async () => {
  const result = await measureJoins(renderer);

  expect(result.joinCount).toBe(5);
  expect(result.longestGapMs).toBeLessThan(20);
  expect(result.maxBeatErrorMs).toBeLessThan(20);
});

test('a change of rate has no gap and keeps the click on the beat', async () => {
  const result = await measureGlide(renderer);

  expect(result.longestGapMs).toBeLessThan(20);
  expect(result.maxClickOffsetMs).toBeLessThan(20);
});
