import {
  NO_TASTE,
  type GenerateRequest,
  type GenerationTaste,
} from '../../model/generation';
import type { Song } from '../../model/song';
import type { Random } from '../math/createRandom';
import { drawWeightedSample } from '../math/drawWeightedSample';
import type { ArtistNeighbours } from '../neighbours/ArtistGraph';
import type { SongSource } from './SongSource';

/** A sample of a large taste bounds the cost, and gives each playlist another part of it. */
const LIKED_ARTIST_COUNT = 12;
const LIKED_SONG_COUNT = 4;
/** The weight of the taste beside that of a seed or a favoured artist. */
const TASTE_WEIGHT = 0.25;
/** The weight of a like falls with this power of its rank in the list. */
const RANK_EXPONENT = 1.5;

/** An artist whose neighbours a playlist draws from. */
export interface Reference extends ArtistNeighbours {
  weight: number;
  /** The title of the seed song by this artist; null for a favoured or liked artist. */
  seedTitle: string | null;
}

/** Returns how far the taste steers a playlist, from 0 to 1. Seeds and favoured artists outweigh it. */
export function getTasteWeight(
  request: GenerateRequest,
  seedSongs: Song[],
): number {
  return listTunedArtists(request, seedSongs).length > 0 ? TASTE_WEIGHT : 1;
}

/** Returns the artists of the seeds, the favoured artists and a sample of the taste, without unknown ones. */
export async function findReferences(
  source: SongSource,
  request: GenerateRequest,
  seedSongs: Song[],
  random: Random,
): Promise<Reference[]> {
  const tunedArtists = listTunedArtists(request, seedSongs);
  const likedIds = await sampleTaste(source, request.taste ?? NO_TASTE, random);
  const tunedWeight = Math.max(0, ...tunedArtists.map(({ weight }) => weight));
  const likedWeight =
    tunedWeight > 0 ? (TASTE_WEIGHT * tunedWeight) / likedIds.length : 1;
  const artists = [
    ...tunedArtists,
    ...likedIds.map(artistId => ({
      artistId,
      weight: likedWeight,
      seedTitle: null,
    })),
  ];
  const rows = await source.findNeighbours(
    artists.map(({ artistId }) => artistId),
  );
  return artists.flatMap(artist =>
    rows
      .filter(row => row.artistId === artist.artistId)
      .map(row => ({ ...row, ...artist })),
  );
}

/** Draws from a list of the taste, whose first items count most. The ranks start at `count`, so that the first `count` items have similar weights. */
export function drawLikedIds(
  random: Random,
  ids: string[],
  count: number,
): string[] {
  return drawWeightedSample(
    random,
    ids,
    count,
    (_id, index) => (count + index) ** -RANK_EXPONENT,
  );
}

function listTunedArtists(
  { tuning }: GenerateRequest,
  seedSongs: Song[],
): Pick<Reference, 'artistId' | 'weight' | 'seedTitle'>[] {
  return [
    ...seedSongs.map(({ artistIds: [artistId = ''], title }) => ({
      artistId,
      weight: tuning.tastePct / 100,
      seedTitle: title,
    })),
    ...tuning.artists.map(({ id, weight }) => ({
      artistId: id,
      weight,
      seedTitle: null,
    })),
  ].filter(({ weight }) => weight > 0);
}

/** Returns the ids of some liked artists, and of the main artists of some liked songs. */
async function sampleTaste(
  source: SongSource,
  taste: GenerationTaste,
  random: Random,
): Promise<string[]> {
  const artistIds = drawLikedIds(
    random,
    taste.likedArtistIds,
    LIKED_ARTIST_COUNT,
  );
  const songs = await source.findSongs(
    drawLikedIds(random, taste.likedSongIds, LIKED_SONG_COUNT),
  );
  const songArtistIds = songs.flatMap(song => song.artistIds.slice(0, 1));
  return [...new Set([...artistIds, ...songArtistIds])].filter(
    id => !taste.blockedArtistIds.includes(id),
  );
}
