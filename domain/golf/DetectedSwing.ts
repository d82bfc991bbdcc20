import type { SwingSample } from '../../model/swing';
import type { Signal } from './signal';

const TRACE_MARGIN_S = 0.5;
const TRACE_RATE_HZ = 60;

export interface SwingEvents {
  takeawayTimeS: number;
  /** The start of the downswing. A pause at the top belongs to the backswing. */
  topTimeS: number;
  /** The bottom of the arc. */
  impactTimeS: number;
}

export interface TracePoint {
  timeS: number;
  /** The speed of the movement in the detector's unit, negative during the backswing. */
  value: number;
}

export interface DetectedSwing extends SwingEvents {
  trace: TracePoint[];
}

export interface SwingIndices {
  takeawayIndex: number;
  topIndex: number;
  impactIndex: number;
}

/** Converts indices into `signal`, which starts at `startTimeS`, to times and a trace. */
export function createDetectedSwing(
  { takeawayIndex, topIndex, impactIndex }: SwingIndices,
  signal: Signal,
  startTimeS: number,
  rateHz: number,
): DetectedSwing {
  const getTime = (index: number): number => startTimeS + index / rateHz;
  const marginCount = Math.round(TRACE_MARGIN_S * rateHz);
  const endIndex = Math.min(signal.length, impactIndex + marginCount);
  const stride = Math.round(rateHz / TRACE_RATE_HZ);
  const trace: TracePoint[] = [];
  for (
    let index = Math.max(0, takeawayIndex - marginCount);
    index < endIndex;
    index += stride
  ) {
    trace.push({ timeS: getTime(index), value: signal[index] });
  }
  return {
    takeawayTimeS: getTime(takeawayIndex),
    topTimeS: getTime(topIndex),
    impactTimeS: getTime(impactIndex),
    trace,
  };
}

export function convertToSwingSample(events: SwingEvents): SwingSample {
  return {
    backswingS: events.topTimeS - events.takeawayTimeS,
    downswingS: events.impactTimeS - events.topTimeS,
  };
}
