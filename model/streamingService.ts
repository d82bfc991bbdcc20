import { z } from 'zod';

export const streamingServiceSchema = z.enum([
  'spotify',
  'appleMusic',
  'youtubeMusic',
]);
export type StreamingService = z.infer<typeof streamingServiceSchema>;

export const STREAMING_SERVICE_NAMES: Record<StreamingService, string> = {
  spotify: 'Spotify',
  appleMusic: 'Apple Music',
  youtubeMusic: 'YouTube Music',
};
