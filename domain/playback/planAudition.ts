import type { Beats } from '../../model/beats';
import { fitBeatTimesS } from './BeatGrid';
import { listClicks } from './listTones';
import type { Tone } from './Tone';

const AUDITION_DURATION_S = 12;

/** A few bars with a click, by which the user judges a tempo. */
export interface Audition {
  bpm: number;
  /** The position in the recording at which it starts. */
  offsetS: number;
  durationS: number;
  /** Each `timeS` counts from `offsetS`. */
  tones: Tone[];
}

/** Without `recording`, the click is even. With it, the audition is from its middle and follows its beats. */
export function planAudition(
  bpm: number,
  recording: (Beats & { durationS: number }) | null,
): Audition {
  const totalS = recording?.durationS ?? AUDITION_DURATION_S;
  const durationS = Math.min(totalS, AUDITION_DURATION_S);
  const offsetS = (totalS - durationS) / 2;
  const endS = offsetS + durationS;
  const beatTimesS = (recording && fitBeatTimesS(recording, bpm)) ?? [0];
  const clicks = listClicks({ bpm, beatTimesS }, { startS: offsetS, endS });
  return {
    bpm,
    offsetS,
    durationS,
    tones: clicks.map(click => ({ ...click, timeS: click.timeS - offsetS })),
  };
}
