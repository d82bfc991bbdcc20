import type { Tone } from '../../domain/playback/Tone';

export const COUNTDOWN_S = 3;
const NOTE_S = 0.13;

export const START_TONE: Tone = {
  timeS: COUNTDOWN_S,
  frequencyHz: 1320,
  durationS: 0.4,
};

function createMelody(frequenciesHz: number[], intervalS: number): Tone[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    timeS: index * intervalS,
    frequencyHz,
    durationS: NOTE_S,
  }));
}

/** The golfer is not looking at the screen. Rising notes mean success, and falling notes a miss. */
export const CAPTURE_TONES = {
  countdown: [...createMelody(Array(COUNTDOWN_S).fill(660), 1), START_TONE],
  captured: createMelody([784, 1047], NOTE_S),
  complete: createMelody([784, 1047, 1568], NOTE_S),
  missed: createMelody([523, 392], 2 * NOTE_S),
};
