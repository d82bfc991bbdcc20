import { z } from 'zod';
import { MAX_SONG_TEXT_LENGTH, songMediaSchema } from './song';

const scoreSchema = z.number().min(0).max(1);

/** The ranking terms that a track row shows. A term is null when it did not apply. */
export const trackScoresSchema = z.object({
  tempoFit: scoreSchema,
  seedSimilarity: scoreSchema.nullable(),
  energy: scoreSchema.nullable(),
  popularity: scoreSchema.nullable(),
});
export type TrackScores = z.infer<typeof trackScoresSchema>;

export const trackSchema = songMediaSchema.extend({
  songId: z.uuid(),
  title: z.string().max(MAX_SONG_TEXT_LENGTH),
  artist: z.string().max(MAX_SONG_TEXT_LENGTH),
  isrc: z.string().max(20).nullable().default(null),
  /** The song's own tempo. */
  bpm: z.number().positive(),
  /** `bpm`, or its half or double: the value that matched the target. */
  matchedBpm: z.number().positive(),
  verified: z.boolean().default(false),
  isPrivate: z.boolean().default(false),
  durationS: z.int().positive(),
  /** The elapsed time that the track occupies in a segmented playlist; null otherwise. */
  playDurationS: z.int().positive().nullable().default(null),
  position: z.int().nonnegative(),
  /** The index into the playlist's `segments`. */
  segmentRef: z.int().nonnegative().nullable().default(null),
  scores: trackScoresSchema.nullable().default(null),
});
export type Track = z.infer<typeof trackSchema>;
