import { createRandom, type Random } from '../../domain/math/createRandom';
import type { Song } from '../../model/song';
import { drawItem } from '../drawItem';
import {
  createHiHat,
  createKick,
  createSnare,
  createTone,
  type Waveform,
} from './instruments';

const BEATS_PER_BAR = 4;
const BAR_COUNT = 8;
export const LOOP_BEAT_COUNT = BEATS_PER_BAR * BAR_COUNT;

const OCTAVE = 12;
const LOWEST_ROOT_MIDI_NOTE = 36;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const MINOR_SCALE = [0, 2, 3, 5, 7, 8, 10];
/** Scale degrees, one per bar. */
const PROGRESSIONS = [
  [0, 4, 5, 3],
  [0, 5, 3, 4],
  [5, 3, 0, 4],
  [0, 3, 5, 4],
  [0, 2, 3, 4],
  [0, 0, 3, 5],
];
const TRIAD_DEGREES = [0, 2, 4];

// A rhythm lists the beats of a bar on which a note starts.
const EIGHTH_NOTES = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5];
const SNARE_RHYTHM = [1, 3];
const KICK_RHYTHMS = [
  [0, 1, 2, 3],
  [0, 2],
  [0, 2, 2.5],
];
const BASS_RHYTHMS = [
  EIGHTH_NOTES,
  [0, 1, 2, 3],
  [0, 1.5, 2, 3],
  [0, 2, 3, 3.5],
];
const CHORD_RHYTHMS = [
  [0, 2],
  [0, 1.5, 3],
  [1, 3],
  [0, 1, 2, 3],
];
const MELODY_DENSITY = 0.55;

export interface Note {
  startBeat: number;
  durationS: number;
  gain: number;
  waveform: Waveform;
}

interface Arrangement {
  beatS: number;
  rootMidiNote: number;
  scale: number[];
  progression: number[];
  brightness: number;
  kickRhythm: number[];
  bassRhythm: number[];
  chordRhythm: number[];
  melodyRhythm: number[];
}

/** Returns eight bars of drums, bass, chords and melody that depend only on `song`. */
export function composeLoop(song: Song): Note[] {
  const random = createRandom(parseInt(song.id.slice(0, 8), 16));
  const arrangement: Arrangement = {
    beatS: 60 / song.bpm,
    rootMidiNote: LOWEST_ROOT_MIDI_NOTE + Math.floor(random() * OCTAVE),
    scale: (song.valence ?? 1) < 0.5 ? MINOR_SCALE : MAJOR_SCALE,
    progression: drawItem(random, PROGRESSIONS),
    brightness: (1 - (song.acousticness ?? 0)) * (0.4 + 0.6 * random()),
    kickRhythm: drawItem(random, KICK_RHYTHMS),
    bassRhythm: drawItem(random, BASS_RHYTHMS),
    chordRhythm: drawItem(random, CHORD_RHYTHMS),
    melodyRhythm: EIGHTH_NOTES.filter(() => random() < MELODY_DENSITY),
  };
  return Array.from({ length: BAR_COUNT }, (_value, barIndex) =>
    [
      ...composeDrums(arrangement, random),
      ...composeTones(arrangement, barIndex, random),
    ].map(note => ({
      ...note,
      startBeat: note.startBeat + barIndex * BEATS_PER_BAR,
    })),
  ).flat();
}

function composeDrums({ kickRhythm }: Arrangement, random: Random): Note[] {
  return [
    ...repeatNote(kickRhythm, {
      durationS: 0.3,
      gain: 1,
      waveform: createKick(),
    }),
    ...repeatNote(SNARE_RHYTHM, {
      durationS: 0.2,
      gain: 0.6,
      waveform: createSnare(random),
    }),
    ...repeatNote(EIGHTH_NOTES, {
      durationS: 0.06,
      gain: 0.15,
      waveform: createHiHat(random),
    }),
  ];
}

function composeTones(
  arrangement: Arrangement,
  barIndex: number,
  random: Random,
): Note[] {
  const { beatS, rootMidiNote, scale, progression, brightness } = arrangement;

  function createChordNote(
    chordDegree: number,
    {
      octave,
      beatCount,
      gain,
    }: { octave: number; beatCount: number; gain: number },
  ): Omit<Note, 'startBeat'> {
    const degree = progression[barIndex % progression.length] + chordDegree;
    const midiNote =
      rootMidiNote + octave * OCTAVE + scale[degree % scale.length];
    const durationS = beatCount * beatS;
    return {
      durationS,
      gain,
      waveform: createTone(midiNote, durationS / 2, brightness),
    };
  }

  const bass = { octave: 0, beatCount: 0.5, gain: 0.45 };
  const chord = { octave: 1, beatCount: 1.5, gain: 0.14 };
  const melody = { octave: 2, beatCount: 1, gain: 0.24 };
  return [
    ...repeatNote(arrangement.bassRhythm, createChordNote(0, bass)),
    ...TRIAD_DEGREES.flatMap(degree =>
      repeatNote(arrangement.chordRhythm, createChordNote(degree, chord)),
    ),
    ...arrangement.melodyRhythm.map(startBeat => ({
      ...createChordNote(drawItem(random, TRIAD_DEGREES), melody),
      startBeat,
    })),
  ];
}

function repeatNote(rhythm: number[], note: Omit<Note, 'startBeat'>): Note[] {
  return rhythm.map(startBeat => ({ ...note, startBeat }));
}
