import type { DeviceSong } from '../../model/deviceSong';
import type { Playlist } from '../../model/playlist';
import { trackSchema, type Track } from '../../model/track';
import type { Tuning } from '../../model/tuning';
import { convertToSong } from '../music/convertToSong';
import { isEligibleSong } from '../music/deviceSongStatus';
import { isCleanSong } from '../song/explicitContent';
import { createBlockPredicate } from '../taste/createBlockPredicate';
import type { UserTaste } from '../taste/UserTaste';
import { findOctaveFactor } from '../tempo/findOctaveFactor';

export interface UserMusic {
  savedPlaylists: Playlist[];
  deviceSongs: DeviceSong[];
  taste: UserTaste;
  /** The tuning of the playlist that is playing. */
  tuning: Tuning;
}

/** Returns the songs of the saved playlists, and those on the device near `tempoBpm`, that the user allows. */
export function listOtherTracks(
  { savedPlaylists, deviceSongs, taste, tuning }: UserMusic,
  tempoBpm: number,
): Track[] {
  // A track has no explicit flag, so only its playlist's tuning shows that it is clean.
  const savedTracks = savedPlaylists
    .filter(playlist => playlist.tuning.hideExplicit || !tuning.hideExplicit)
    .filter(
      playlist => playlist.tuning.deviceSongsOnly || !tuning.deviceSongsOnly,
    )
    .flatMap(playlist => playlist.tracks);
  const deviceTracks = deviceSongs.flatMap(
    song => createDeviceTrack(song, tempoBpm, tuning) ?? [],
  );
  const isBlocked = createBlockPredicate(taste);
  return [...savedTracks, ...deviceTracks].filter(track => !isBlocked(track));
}

/** Returns null when the song does not match `tempoBpm` under `tuning`. */
function createDeviceTrack(
  deviceSong: DeviceSong,
  tempoBpm: number,
  tuning: Tuning,
): Track | null {
  if (!isEligibleSong(deviceSong)) {
    return null;
  }
  const song = convertToSong(deviceSong);
  const factor = findOctaveFactor(song.bpm, tempoBpm);
  const canDouble = tuning.allowHalfAndDouble && song.beatDivision !== 3;
  const isMatch = factor === 1 || (factor === 2 && canDouble);
  if (!isMatch || (tuning.hideExplicit && !isCleanSong(song))) {
    return null;
  }
  return trackSchema.parse({
    ...song,
    songId: song.id,
    matchedBpm: song.bpm * factor,
    position: 0,
  });
}
