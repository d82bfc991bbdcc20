import { z } from 'zod';
import { MAX_TRACK_COUNT, playlistTitleSchema } from './playlist';
import { streamingServiceSchema } from './streamingService';
import { trackSchema } from './track';

/** Identifies a visitor who has connected a service without an Instep account. */
export const GUEST_TOKEN_HEADER = 'x-guest-token';

/** Apple Music accepts at most 25 ISRCs in one lookup. */
export const MAX_APPLE_PREVIEW_COUNT = 25;

export const connectionSchema = z.object({
  service: streamingServiceSchema,
  status: z.enum(['connected', 'not_connected', 'expired']),
});
export type Connection = z.infer<typeof connectionSchema>;

export const connectionsResponseSchema = z.object({
  /** One entry for each service that the server has credentials for. */
  connections: z.array(connectionSchema),
});

export const connectResponseSchema = z.object({
  /** Null for a signed-in user. */
  guestToken: z.string().nullable(),
});

export const exportTrackSchema = trackSchema.pick({
  songId: true,
  title: true,
  artist: true,
  isrc: true,
  durationS: true,
  isPrivate: true,
});
export type ExportTrack = z.infer<typeof exportTrackSchema>;

export const exportRequestSchema = z.object({
  /** Chosen by the client. A repeated id returns its job, and resumes it if it has failed. */
  jobId: z.uuid(),
  title: playlistTitleSchema,
  description: z.string().max(100).default(''),
  tracks: z.array(exportTrackSchema).min(1).max(MAX_TRACK_COUNT),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportFailureSchema = z.enum([
  'expired',
  'refused',
  'rate_limited',
  'quota_exceeded',
  'no_matches',
  'unavailable',
]);
export type ExportFailure = z.infer<typeof exportFailureSchema>;

export const exportJobSchema = z.object({
  id: z.uuid(),
  service: streamingServiceSchema,
  status: z.enum(['running', 'completed', 'failed', 'cancelled']),
  /** Why a failed job has stopped, or why a running job is waiting. */
  failure: exportFailureSchema.nullable(),
  /** The time until a waiting job continues. */
  retryAfterS: z.int().nullable(),
  trackCount: z.int(),
  /** The job searches for every track before it adds the first one. */
  searchedCount: z.int(),
  addedCount: z.int(),
  missingSongIds: z.array(z.uuid()),
  /** The playlist on the service, once it exists. */
  url: z.string().nullable(),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

/** Apple's terms allow one play per tap beside `songUrl`, and no storing or processing. */
export const applePreviewSchema = z.object({
  songId: z.uuid(),
  songUrl: z.string(),
  previewUrl: z.string().nullable(),
  artUrl: z.string().nullable(),
});
export type ApplePreview = z.infer<typeof applePreviewSchema>;

export const applePreviewsResponseSchema = z.object({
  previews: z.array(applePreviewSchema),
});
