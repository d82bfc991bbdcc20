/** What a user has said about songs and artists. docs/taste.md describes how it is stored and used. */
import { z } from 'zod';
import { beatDivisionSchema } from './beats';
import { artistSchema, MAX_SONG_TEXT_LENGTH } from './song';

export const RECENT_PLAYLIST_COUNT = 5;
export const MAX_RECENT_SONGS_PER_PLAYLIST = 100;

/** `neutral` cancels a like that comes from a library import. */
const verdictSchema = z.enum(['liked', 'blocked', 'neutral']);
export type Verdict = z.infer<typeof verdictSchema>;

const ratingSchema = z.object({
  verdict: verdictSchema,
  ratedAt: z.iso.datetime(),
});
export type Rating = z.infer<typeof ratingSchema>;

/** The fields that a list of songs needs without a connection. */
export const listedSongSchema = z.object({
  id: z.uuid(),
  title: z.string().max(MAX_SONG_TEXT_LENGTH),
  artist: z.string().max(MAX_SONG_TEXT_LENGTH),
  bpm: z.number().positive(),
  beatDivision: beatDivisionSchema.nullable().default(null),
  durationS: z.int().nullable(),
  verified: z.boolean(),
});
export type ListedSong = z.infer<typeof listedSongSchema>;

/** Keyed by song id. Each rating is a field of the record, so concurrent edits merge. Null is a removed rating. */
export const songRatingsSchema = z.record(
  z.uuid(),
  listedSongSchema.omit({ id: true }).extend(ratingSchema.shape).nullable(),
);
export type SongRatings = z.infer<typeof songRatingsSchema>;

/** Keyed by artist id, like `songRatingsSchema`. */
export const artistRatingsSchema = z.record(
  artistSchema.shape.id,
  artistSchema.omit({ id: true }).extend(ratingSchema.shape).nullable(),
);
export type ArtistRatings = z.infer<typeof artistRatingsSchema>;

export const playlistHistorySchema = z.object({
  /** Newest first. */
  recentPlaylists: z
    .array(
      z.object({
        id: z.uuid(),
        songIds: z.array(z.uuid()).max(MAX_RECENT_SONGS_PER_PLAYLIST),
      }),
    )
    .max(RECENT_PLAYLIST_COUNT),
});
export type PlaylistHistory = z.infer<typeof playlistHistorySchema>;
