/** Draws a golfer without a club, face-on. Coordinates are fractions of the frame, from the top left. */
import {
  CAMERA_FRAME_SIZE,
  type LumaFrame,
} from '../../domain/golf/video/LumaFrame';
import { clampNumber } from '../../domain/math/clampNumber';
import { calculateArmAngle, type SimulatedSwing } from './swingModel';

const HORIZON_Y = 0.62;
const ARM_LENGTH = 0.29;
const LUMA = {
  sky: 205,
  grass: 135,
  shirt: 70,
  sleeve: 40,
  trousers: 30,
  skin: 120,
  glove: 250,
};

type Point = readonly [x: number, y: number];

interface Limb {
  start: Point;
  end: Point;
  radius: number;
  luma: number;
}

interface FrameOptions {
  swings: readonly SimulatedSwing[];
  startTimeS?: number;
  endTimeS: number;
  fps?: number;
  size?: number;
}

function createLimbs(armAngleRad: number): Limb[] {
  const sway = 0.012 * armAngleRad;
  const neck: Point = [0.5 + sway, 0.36];
  const hips: Point = [0.5 + sway, 0.55];
  const hands: Point = [
    neck[0] + ARM_LENGTH * Math.sin(armAngleRad),
    neck[1] + ARM_LENGTH * Math.cos(armAngleRad),
  ];
  const sides = [-1, 1];
  return [
    ...sides.map((side): Limb => ({
      start: [hips[0] + side * 0.03, hips[1]],
      end: [0.5 + side * 0.1, 0.92],
      radius: 0.036,
      luma: LUMA.trousers,
    })),
    { start: [neck[0], 0.39], end: hips, radius: 0.07, luma: LUMA.shirt },
    { start: [0.5, 0.25], end: [0.5, 0.27], radius: 0.047, luma: LUMA.skin },
    ...sides.map((side): Limb => ({
      start: [neck[0] + side * 0.065 * Math.cos(armAngleRad / 2), neck[1]],
      end: hands,
      radius: 0.022,
      luma: LUMA.sleeve,
    })),
    {
      start: hands,
      end: [hands[0], hands[1] + 0.005],
      radius: 0.028,
      luma: LUMA.glove,
    },
  ];
}

/** Draws an antialiased line with round ends. */
function drawLimb(
  { pixels, size }: LumaFrame,
  { start, end, radius, luma }: Limb,
): void {
  const { ceil, floor, max, min, sqrt } = Math;
  const [startX, startY, endX, endY, radiusPx] = [...start, ...end, radius].map(
    value => value * size,
  );
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const lastRow = min(size - 1, ceil(max(startY, endY) + radiusPx));
  const lastColumn = min(size - 1, ceil(max(startX, endX) + radiusPx));
  for (let y = max(0, floor(min(startY, endY) - radiusPx)); y <= lastRow; y++) {
    for (
      let x = max(0, floor(min(startX, endX) - radiusPx));
      x <= lastColumn;
      x++
    ) {
      const projection =
        ((x - startX) * deltaX + (y - startY) * deltaY) /
        (deltaX ** 2 + deltaY ** 2);
      const position = clampNumber(projection, 0, 1);
      const distance = sqrt(
        (x - startX - position * deltaX) ** 2 +
          (y - startY - position * deltaY) ** 2,
      );
      const coverage = clampNumber(radiusPx + 0.5 - distance, 0, 1);
      pixels[y * size + x] += coverage * (luma - pixels[y * size + x]);
    }
  }
}

/** Returns the frames of a fixed camera that films `swings`. */
export function generateFrames({
  swings,
  startTimeS = 0,
  endTimeS,
  fps = 60,
  size = CAMERA_FRAME_SIZE,
}: FrameOptions): LumaFrame[] {
  return Array.from(
    { length: Math.round((endTimeS - startTimeS) * fps) },
    (_, index) => {
      const pixels = new Uint8Array(size * size)
        .fill(LUMA.sky)
        .fill(LUMA.grass, Math.round(HORIZON_Y * size) * size);
      const frame = { timeS: startTimeS + index / fps, size, pixels };
      createLimbs(calculateArmAngle(swings, frame.timeS)).forEach(limb =>
        drawLimb(frame, limb),
      );
      return frame;
    },
  );
}
