import { calculateMean } from '../../math/statistics';
import { detectVideoSwings } from '../video/detectVideoSwings';
import { FrameMotionMeter } from '../video/FrameMotionMeter';
import type { LumaFrame } from '../video/LumaFrame';
import type { FrameMotion } from '../video/measureFrameMotion';
import {
  findSignalFault,
  selectCompleteSwing,
  type SwingRecorder,
} from './SwingRecorder';
import { TimeBuffer } from './TimeBuffer';

/** About a fifth of the energy of the faintest downswing that the detector finds. */
const REST_ENERGY = 0.1;
/** A waggle followed by a takeaway resembles a swing, until the real downswing outscores it. */
const LOOKAHEAD_S = 1;

export function createVideoRecorder(): SwingRecorder<LumaFrame> {
  const meter = new FrameMotionMeter();
  const frames = new TimeBuffer<LumaFrame>();
  const motions = new TimeBuffer<FrameMotion>();
  let peakEnergy = 0;
  return {
    addSample(frame) {
      frames.addItem(frame);
      const motion = meter.measureFrame(frame);
      if (motion) {
        motions.addItem(motion);
        peakEnergy = Math.max(peakEnergy, calculateMean(motion.bandEnergies));
      }
    },
    findSwing: () =>
      selectCompleteSwing(
        detectVideoSwings(motions.items),
        frames,
        LOOKAHEAD_S,
        frames.items,
      ),
    explainMiss: () =>
      findSignalFault(frames) ??
      (peakEnergy < REST_ENERGY ? 'no_movement' : 'unclear'),
  };
}
