import { measureClipMotion } from '../../../dev/golf/measureClipMotion';

const SIZE = 16;

function createFrame(timeS) {
  return { timeS, size: SIZE, pixels: new Uint8Array(SIZE * SIZE) };
}

it('measures motion again after the clock of the frames restarts', () => {
  const motions = measureClipMotion([10, 10.5, 0, 0.5].map(createFrame));

  expect(motions.map(motion => motion.timeS)).toEqual([10.25, 0.25]);
});
