import type { DeviceSong } from '../../model/deviceSong';
import type { Song } from '../../model/song';
import {
  hasEligibleDuration,
  isPlaylistEligible,
} from '../song/playlistEligibility';
import { findOctaveFactor } from '../tempo/findOctaveFactor';

/** A song that can be played and matched to a target. */
export type ReadySong = DeviceSong & { bpm: number };

export function isReadySong(song: DeviceSong): song is ReadySong {
  return song.problem === null && song.bpm !== null;
}

export function needsAnalysis(song: DeviceSong): boolean {
  return song.problem === null && song.measurement === null;
}

export function hasVerifiedTempo({
  bpmSource,
  measurement,
}: DeviceSong): boolean {
  return bpmSource === 'user' || (measurement?.verified ?? false);
}

/** The content filter does not apply to the user's own music. */
export function isEligibleSong(song: DeviceSong): song is ReadySong {
  return isReadySong(song) && hasEligibleDuration(song);
}

/** A scan would add a song again whose own file still exists. */
export function isRemovableSong({ file, problem }: DeviceSong): boolean {
  return file.isCopy || problem === 'missing';
}

/** The result has no URL or path: playback finds the file by the song's id. */
export function convertToSong(song: ReadySong): Song {
  const { measurement, bpm } = song;
  const measuredBpm = measurement?.bpm ?? null;
  const factor = measuredBpm && findOctaveFactor(measuredBpm, bpm);
  return {
    id: song.id,
    title: song.title,
    artist: song.artist,
    artistIds: song.artistIds,
    workKey: song.workKey,
    genres: song.genres,
    year: song.year,
    explicit: song.explicit,
    durationS: song.durationS,
    bpm,
    verified: hasVerifiedTempo(song),
    beatDivision: measurement && factor === 1 ? measurement.beatDivision : null,
    energy: measurement?.energy ?? null,
    isPlaylistEligible: isEligibleSong(song),
    isPrivate: true,
    isRated: false,
    recordingId: null,
    isrc: null,
    popularity: null,
    beatsPerBar: null,
    danceability: null,
    valence: null,
    acousticness: null,
    previewUrl: null,
    audioUrl: null,
    artUrl: null,
    firstBeatS: null,
    previewFirstBeatS: null,
  };
}

export function findReadySongs(
  songIds: string[],
  getSong: (songId: string) => DeviceSong | undefined,
): Song[] {
  return [...new Set(songIds)]
    .flatMap(songId => getSong(songId) ?? [])
    .filter(isReadySong)
    .map(convertToSong);
}
