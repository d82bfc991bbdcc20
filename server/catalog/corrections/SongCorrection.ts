import { z } from 'zod';
import { sanitizeSongText } from '../../../domain/song/sanitizeSongText';
import { GENRE_IDS } from '../../../model/genre';
import {
  MAX_SONG_TEXT_LENGTH,
  MAX_SONG_YEAR,
  MIN_SONG_YEAR,
} from '../../../model/song';
import { MAX_SONG_BPM, MIN_SONG_BPM } from '../import/findSkipReason';

const nameSchema = z
  .string()
  .transform(sanitizeSongText)
  .pipe(z.string().min(1).max(MAX_SONG_TEXT_LENGTH));

/** Parses the options of `catalog correct`. */
export const songCorrectionSchema = z
  .object({
    title: nameSchema,
    artist: nameSchema,
    bpm: z.coerce.number().min(MIN_SONG_BPM).max(MAX_SONG_BPM),
    durationS: z.coerce.number().int().min(1).max(86_400),
    year: z.coerce.number().int().min(MIN_SONG_YEAR).max(MAX_SONG_YEAR),
    beatsPerBar: z.coerce.number().int().min(2).max(12),
    genres: z
      .string()
      .transform(list => [...new Set(list.match(/[^,\s]+/g))])
      .pipe(z.array(z.enum(GENRE_IDS))),
    explicit: z.stringbool(),
    excluded: z.stringbool(),
  })
  .partial()
  .refine(
    correction => Object.keys(correction).length > 0,
    'Pass at least one field to correct, such as --bpm 170.',
  );
export type SongCorrection = z.infer<typeof songCorrectionSchema>;
