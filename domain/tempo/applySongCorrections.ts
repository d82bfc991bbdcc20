import type { PublicPlaylist } from '../../model/playlist';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { getTrackTargetBpm } from '../playlist/TempoTarget';
import { getTotalS } from '../playlist/trackLayout';
import { findNearestOctave } from './findOctaveFactor';

/** Gives each private track the names and tempo that its song in `songs` has now. */
export function applySongCorrections<Playlist extends PublicPlaylist>(
  playlist: Playlist,
  songs: ReadonlyMap<string, Song>,
): Playlist {
  const tracks = playlist.tracks.map((track, index): Track => {
    const song = songs.get(track.songId);
    if (!song?.isPrivate) {
      return track;
    }
    const startS = getTotalS(playlist.tracks.slice(0, index));
    const targetBpm = getTrackTargetBpm(playlist, track, startS);
    return {
      ...track,
      title: song.title,
      artist: song.artist,
      artistIds: song.artistIds,
      bpm: song.bpm,
      matchedBpm:
        song.bpm === track.bpm
          ? track.matchedBpm
          : findNearestOctave(song.bpm, targetBpm),
      beatDivision: song.beatDivision,
      verified: song.verified,
      firstBeatS: song.firstBeatS,
      previewFirstBeatS: song.previewFirstBeatS,
    };
  });
  return { ...playlist, tracks };
}
