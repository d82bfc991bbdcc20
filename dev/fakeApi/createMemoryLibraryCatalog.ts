import type { LibraryCatalog } from '../../domain/library/matchSongNames';
import { deriveSongIdentity } from '../../domain/song/deriveSongIdentity';
import type { Song } from '../../model/song';

export function createMemoryLibraryCatalog(songs: Song[]): LibraryCatalog {
  const identifiedSongs = songs.map(song => ({
    ...song,
    ...deriveSongIdentity(song),
  }));
  return {
    findVersions: async keys =>
      keys.map(key =>
        identifiedSongs.filter(
          song =>
            song.baseTitle === key.baseTitle &&
            (song.workKey === key.workKey ||
              song.artistIds.includes(key.artistId)),
        ),
      ),
    findArtists: async artistIds =>
      identifiedSongs
        .flatMap(song => song.artists)
        .filter(({ id }) => artistIds.includes(id)),
  };
}
