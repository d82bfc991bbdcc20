import { z } from 'zod';
import { beatDivisionSchema } from './beats';

export const MAX_SONG_TEXT_LENGTH = 500;
export const MIN_SONG_YEAR = 1900;
export const MAX_SONG_YEAR = 2099;

export const artistSchema = z.object({
  /** The normalized name, so that two spellings of one artist share an id. */
  id: z.string().min(1).max(MAX_SONG_TEXT_LENGTH),
  name: z.string().max(MAX_SONG_TEXT_LENGTH),
});
export type Artist = z.infer<typeof artistSchema>;

/** A path relative to the server's address, or an absolute https URL. */
const mediaUrlSchema = z.string().max(2000).nullable().default(null);

/** The fields that the server resolves from a song's id. */
export const songMediaSchema = z.object({
  previewUrl: mediaUrlSchema,
  /** The full-length recording. */
  audioUrl: mediaUrlSchema,
  artUrl: mediaUrlSchema,
  /** The offset of the first beat in the full-length recording. */
  firstBeatS: z.number().nullable().default(null),
  /** The offset of the first beat in the preview. */
  previewFirstBeatS: z.number().nullable().default(null),
});
export type SongMedia = z.infer<typeof songMediaSchema>;

/** An audio feature from 0 to 1, or null when the source has none. */
const featureSchema = z.number().min(0).max(1).nullable();

export const songSchema = songMediaSchema.extend({
  id: z.uuid(),
  recordingId: z.string().nullable(),
  isrc: z.string().nullable(),
  title: z.string(),
  /** The credit to display, featured artists included. */
  artist: z.string(),
  /** Every credited artist; the first is the main one. */
  artistIds: z.array(z.string()),
  /** Equal for all versions of one song: studio, live, remix and acoustic. */
  workKey: z.string(),
  genres: z.array(z.string()),
  bpm: z.number().positive(),
  verified: z.boolean(),
  popularity: z.number().min(0).max(100).nullable(),
  durationS: z.int().nullable(),
  /** The earliest known year of release. */
  year: z.int().nullable(),
  /** The metre: 4 for common time, and 3 for triple metre. */
  beatsPerBar: z.int().nullable(),
  /** Null unless it was measured from audio at this `bpm`. */
  beatDivision: beatDivisionSchema.nullable(),
  /** True when a source or the title says so. */
  explicit: z.boolean(),
  /** False when no source rates the song, so that `explicit: false` does not mean clean. */
  isRated: z.boolean(),
  energy: featureSchema,
  danceability: featureSchema,
  valence: featureSchema,
  acousticness: featureSchema,
  /** False for songs that are searchable but never used in a playlist. */
  isPlaylistEligible: z.boolean(),
  /** True for the user's own music: an upload, or a file on a device. See `getSongOrigin`. */
  isPrivate: z.boolean(),
});
export type Song = z.infer<typeof songSchema>;
