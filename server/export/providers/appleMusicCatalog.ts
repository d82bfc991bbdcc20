import { z } from 'zod';
import type { RemoteSong } from '../../../domain/export/selectMatch';
import type { JsonClient } from './createJsonClient';
import type { PreviewCatalog, PreviewMedia } from './ExportProvider';

const SEARCH_LIMIT = 25;
const CACHE_LIFETIME_S = 7 * 24 * 3600;
const ARTWORK_SIZE_PX = '200';

const songSchema = z.object({
  id: z.string(),
  attributes: z.object({
    name: z.string(),
    artistName: z.string(),
    albumName: z.string().optional(),
    // An unreleased song has no duration, and so never matches.
    durationInMillis: z.number().default(0),
    contentRating: z.string().optional(),
    isrc: z.string().optional(),
    url: z.string(),
    previews: z.array(z.object({ url: z.string().optional() })).default([]),
    artwork: z.object({ url: z.string() }).optional(),
  }),
});
type AppleSong = z.infer<typeof songSchema>;

const songsSchema = z.object({ data: z.array(songSchema) });
const searchSchema = z.object({
  results: z.object({ songs: songsSchema.optional() }),
});

export function createAppleMusicCatalog(
  requestJson: JsonClient,
  storefront: string,
): PreviewCatalog {
  const songsPath = `/catalog/${storefront}/songs`;
  return {
    cacheScope: `appleMusic ${storefront}`,
    cacheLifetimeS: CACHE_LIFETIME_S,

    async findByIsrcs(isrcs) {
      const { data } = await requestJson(songsSchema, songsPath, {
        query: { 'filter[isrc]': isrcs.join(',') },
      });
      return new Map(
        isrcs.map(isrc => [
          isrc,
          data
            .filter(song => song.attributes.isrc === isrc)
            .map(convertToRemoteSong),
        ]),
      );
    },

    async searchSongs({ title, artist }) {
      const { results } = await requestJson(
        searchSchema,
        `/catalog/${storefront}/search`,
        {
          query: {
            types: 'songs',
            limit: SEARCH_LIMIT,
            term: `${artist} ${title}`,
          },
        },
      );
      return results.songs?.data.map(convertToRemoteSong) ?? [];
    },

    async getMedia(songIds) {
      const { data } = await requestJson(songsSchema, songsPath, {
        query: { ids: songIds.join(',') },
      });
      return new Map(data.map(song => [song.id, convertToMedia(song)]));
    },
  };
}

function convertToRemoteSong({ id, attributes }: AppleSong): RemoteSong {
  return {
    id,
    title: attributes.name,
    artist: attributes.artistName,
    album: attributes.albumName,
    durationS: attributes.durationInMillis / 1000,
    explicit: attributes.contentRating === 'explicit',
  };
}

function convertToMedia({ attributes }: AppleSong): PreviewMedia {
  return {
    songUrl: attributes.url,
    previewUrl: attributes.previews[0]?.url ?? null,
    artUrl:
      attributes.artwork?.url.replace(/\{[wh]\}/g, ARTWORK_SIZE_PX) ?? null,
  };
}
