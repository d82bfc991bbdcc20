import { z } from 'zod';
import { MAX_SONG_TEXT_LENGTH, songSchema } from './song';

export const UPLOAD_QUOTA_BYTES = 1024 * 1024 * 1024;
export const MAX_UPLOAD_COUNT = 200;
export const UPLOAD_QUOTA_MESSAGE =
  'Your uploads are full: the limit is 200 songs or 1 GB. Delete one to make room.';

const MIN_UPLOAD_BPM = 30;
const MAX_UPLOAD_BPM = 300;
const UPLOAD_BPM_MESSAGE = `Enter a tempo from ${MIN_UPLOAD_BPM} to ${MAX_UPLOAD_BPM} BPM.`;

export const uploadBpmSchema = z
  .number(UPLOAD_BPM_MESSAGE)
  .min(MIN_UPLOAD_BPM, UPLOAD_BPM_MESSAGE)
  .max(MAX_UPLOAD_BPM, UPLOAD_BPM_MESSAGE);

/** A track that a user keeps as a private song. Its id is `song.id`. */
export const uploadSchema = z.object({
  song: songSchema,
  /** The tempo before any correction. Null for audio without a steady beat. */
  measuredBpm: z.number().positive().nullable(),
  sizeBytes: z.int().nonnegative(),
  createdAt: z.iso.datetime(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const uploadListSchema = z.object({
  /** Newest first. */
  uploads: z.array(uploadSchema),
  usedBytes: z.int().nonnegative(),
  quotaBytes: z.int().positive(),
  maxUploadCount: z.int().positive(),
});
export type UploadList = z.infer<typeof uploadListSchema>;

export const createUploadQuerySchema = z.object({
  /** Replaces the measured tempo, and admits a track that has no steady beat. */
  bpm: z.coerce.number().pipe(uploadBpmSchema).optional(),
});

export const uploadParamsSchema = z.object({ songId: z.uuid() });

const songTextSchema = z
  .string()
  .trim()
  .max(MAX_SONG_TEXT_LENGTH, `Use at most ${MAX_SONG_TEXT_LENGTH} characters.`);

/** An omitted field keeps its value. */
export const uploadCorrectionSchema = z
  .object({
    title: songTextSchema.min(1, 'Give the song a title.'),
    artist: songTextSchema,
    bpm: uploadBpmSchema,
  })
  .partial();
export type UploadCorrection = z.infer<typeof uploadCorrectionSchema>;
