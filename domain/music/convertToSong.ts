import type { DeviceSong } from '../../model/deviceSong';
import type { Song } from '../../model/song';
import { findOctaveFactor } from '../tempo/findOctaveFactor';
import {
  hasVerifiedTempo,
  isEligibleSong,
  isReadySong,
  type ReadySong,
} from './deviceSongStatus';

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
