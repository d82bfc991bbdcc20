import { readFile } from 'node:fs/promises';
import type { SwingEvents } from '../../domain/golf/DetectedSwing';
import { detectMotionSwings } from '../../domain/golf/motion/detectMotionSwings';
import { detectVideoSwings } from '../../domain/golf/video/detectVideoSwings';
import type { SwingKind } from '../../model/swing';
import { measureClipMotion } from '../golf/measureClipMotion';
import { readMotionCsv } from '../golf/readMotionCsv';
import { splitLumaFrames } from '../golf/splitLumaFrames';

interface SwingReport {
  swings: SwingEvents[];
}

function createReport(swings: SwingEvents[]): SwingReport {
  const roundTime = (timeS: number): number => Number(timeS.toFixed(3));
  return {
    swings: swings.map(swing => ({
      takeawayTimeS: roundTime(swing.takeawayTimeS),
      topTimeS: roundTime(swing.topTimeS),
      impactTimeS: roundTime(swing.impactTimeS),
    })),
  };
}

export async function inspectMotion(
  filePath: string,
  { kind }: { kind: SwingKind },
): Promise<SwingReport> {
  return createReport(detectMotionSwings(await readMotionCsv(filePath), kind));
}

export async function inspectFrames(
  filePath: string,
  { size, fps }: { size: number; fps: number },
): Promise<SwingReport> {
  const frames = splitLumaFrames(await readFile(filePath), size, fps);
  return createReport(detectVideoSwings(measureClipMotion(frames)));
}
