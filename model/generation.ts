import { z } from 'zod';
import {
  MAX_REMOVED_SONG_COUNT,
  MAX_TRACK_COUNT,
  playlistTargetSchema,
} from './playlist';
import type { Segment } from './segment';
import { artistSchema, songSchema } from './song';
import { trackSchema } from './track';
import { tuningSchema } from './tuning';

/** The length of a tempo or golf playlist. */
export const MIN_DURATION_S = 10 * 60;
export const MAX_DURATION_S = 180 * 60;
export const DEFAULT_DURATION_S = 30 * 60;

/** The longest run or ride. */
export const MAX_ACTIVITY_DURATION_S = 24 * 3600;
export const MAX_FITTING_SONG_COUNT = 1000;

const MAX_LIKED_ARTIST_COUNT = 10_000;
const MAX_LIKED_SONG_COUNT = 25_000;
export const MAX_BLOCKED_ARTIST_COUNT = 2000;
export const MAX_BLOCKED_SONG_COUNT = 5000;
export const MAX_RECENT_SONG_COUNT = 500;

const MAX_LOCALE_LENGTH = 100;
const MAX_SWING_DURATION_S = 10;
const DURATION_MESSAGE = 'Choose a length from 10 to 180 minutes.';
const ACTIVITY_DURATION_MESSAGE = 'A playlist can cover up to 24 hours.';

const targetFieldsSchema = playlistTargetSchema
  .pick({ mode: true, targetBpm: true, shape: true, segments: true })
  .extend({
    durationS: z
      .int()
      .min(MIN_DURATION_S, DURATION_MESSAGE)
      .max(MAX_DURATION_S, DURATION_MESSAGE)
      .nullable()
      .default(null),
    goalTimeS: z
      .int()
      .positive()
      .max(MAX_ACTIVITY_DURATION_S, ACTIVITY_DURATION_MESSAGE)
      .nullable()
      .default(null),
    /** Backswing plus downswing. */
    swingDurationS: z
      .number()
      .positive()
      .max(MAX_SWING_DURATION_S)
      .nullable()
      .default(null),
  });
export type GenerationTarget = z.infer<typeof targetFieldsSchema>;

/**
 * The fields that each mode requires:
 * - tempo: `durationS`, with `targetBpm` or `shape`
 * - run: `targetBpm` and `goalTimeS`, or `segments` for intervals
 * - golf: `targetBpm`, `swingDurationS` and `durationS`
 * - ride: `segments`
 */
const generationTargetSchema = targetFieldsSchema.superRefine(
  (target, context) => {
    const message = findTargetError(target);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  },
);

const artistIdsSchema = z.array(artistSchema.shape.id);
const songIdsSchema = z.array(z.uuid());

/** What generation knows about the listener. Unlike the tuning, it is not stored in a playlist. */
const generationTasteSchema = z.object({
  /** The most liked first, because only the first ones bring in similar artists. */
  likedArtistIds: artistIdsSchema.max(MAX_LIKED_ARTIST_COUNT).default([]),
  /** The newest first, for the same reason. */
  likedSongIds: songIdsSchema.max(MAX_LIKED_SONG_COUNT).default([]),
  /** No song that credits one of these is added. */
  blockedArtistIds: artistIdsSchema.max(MAX_BLOCKED_ARTIST_COUNT).default([]),
  /** No version of these is added. */
  blockedSongIds: songIdsSchema.max(MAX_BLOCKED_SONG_COUNT).default([]),
  /** The same songs by name, because the catalogue does not know the id of a file on a device. */
  blockedWorkKeys: z.array(z.string()).max(MAX_BLOCKED_SONG_COUNT).default([]),
  /** A version of these is added only when no other song fits. */
  recentSongIds: songIdsSchema.max(MAX_RECENT_SONG_COUNT).default([]),
});
export type GenerationTaste = z.infer<typeof generationTasteSchema>;

export const NO_TASTE: GenerationTaste = generationTasteSchema.parse({});

export const generateRequestSchema = generationTargetSchema.safeExtend({
  tuning: tuningSchema.prefault({}),
  taste: generationTasteSchema.optional(),
  /** A BCP 47 tag such as "en-GB". It chooses the styles when neither tuning nor taste does. */
  locale: z.string().max(MAX_LOCALE_LENGTH).optional(),
  /** The same value gives the same playlist from the same catalogue. */
  randomSeed: z.int(),
});
export type GenerateRequest = z.infer<typeof generateRequestSchema>;

/** A song that passes every filter, but lies outside the tolerance or ranked too low. */
const nearMissSchema = z.object({
  song: songSchema,
  matchedBpm: z.number().positive(),
  /** The distance of `matchedBpm` from the nearest tempo of the target. */
  distanceBpm: z.number().nonnegative(),
});
export type NearMiss = z.infer<typeof nearMissSchema>;

/** A favoured artist that has no track. */
const missingArtistSchema = artistSchema.extend({
  /** Up to three songs within the widest tolerance, the nearest first. */
  nearMisses: z.array(nearMissSchema),
});
export type MissingArtist = z.infer<typeof missingArtistSchema>;

export const generateResponseSchema = z.object({
  tracks: z.array(trackSchema),
  totalS: z.int().nonnegative(),
  /** The widest tolerance that a new track needed; at least `tuning.toleranceBpm`. */
  appliedToleranceBpm: z.int(),
  /** The required time that the tracks do not cover. */
  shortfallS: z.int().nonnegative(),
  /** The number of songs that only the artist spacing rule kept out of a short playlist. Release 0.1.0 requires it. */
  blockedSongCount: z.int().nonnegative(),
  /** Empty in the response to a revision. */
  missingArtists: z.array(missingArtistSchema).default([]),
});
export type GenerateResponse = z.infer<typeof generateResponseSchema>;

const positionSchema = trackSchema.shape.position;

export const playlistChangeSchema = z.discriminatedUnion('type', [
  /** Adds songs in the gaps of a shape, to each unfilled segment or at the end, until nothing is short. */
  z.object({ type: z.literal('fill') }),
  /** Replaces the track at `position`. */
  z.object({ type: z.literal('swap'), position: positionSchema }),
  /** Replaces the tracks of `songIds` in place, and removes those that have no replacement. */
  z.object({
    type: z.literal('replace'),
    songIds: songIdsSchema.max(MAX_TRACK_COUNT),
  }),
  /**
   * Inserts songs that sound like the track at `position` after it. Shapes and segments have a
   * fixed length, so there the new songs replace the tracks that follow.
   */
  z.object({ type: z.literal('moreLikeThis'), position: positionSchema }),
]);
export type PlaylistChange = z.infer<typeof playlistChangeSchema>;

export const reviseRequestSchema = generateRequestSchema
  .safeExtend({
    tracks: z.array(trackSchema).max(MAX_TRACK_COUNT),
    change: playlistChangeSchema,
    /** The playlist's value: how far from the target the tracks that stay may be. */
    appliedToleranceBpm: z.int().nullable().default(null),
    /** Songs not to add in any version, such as those that the user removed. */
    excludedSongIds: z.array(z.uuid()).max(MAX_REMOVED_SONG_COUNT).default([]),
  })
  .refine(
    ({ change, tracks }) =>
      !('position' in change) || change.position < tracks.length,
    'That song is no longer in the playlist.',
  );
export type ReviseRequest = z.infer<typeof reviseRequestSchema>;

export const songCountRequestSchema = z.object({
  tuning: tuningSchema.prefault({}),
  taste: generationTasteSchema.optional(),
  /** Null counts the songs of every tempo. */
  target: generationTargetSchema.nullable().default(null),
});
export type SongCountRequest = z.infer<typeof songCountRequestSchema>;

export const songCountResponseSchema = z.object({
  songCount: z.int().min(0).max(MAX_FITTING_SONG_COUNT),
  /** True when more than `songCount` songs fit. */
  isCapped: z.boolean(),
  /** The number of fitting songs of each favoured artist, in the order of `tuning.artists`. */
  artists: z
    .array(z.object({ id: z.string(), songCount: z.int().nonnegative() }))
    .default([]),
});
export type SongCountResponse = z.infer<typeof songCountResponseSchema>;

function findTargetError(target: GenerationTarget): string | null {
  const { targetBpm, durationS, goalTimeS, swingDurationS, segments } = target;
  switch (target.mode) {
    case 'tempo':
      return findTempoError(target);
    case 'run':
      if (segments) {
        return findSegmentError(segments);
      }
      return targetBpm && goalTimeS ? null : 'Enter a tempo and a goal time.';
    case 'golf':
      return targetBpm && swingDurationS && durationS
        ? null
        : 'Choose a swing tempo and a length.';
    case 'ride':
      return segments ? findSegmentError(segments) : 'Import a ride first.';
  }
}

function findTempoError(target: GenerationTarget): string | null {
  const { targetBpm, shape, durationS } = target;
  if (!durationS || !(targetBpm || shape)) {
    return 'Choose a tempo and a length.';
  }
  if (shape?.curve === 'rise' && shape.endBpm < shape.startBpm) {
    return 'A Rise has to end faster than it starts.';
  }
  if (shape?.curve === 'fade' && shape.endBpm > shape.startBpm) {
    return 'A Fade has to end slower than it starts.';
  }
  return null;
}

function findSegmentError(segments: Segment[]): string | null {
  const isContiguous = segments.every(
    ({ startS, endS }, index) =>
      startS === (segments[index - 1]?.endS ?? 0) && endS > startS,
  );
  if (segments.length === 0 || !isContiguous) {
    return 'Sections have to follow each other from the start, without gaps.';
  }
  return segments[segments.length - 1].endS > MAX_ACTIVITY_DURATION_S
    ? ACTIVITY_DURATION_MESSAGE
    : null;
}
