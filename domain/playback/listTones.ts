import type { Beats } from '../../model/beats';
import type { SwingSample } from '../../model/swing';
import { calculateSwingDuration } from '../golf/swingTempo';
import { countBeats, getBeatIntervalS, getBeatTimeS } from './BeatGrid';
import type { Section } from './listSections';
import type { Tone } from './Tone';
import type { Voice } from './Voice';

/** The swing cues rise through C5, G5 and C6, the countdown is E5 and then E6, and the click lies above them. */
export const TONE_SOUNDS = {
  click: { frequencyHz: 1760, durationS: 0.03 },
  takeaway: { frequencyHz: 523, durationS: 0.12 },
  top: { frequencyHz: 784, durationS: 0.09 },
  impact: { frequencyHz: 1047, durationS: 0.2 },
  countdown: { frequencyHz: 659, durationS: 0.18 },
  sectionStart: { frequencyHz: 1319, durationS: 0.45 },
};

/** Gives the beat of a join to the later voice, whatever the floating-point error. */
const JOIN_MARGIN_S = 0.001;
const COUNTDOWN_OFFSETS_S = [3, 2, 1];

export interface ToneSettings {
  /** `withoutMusic` clicks only where no song sounds. */
  click: 'always' | 'withoutMusic' | 'never';
  /** `pauseS` is the least time from an impact to the next takeaway. */
  cues: { swing: SwingSample; pauseS: number } | null;
}

/** Includes `startS` and excludes `endS`. */
interface TimeRange {
  startS: number;
  endS: number;
}

/** Returns the tones of `voice` that start in `range`, on the audio clock. */
export function listTones(
  voice: Voice,
  { click, cues }: ToneSettings,
  range: TimeRange,
): Tone[] {
  const { musicEndS } = voice.request.plan;
  const clickStartS =
    click === 'withoutMusic' && musicEndS !== null
      ? Math.max(range.startS, voice.getTimeS(musicEndS) - JOIN_MARGIN_S)
      : range.startS;
  const clickTimesS =
    click === 'never'
      ? []
      : listVoiceBeatTimesS(voice, 1, { ...range, startS: clickStartS });
  return [
    ...clickTimesS.map(createClick),
    ...(cues ? listCues(voice, cues.swing, cues.pauseS, range) : []),
  ];
}

export function listClicks(beats: Beats, range: TimeRange): Tone[] {
  return listBeatTimesS(beats, 1, range).map(createClick);
}

/** Returns the tone that opens a section, and the countdown to its end. `endTimeS` is infinite while it has none. */
export function listSectionTones(
  { type, startS }: Section,
  startTimeS: number,
  endTimeS: number,
): Tone[] {
  const hasStartTone = type !== 'step' && startS > 0;
  const countdownTimesS = COUNTDOWN_OFFSETS_S.map(
    offsetS => endTimeS - offsetS,
  ).filter(
    timeS => type === 'segment' && timeS > startTimeS && timeS < endTimeS,
  );
  return [
    ...(hasStartTone
      ? [{ ...TONE_SOUNDS.sectionStart, timeS: startTimeS }]
      : []),
    ...countdownTimesS.map(timeS => ({ ...TONE_SOUNDS.countdown, timeS })),
  ];
}

function createClick(timeS: number): Tone {
  return { ...TONE_SOUNDS.click, timeS };
}

/** Each cycle is a pause and then a swing, rounded up to whole song beats so that impact is on one. */
function listCues(
  voice: Voice,
  swing: SwingSample,
  pauseS: number,
  range: TimeRange,
): Tone[] {
  const { grid } = voice.request.plan;
  const swingDurationS = calculateSwingDuration(swing);
  const songBeatIntervalS =
    (getBeatIntervalS(grid) * grid.songBeatStride) / voice.getRateSpan().rate;
  const songBeatCount = Math.ceil(
    (pauseS + swingDurationS) / songBeatIntervalS,
  );
  return listVoiceBeatTimesS(voice, songBeatCount * grid.songBeatStride, {
    startS: Math.max(range.startS, voice.entryTimeS + swingDurationS),
    endS: range.endS + swingDurationS,
  })
    .flatMap(impactS => [
      { ...TONE_SOUNDS.takeaway, timeS: impactS - swingDurationS },
      { ...TONE_SOUNDS.top, timeS: impactS - swing.downswingS },
      { ...TONE_SOUNDS.impact, timeS: impactS },
    ])
    .filter(({ timeS }) => timeS >= range.startS && timeS < range.endS);
}

/** `listBeatTimesS` on the audio clock, from the voice's entry to its end. */
function listVoiceBeatTimesS(
  voice: Voice,
  stride: number,
  range: TimeRange,
): number[] {
  const endTimeS = voice.fadeOut?.endTimeS ?? Infinity;
  return listBeatTimesS(voice.request.plan.grid, stride, {
    startS: voice.getPositionS(
      Math.max(range.startS, voice.entryTimeS - JOIN_MARGIN_S),
    ),
    endS: voice.getPositionS(Math.min(range.endS, endTimeS - JOIN_MARGIN_S)),
  }).map(positionS => voice.getTimeS(positionS));
}

/** Returns the beats in `range` whose index is a multiple of `stride`. */
function listBeatTimesS(
  beats: Beats,
  stride: number,
  range: TimeRange,
): number[] {
  const countStrides = (timeS: number): number =>
    Math.max(Math.ceil(countBeats(beats, timeS) / stride), 0);
  const startIndex = countStrides(range.startS);
  const endIndex = countStrides(range.endS);
  return Array.from({ length: endIndex - startIndex }, (_, index) =>
    getBeatTimeS(beats, (startIndex + index) * stride),
  );
}
