import { z } from 'zod';
import { elevationPointSchema, MAX_RIDE_POINT_COUNT } from './ride';
import { MAX_SEGMENT_COUNT, segmentSchema } from './segment';
import { artistSchema } from './song';
import { swingTempoSchema } from './swing';
import { shapeSchema, targetBpmSchema } from './tempo';
import { trackSchema } from './track';
import { MAX_FAVOURED_ARTIST_COUNT, tuningSchema } from './tuning';

export const MAX_TITLE_LENGTH = 120;
export const MAX_TRACK_COUNT = 1000;
export const MAX_PLAYLIST_COUNT = 1000;
export const MAX_REMOVED_SONG_COUNT = 1000;
/** Per favoured artist. */
export const MAX_NEAR_MISS_COUNT = 3;

export const modeSchema = z.enum(['tempo', 'run', 'golf', 'ride']);
export type Mode = z.infer<typeof modeSchema>;

export const playlistTitleSchema = z
  .string()
  .trim()
  .min(1, 'Give the playlist a name.')
  .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`);

/** What a playlist is built for. The fields that `mode` does not use are null. */
export const playlistTargetSchema = z.object({
  mode: modeSchema,
  targetBpm: targetBpmSchema.nullable().default(null),
  shape: shapeSchema.nullable().default(null),
  /** The requested length of a tempo or golf playlist. */
  durationS: z.int().positive().nullable().default(null),
  goalTimeS: z.int().positive().nullable().default(null),
  swing: swingTempoSchema.nullable().default(null),
  /** The sections of a ride, or the phases of an interval run. */
  segments: z
    .array(segmentSchema)
    .max(MAX_SEGMENT_COUNT)
    .nullable()
    .default(null),
  elevation: z
    .array(elevationPointSchema)
    .max(MAX_RIDE_POINT_COUNT)
    .nullable()
    .default(null),
});
export type PlaylistTarget = z.infer<typeof playlistTargetSchema>;

/** The part of a playlist that anyone with its share link can read. */
export const publicPlaylistSchema = playlistTargetSchema.extend({
  title: playlistTitleSchema,
  tracks: z.array(trackSchema).max(MAX_TRACK_COUNT),
  totalS: z.int().nonnegative(),
});
export type PublicPlaylist = z.infer<typeof publicPlaylistSchema>;

export const playlistSchema = publicPlaylistSchema.extend({
  id: z.uuid(),
  tuning: tuningSchema,
  /** The widest tolerance that generation needed. */
  appliedToleranceBpm: z.int().nullable().default(null),
  /** The time for which the last generation found no songs. */
  shortfallS: z.int().nonnegative().default(0),
  /** The number of songs that only the artist spacing rule kept out of that time. Only release 0.1.0 shows it. */
  blockedSongCount: z.int().nonnegative().default(0),
  /** The favoured artists for which the last generation found no song within the tolerance. */
  missingArtists: z
    .array(
      artistSchema.extend({
        nearMissSongIds: z.array(z.uuid()).max(MAX_NEAR_MISS_COUNT),
      }),
    )
    .max(MAX_FAVOURED_ARTIST_COUNT)
    .default([]),
  /** The songs that the user removed or swapped out, oldest first. Generation does not add them again. */
  removedSongIds: z.array(z.uuid()).max(MAX_REMOVED_SONG_COUNT).default([]),
  updatedAt: z.iso.datetime({ offset: true }),
  /** On a conflict copy, the id of the version that won. The server sets it; a client can only clear it. */
  conflictOfId: z.uuid().nullable().default(null),
  // The server sets the remaining fields and ignores the values that a client sends.
  ownerId: z.string().nullable().default(null),
  shareId: z.string().nullable().default(null),
  /** 0 until the server has stored the playlist. */
  revision: z.int().nonnegative().default(0),
});
export type Playlist = z.infer<typeof playlistSchema>;

/** `local`: the server has no version yet. `pending`: it has an earlier one. */
export type SyncState = 'local' | 'synced' | 'pending' | 'conflict';

/** A playlist on the Shelf. */
export interface SavedPlaylist extends Playlist {
  syncState: SyncState;
  /** The server's reason for rejecting the pending edit. */
  rejectionMessage: string | null;
}
