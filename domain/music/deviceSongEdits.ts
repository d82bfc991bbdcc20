import type {
  DeviceFile,
  DeviceSong,
  SongMeasurement,
} from '../../model/deviceSong';
import type { ListedSong } from '../../model/rating';
import type { UploadCorrection } from '../../model/upload';
import { convertToStoredName, formatArtistCredit } from '../song/storedName';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import { findOctaveFactor } from '../tempo/findOctaveFactor';

/** Two releases of one recording differ by the silence at their ends. */
const DURATION_TOLERANCE_S = 5;

type NameFields = Pick<
  DeviceSong,
  'title' | 'artist' | 'artistIds' | 'workKey' | 'identityKey'
>;

export function deriveNameFields(title: string, artist: string): NameFields {
  const { artistIds, workKey, identityKey } = deriveSongIdentity({
    title,
    artist,
  });
  return {
    title,
    artist: formatArtistCredit(artist),
    artistIds,
    workKey,
    identityKey,
  };
}

export function hasDuration(
  song: DeviceSong,
  durationS: number | null,
): boolean {
  return (
    song.durationS !== null &&
    durationS !== null &&
    Math.abs(song.durationS - durationS) <= DURATION_TOLERANCE_S
  );
}

/** Gives a song without a tempo that of the same recording in the catalogue. */
export function applyCatalogMatch(
  song: DeviceSong,
  match: ListedSong,
): DeviceSong {
  return song.bpm === null && hasDuration(song, match.durationS)
    ? { ...song, bpm: match.bpm, bpmSource: 'catalog' }
    : song;
}

/**
 * A measurement that agrees with the earlier tempo refines it and keeps its octave. One that
 * disagrees replaces it only when it is verified. The user's tempo always stays.
 */
export function applyMeasurement(
  song: DeviceSong,
  measurement: SongMeasurement,
): DeviceSong {
  if (song.bpmSource === 'user' || measurement.bpm === null) {
    return { ...song, measurement };
  }
  const factor = findOctaveFactor(measurement.bpm, song.bpm ?? measurement.bpm);
  if (factor === null && !measurement.verified) {
    return { ...song, measurement };
  }
  const bpm = Math.round(measurement.bpm * (factor ?? 1) * 100) / 100;
  return { ...song, measurement, bpm, bpmSource: 'measurement' };
}

export function applyCorrection(
  song: DeviceSong,
  { title, artist, bpm }: UploadCorrection,
): DeviceSong {
  const names = deriveNameFields(
    convertToStoredName(title ?? '') || song.title,
    convertToStoredName(artist ?? song.artist),
  );
  return {
    ...song,
    ...(title === undefined && artist === undefined ? {} : names),
    // The displayed credit no longer has the separators by which its artists were split.
    artistIds: artist === undefined ? song.artistIds : names.artistIds,
    bpm: bpm ?? song.bpm,
    bpmSource: bpm === undefined ? song.bpmSource : 'user',
  };
}

/** Returns `retaggedSong` with the id and the tempo of `song`, whose audio it shares. */
export function applyNewTags(
  song: DeviceSong,
  retaggedSong: DeviceSong,
): DeviceSong {
  const { id, bpm, bpmSource, measurement } = song;
  return bpm === null
    ? { ...retaggedSong, id }
    : { ...retaggedSong, id, bpm, bpmSource, measurement };
}

export function addDuplicateFile(
  song: DeviceSong,
  file: DeviceFile,
): DeviceSong {
  const { duplicateFiles = [] } = song;
  const otherFiles = duplicateFiles.filter(({ path }) => path !== file.path);
  return { ...song, duplicateFiles: [...otherFiles, file] };
}
