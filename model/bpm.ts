import { z } from 'zod';
import { beatDivisionSchema, beatsSchema } from './beats';
import { songSchema } from './song';

export const MAX_AUDIO_FILE_BYTES = 50 * 1024 * 1024;
/** A compressed file can hold hours of audio, so its size does not bound the work of decoding it. */
export const MAX_AUDIO_DURATION_S = 15 * 60;
/** Nor does its duration, which allows any sample rate and channel count. This is stereo at 96 kHz. */
export const MAX_AUDIO_SAMPLE_COUNT = MAX_AUDIO_DURATION_S * 2 * 96_000;

/** The recording that `POST /bpm/identify` is calibrated for, sent as mono 16-bit WAV. */
export const CLIP_DURATION_S = 10;
export const CLIP_SAMPLE_RATE_HZ = 16_000;

/** For file pickers. The server detects the format from the content. */
export const AUDIO_FILE_EXTENSIONS = [
  'mp3',
  'm4a',
  'aac',
  'flac',
  'ogg',
  'oga',
  'opus',
  'webm',
  'weba',
  'mka',
  'wav',
  'rf64',
  'aif',
  'aiff',
  'aifc',
];

export const AUDIO_TOO_LARGE_MESSAGE =
  'That file is over 50 MB. Choose a smaller one.';
export const AUDIO_TOO_LONG_MESSAGE =
  'That song is over 15 minutes long. Choose a shorter one.';
export const TOO_MANY_SAMPLES_MESSAGE =
  'That file has too many channels or too high a sample rate for its length. Convert it to MP3.';
export const UNSUPPORTED_AUDIO_MESSAGE =
  "That isn't audio that Instep can read. Choose an MP3, M4A, FLAC, Ogg, Opus, WebM, WAV or AIFF file.";
export const DAMAGED_AUDIO_MESSAGE =
  'That audio file is damaged or incomplete. Try another copy.';
export const NO_STEADY_BEAT_MESSAGE = 'No steady beat found';

export const tempoAnalysisSchema = beatsSchema.extend({
  /** Half or double `bpm`, whichever is more likely. */
  alternateBpm: z.number().positive(),
  /** Whether `alternateBpm` is likely enough that the user should hear both. */
  isOctaveUncertain: z.boolean(),
  confidence: z.number().min(0).max(1),
  verified: z.boolean(),
  /** The fraction of the recording whose local tempo is within 4 % of `bpm`. */
  steadiness: z.number().min(0).max(1),
  beatDivision: beatDivisionSchema,
  /** The offset of the first beat, less than one beat period. */
  firstBeatS: z.number().nonnegative(),
  durationS: z.number().positive(),
});
export type TempoAnalysis = z.infer<typeof tempoAnalysisSchema>;

export const identificationSchema = z.object({
  song: songSchema.nullable(),
  /** The song's tempo, or the clip's when `song` is null. Null when the clip has no steady beat. */
  bpm: z.number().positive().nullable(),
  /** Half or double the clip's tempo, when the song is unknown and the octave is in doubt. */
  alternateBpm: z.number().positive().optional(),
});
export type Identification = z.infer<typeof identificationSchema>;
