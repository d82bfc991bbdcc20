import type { DeviceSong } from '../../model/deviceSong';
import type { Artist, Song } from '../../model/song';
import { filterByWords } from '../filterByWords';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import { convertToSong } from './convertToSong';
import { isReadySong } from './deviceSongStatus';

const MAX_RESULT_COUNT = 30;

/** `workKey` repeats the names without accents. */
export function getSongSearchText(song: DeviceSong): string {
  const bpmText = song.bpm?.toFixed(0) ?? '';
  return `${song.title} ${song.artist} ${song.workKey} ${bpmText}`;
}

/** Returns the first matches that can be added to a playlist. */
export function searchDeviceSongs(songs: DeviceSong[], query: string): Song[] {
  return filterByWords(songs, query, getSongSearchText)
    .filter(isReadySong)
    .slice(0, MAX_RESULT_COUNT)
    .map(convertToSong);
}

export function searchDeviceArtists(
  songs: DeviceSong[],
  query: string,
): Artist[] {
  const matches = filterByWords(
    songs,
    query,
    ({ artist, artistIds }) => `${artist} ${artistIds}`,
  );
  const songByCredit = new Map(matches.map(song => [song.artist, song]));
  const artists = [...songByCredit.values()]
    .slice(0, MAX_RESULT_COUNT)
    .flatMap(song => deriveSongIdentity(song).artists);
  const artistById = new Map(artists.map(artist => [artist.id, artist]));
  return filterByWords(
    [...artistById.values()],
    query,
    ({ id, name }) => `${name} ${id}`,
  );
}
