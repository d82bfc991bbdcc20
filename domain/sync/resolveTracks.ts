/** A track's media comes from the catalogue at the time of reading, never from a client. */
import {
  publicPlaylistSchema,
  type Playlist,
  type PublicPlaylist,
} from '../../model/playlist';
import { PRIVATE_TRACK_TITLE } from '../../model/share';
import type { Song, SongMedia } from '../../model/song';
import type { Track } from '../../model/track';
import { isDeviceSongId } from '../song/songOrigin';
import { applySongCorrections } from '../tempo/applySongCorrections';

export type SongsById = ReadonlyMap<string, Song>;

export const NO_MEDIA: SongMedia = {
  previewUrl: null,
  audioUrl: null,
  artUrl: null,
  firstBeatS: null,
  previewFirstBeatS: null,
};

/** `songs` holds the songs that the playlist's owner may play. */
export function resolveOwnPlaylist(
  playlist: Playlist,
  songs: SongsById,
): Playlist {
  const tracks = playlist.tracks.map(track => resolveTrack(track, songs));
  return applySongCorrections({ ...playlist, tracks }, songs);
}

/**
 * Redacts each track that is in `uploadIds`, that its owner's client marked as private, or that is a
 * file on a device, whose title can be its name. Removes every `reason`, which reveals the owner's taste.
 */
export function createPublicPlaylist(
  playlist: Playlist,
  songs: SongsById,
  uploadIds: ReadonlySet<string>,
): PublicPlaylist {
  return publicPlaylistSchema.parse({
    ...playlist,
    // A cue note can be a coach's private remark.
    segments: playlist.segments?.map(segment => ({
      ...segment,
      cueNote: undefined,
    })),
    tracks: playlist.tracks.map((track, index) =>
      track.isPrivate ||
      uploadIds.has(track.songId) ||
      isDeviceSongId(track.songId)
        ? redactTrack(track, index)
        : { ...resolveTrack(track, songs), reason: null },
    ),
  });
}

/** A track whose song is not in `songs` stays as it is stored, without media. */
function resolveTrack(track: Track, songs: SongsById): Track {
  const song = songs.get(track.songId);
  if (!song) {
    return track;
  }
  const {
    isPrivate,
    previewUrl,
    audioUrl,
    artUrl,
    firstBeatS,
    previewFirstBeatS,
  } = song;
  return {
    ...track,
    isPrivate,
    previewUrl,
    audioUrl,
    artUrl,
    firstBeatS,
    previewFirstBeatS,
  };
}

/** Keeps only what the tempo chart needs. */
function redactTrack(
  {
    bpm,
    matchedBpm,
    verified,
    durationS,
    playDurationS,
    position,
    segmentRef,
  }: Track,
  index: number,
): Track {
  return {
    ...NO_MEDIA,
    songId: `ffffffff-ffff-4fff-bfff-${String(index).padStart(12, '0')}`,
    title: PRIVATE_TRACK_TITLE,
    artist: 'Not shared',
    artistIds: [],
    isrc: null,
    beatDivision: null,
    isPrivate: true,
    allowsExplicitFile: false,
    isPinned: false,
    scores: null,
    reason: null,
    bpm,
    matchedBpm,
    verified,
    durationS,
    playDurationS,
    position,
    segmentRef,
  };
}
