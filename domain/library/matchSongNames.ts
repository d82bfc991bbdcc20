/** Finds a library's songs and artists in the catalogue. It runs on the server. */
import type { SongMatch, SongName } from '../../model/library';
import type { ListedSong } from '../../model/rating';
import type { Artist, Song } from '../../model/song';
import { listArtistNames } from '../export/songNames';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import { parseTitle } from '../song/parseTitle';

export interface SongKey {
  artistId: string;
  baseTitle: string;
  versionLabel: string;
  workKey: string;
}

export type CandidateSong = ListedSong &
  Pick<Song, 'popularity' | 'isPlaylistEligible'>;

export interface LibraryCatalog {
  /** Returns, for each key, the shared songs with its base title that have its work key or credit its artist. */
  findVersions(keys: SongKey[]): Promise<CandidateSong[][]>;
  findArtists(artistIds: string[]): Promise<Artist[]>;
}

export async function matchSongNames(
  catalog: LibraryCatalog,
  names: SongName[],
): Promise<SongMatch[]> {
  const keyLists = names.map(listSongKeys);
  const allKeys = keyLists.flat();
  const versionLists = await catalog.findVersions(allKeys);
  const artists = await catalog.findArtists(allKeys.map(key => key.artistId));
  const songsByKey = new Map(
    allKeys.map((key, index) => [key, selectVersion(versionLists[index], key)]),
  );
  const artistsById = new Map(artists.map(artist => [artist.id, artist]));

  return keyLists.map(keys => {
    // A split credit is a guess, so its artist counts only when its song confirms it.
    const trustedKeys = keys.filter(
      (key, index) => index === 0 || songsByKey.get(key),
    );
    return {
      song: trustedKeys.map(key => songsByKey.get(key)).find(Boolean) ?? null,
      artist:
        trustedKeys.map(key => artistsById.get(key.artistId)).find(Boolean) ??
        null,
    };
  });
}

/** Returns the key of the whole credit and, for "A & B" or "A, B", that of its first artist. */
function listSongKeys({ title, artist }: SongName): SongKey[] {
  const [firstArtist = artist] = listArtistNames(artist);
  const { versionLabel } = parseTitle(title);
  return [...new Set([artist, firstArtist])].map(credit => {
    const { artistIds, baseTitle, workKey } = deriveSongIdentity({
      title,
      artist: credit,
    });
    return { artistId: artistIds[0] ?? '', baseTitle, versionLabel, workKey };
  });
}

/** Prefers a song that playlists can use, then the version of `key`, the studio version and the most popular one. */
function selectVersion(
  versions: CandidateSong[],
  key: SongKey,
): ListedSong | null {
  const [song = null] = [...versions].sort(
    (first, second) =>
      Number(second.isPlaylistEligible) - Number(first.isPlaylistEligible) ||
      scoreVersion(second, key) - scoreVersion(first, key) ||
      (second.popularity ?? 0) - (first.popularity ?? 0) ||
      first.id.localeCompare(second.id),
  );
  return song;
}

function scoreVersion({ title }: CandidateSong, key: SongKey): number {
  const { versionLabel } = parseTitle(title);
  if (versionLabel === key.versionLabel) {
    return 2;
  }
  const isStudioVersion = versionLabel === '';
  return isStudioVersion ? 1 : 0;
}
