import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import type { ArtistGraph } from '../../domain/neighbours/ArtistGraph';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import type { Song } from '../../model/song';
import { createRequest, type GenerateInput } from '../factories/generation';

export function generateFromSongs(
  songs: Song[],
  input: GenerateInput = {},
  graph?: ArtistGraph,
) {
  return generatePlaylist(
    createMemorySongSource(songs, graph),
    createRequest(input),
  );
}

/** Returns the fraction of tracks that come from `group` when it competes with `others`. */
export async function measureFraction(
  group: Song[],
  others: Song[],
  input: GenerateInput = {},
  graph?: ArtistGraph,
) {
  const { tracks } = await generateFromSongs(
    [...others, ...group],
    input,
    graph,
  );
  const groupIds = new Set(group.map(song => song.id));
  return (
    tracks.filter(track => groupIds.has(track.songId)).length / tracks.length
  );
}
