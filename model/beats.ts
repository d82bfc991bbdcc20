import { z } from 'zod';

/** The number of equal parts that a beat has: 3 in swing, shuffle and compound metre. */
export const beatDivisionSchema = z.literal([2, 3]);

/** The measured beats of one recording. */
export const beatsSchema = z.object({
  /** The mean tempo of `beatTimesS`, unrounded. */
  bpm: z.number().positive(),
  /** Every beat, ascending, from the start of the recording. */
  beatTimesS: z.array(z.number().nonnegative()),
});
export type Beats = z.infer<typeof beatsSchema>;

/** Several kilobytes, so a song and a track do not contain them. Null where none were measured. */
export const songBeatsSchema = z.object({
  fullBeats: beatsSchema.nullable(),
  previewBeats: beatsSchema.nullable(),
});
export type SongBeats = z.infer<typeof songBeatsSchema>;

export const NO_SONG_BEATS: SongBeats = { fullBeats: null, previewBeats: null };
