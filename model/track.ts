import { z } from 'zod';
import { beatDivisionSchema } from './beats';
import { artistSchema, MAX_SONG_TEXT_LENGTH, songMediaSchema } from './song';

const scoreSchema = z.number().min(0).max(1);

/** The ranking terms that a track row shows. A term is null when it did not apply. */
export const trackScoresSchema = z.object({
  tempoFit: scoreSchema,
  seedSimilarity: scoreSchema.nullable(),
  energy: scoreSchema.nullable(),
  popularity: scoreSchema.nullable(),
});
export type TrackScores = z.infer<typeof trackScoresSchema>;

/**
 * Why a track is in its playlist.
 * - addedByUser, likedSong: `name` is null
 * - favouredArtist, likedArtist: the song credits the artist `name`
 * - similarArtist: its artist is similar to the liked or favoured artist `name`
 * - seedSong: it sounds like the song titled `name`
 */
const trackReasonSchema = z.object({
  type: z.enum([
    'addedByUser',
    'likedSong',
    'favouredArtist',
    'likedArtist',
    'similarArtist',
    'seedSong',
  ]),
  name: z.string().max(MAX_SONG_TEXT_LENGTH).nullable().default(null),
});
export type TrackReason = z.infer<typeof trackReasonSchema>;

export const trackSchema = songMediaSchema.extend({
  songId: z.uuid(),
  title: z.string().max(MAX_SONG_TEXT_LENGTH),
  artist: z.string().max(MAX_SONG_TEXT_LENGTH),
  /** As in the song. Empty in a track that was stored without them. */
  artistIds: z.array(artistSchema.shape.id).default([]),
  isrc: z.string().max(20).nullable().default(null),
  /** The song's own tempo. */
  bpm: z.number().positive(),
  /** `bpm`, or its half or double: the value that matched the target. */
  matchedBpm: z.number().positive(),
  /** As in the song, so that a like of the track can store it. */
  beatDivision: beatDivisionSchema.nullable().default(null),
  verified: z.boolean().default(false),
  isPrivate: z.boolean().default(false),
  /** False for a clean song, for which the user's file of an explicit edition never plays. */
  allowsExplicitFile: z.boolean().default(false),
  durationS: z.int().positive(),
  /** The elapsed time that the track occupies in a segmented playlist; null otherwise. */
  playDurationS: z.int().positive().nullable().default(null),
  position: z.int().nonnegative(),
  /** The index into the playlist's `segments`. */
  segmentRef: z.int().nonnegative().nullable().default(null),
  /** True when the user added or moved the track, so that no other edit replaces it. */
  isPinned: z.boolean().default(false),
  scores: trackScoresSchema.nullable().default(null),
  /** Null on a share link, because it reveals the owner's taste. An unknown type reads as null. */
  reason: trackReasonSchema.nullable().default(null).catch(null),
});
export type Track = z.infer<typeof trackSchema>;
