import { z } from 'zod';
import { publicPlaylistSchema } from './playlist';

export const NOT_AVAILABLE_MESSAGE = 'Not available';
export const PRIVATE_TRACK_TITLE = 'Private track';

export const shareParamsSchema = z.object({ shareId: z.string() });

export const shareLinkSchema = z.object({
  shareId: z.string(),
  url: z.string(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const sharedPlaylistResponseSchema = z.object({
  playlist: publicPlaylistSchema,
});

export function getShareUrl(origin: string, shareId: string): string {
  return `${origin}/s/${encodeURIComponent(shareId)}`;
}
