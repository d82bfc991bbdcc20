import type { Song } from './song';

/** An audio file on this device. */
export interface DeviceFile {
  /** Only `MusicFiles` interprets it, and it never leaves the device. */
  path: string;
  name: string;
  sizeBytes: number;
  /** True for the app's own copy of a picked file. The app changes or deletes no other file. */
  isCopy: boolean;
}

/** Why a file has no playable audio. */
export type FileProblem =
  'missing' | 'protected' | 'unsupported' | 'damaged' | 'tooLong';

/** A tag or a catalogue match gives the tempo until it is measured. The user's value replaces all others. */
export type BpmSource = 'tag' | 'catalog' | 'measurement' | 'user';

/** The result of analysing a song's audio. The beats are stored separately. */
export interface SongMeasurement {
  /** Null without a steady beat. */
  bpm: number | null;
  verified: boolean;
  beatDivision: Song['beatDivision'];
  energy: number;
}

/** A song whose audio is a file on this device. docs/my-music.md describes how it is stored. */
export interface DeviceSong extends Pick<
  Song,
  | 'id'
  | 'title'
  | 'artist'
  | 'artistIds'
  | 'workKey'
  | 'genres'
  | 'year'
  | 'explicit'
  | 'durationS'
> {
  /** As in SongIdentity. */
  identityKey: string;
  file: DeviceFile;
  /** The user's other files with this song's id. A rescan reads them only when `file` has changed. */
  duplicateFiles?: DeviceFile[];
  problem: FileProblem | null;
  /** Null until a source gives one. */
  bpm: number | null;
  bpmSource: BpmSource | null;
  /** Null until the audio is analysed. */
  measurement: SongMeasurement | null;
}
