import Fuse from 'fuse.js';
import type { SavedPlaylist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { listTargetBpms } from '../playlist/TempoTarget';
import { normalizeText } from '../song/normalizeText';

export interface ShelfItem {
  playlist: SavedPlaylist;
  /** Set when the query matches a song of the playlist, and not its title. */
  matchedTrack?: Track;
}

const TITLE_SEARCH_OPTIONS = {
  keys: ['title'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** "170 bpm" anywhere in a query, or a query that is only "170". */
const TEMPO_PATTERN = /\b(\d{2,3}) ?[bsr]pm\b|^(\d{2,3})$/i;

const searchTextsByTracks = new WeakMap<Track[], string[]>();

/** Returns the playlists that match `query` by their target tempo, their title or a song. */
export function searchShelf(
  playlists: SavedPlaylist[],
  query: string,
): ShelfItem[] {
  const [tempoText, bpmWithUnit, bareNumber] =
    TEMPO_PATTERN.exec(query.trim()) ?? [];
  if (!tempoText) {
    return searchText(playlists, query);
  }
  const bpm = Number(bpmWithUnit ?? bareNumber);
  const tempoItems = searchText(
    playlists.filter(playlist => hasTargetBpm(playlist, bpm)),
    query.replace(tempoText, ''),
  );
  if (bpmWithUnit) {
    return tempoItems;
  }
  const otherPlaylists = playlists.filter(
    playlist => !hasTargetBpm(playlist, bpm),
  );
  return [...tempoItems, ...searchText(otherPlaylists, query)];
}

function hasTargetBpm(playlist: SavedPlaylist, bpm: number): boolean {
  return listTargetBpms(playlist).map(Math.round).includes(bpm);
}

/**
 * Returns the playlists whose title resembles `query`, best first, and then those with a song that
 * has all its words. Songs are not matched fuzzily, because a Shelf can hold tens of thousands.
 */
function searchText(playlists: SavedPlaylist[], query: string): ShelfItem[] {
  if (query.trim() === '') {
    return playlists.map(playlist => ({ playlist }));
  }
  const titleMatches = new Set(
    new Fuse(playlists, TITLE_SEARCH_OPTIONS)
      .search(query.trim())
      .map(({ item }) => item),
  );
  const items: ShelfItem[] = [...titleMatches].map(playlist => ({ playlist }));

  const words = normalizeText(query).split(' ').filter(Boolean);
  for (const playlist of playlists) {
    const matchedTrack =
      !titleMatches.has(playlist) &&
      words.length > 0 &&
      findTrack(playlist.tracks, words);
    if (matchedTrack) {
      items.push({ playlist, matchedTrack });
    }
  }
  return items;
}

function findTrack(tracks: Track[], words: string[]): Track | undefined {
  const texts =
    searchTextsByTracks.get(tracks) ??
    tracks.map(({ title, artist }) => normalizeText(`${title} ${artist}`));
  searchTextsByTracks.set(tracks, texts);
  return tracks[
    texts.findIndex(text => words.every(word => text.includes(word)))
  ];
}
