/** Each instrument is a waveform: its amplitude `timeS` seconds after the note starts. */
import type { Random } from '../../domain/math/createRandom';

export type Waveform = (timeS: number) => number;

const TAU = 2 * Math.PI;
const A4_MIDI_NOTE = 69;
const A4_HZ = 440;
const ATTACK_S = 0.005;

/** A sine that falls from 150 Hz to 50 Hz. */
export function createKick(): Waveform {
  return timeS => {
    const cycleCount = 50 * timeS + 3 * (1 - Math.exp(-timeS / 0.03));
    return Math.sin(TAU * cycleCount) * Math.exp(-timeS / 0.07);
  };
}

export function createSnare(random: Random): Waveform {
  return timeS =>
    (1.4 * (random() - 0.5) + 0.4 * Math.sin(TAU * 190 * timeS)) *
    Math.exp(-timeS / 0.045);
}

/** Noise on a 6 kHz carrier. */
export function createHiHat(random: Random): Waveform {
  return timeS =>
    random() * Math.sin(TAU * 6000 * timeS) * Math.exp(-timeS / 0.015);
}

/** A plucked tone. `brightness`, from 0 to 1, is the level of its overtones. */
export function createTone(
  midiNote: number,
  decayS: number,
  brightness: number,
): Waveform {
  const frequencyHz = A4_HZ * 2 ** ((midiNote - A4_MIDI_NOTE) / 12);
  return timeS => {
    const phase = TAU * frequencyHz * timeS;
    const decay = Math.exp(-timeS / decayS);
    const modulation = 2.5 * brightness * decay * Math.sin(phase);
    return Math.sin(phase + modulation) * decay * Math.min(timeS / ATTACK_S, 1);
  };
}
