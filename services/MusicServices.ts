import type { AudioMeasurement } from '../domain/music/measureAudio';
import type { DeviceFile } from '../model/deviceSong';
import type { ReadableFile } from '../model/readableFile';
import type { EncodedAudio } from './EncodedAudio';
import type { Unsubscribe } from './ListenerSet';

/**
 * Where a scan finds the user's own files.
 * - sharedStorage: Android's music and download directories, which need the `music` permission
 * - documents: the iOS directory that Files and Finder show
 */
export type ScanLocation = 'sharedStorage' | 'documents';

export interface PickedMusicFile {
  /** Copies the file into the app's storage. Rejects when that is full. */
  saveCopy(): Promise<DeviceFile>;
}

export interface MusicFiles {
  /** Null in a browser, which has only copies. */
  scanLocation: ScanLocation | null;
  /** Resolves to an empty array when the user cancels. */
  pickFiles(): Promise<PickedMusicFile[]>;
  listCopies(): Promise<DeviceFile[]>;
  /** Lists the music files at `scanLocation`. */
  scanFiles(): Promise<DeviceFile[]>;
  openFile(file: DeviceFile): ReadableFile;
  /** Resolves to null when the file is missing. */
  readAudio(file: DeviceFile): Promise<EncodedAudio | null>;
  /** Addresses only the app's directory of copies, so it cannot delete any other file. */
  deleteCopy(file: DeviceFile): Promise<void>;
}

/** Separate from KeyValueStore, which launch reads whole and a browser limits to 5 MB. */
export interface MusicStorage {
  getString(key: string): Promise<string | undefined>;
  /** Stores the result of `update`, with no other write between its read and its write. Rejects when the storage is full. */
  updateString(
    key: string,
    update: (value: string | undefined) => string,
  ): Promise<void>;
  removeKey(key: string): Promise<void>;
  /** Reports each key that another browser tab updates. Absent where the storage has one writer. */
  subscribeToExternalChanges?(listener: (key: string) => void): Unsubscribe;
}

/** Neither method blocks the JavaScript thread. */
export interface AudioAnalyzer {
  /** Returns the channels at ANALYSIS_SAMPLE_RATE_HZ. Rejects audio that the platform cannot decode. */
  decodeAudio(audio: EncodedAudio): Promise<Float32Array[]>;
  /** Runs the domain function of the same name. */
  measureAudio(channels: Float32Array[]): Promise<AudioMeasurement>;
}

export interface MusicServices {
  audioAnalyzer: AudioAnalyzer;
  musicFiles: MusicFiles;
  musicStorage: MusicStorage;
}
