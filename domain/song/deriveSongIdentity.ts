import type { Artist, Song } from '../../model/song';
import { truncateText } from '../format/truncateText';
import { normalizeText } from './normalizeText';
import { parseTitle, type SongVersion } from './parseTitle';
import { splitArtistCredit } from './splitArtistCredit';

/** Normalization can lengthen a name, and an id has to fit `artistSchema` and an index entry. */
const MAX_ARTIST_ID_LENGTH = 200;
/** CD rippers write these credits when the artist is not known. */
const PLACEHOLDER_ARTIST_IDS = ['unknown', 'unknown artist', 'various artists'];

export interface SongIdentity {
  /** Every artist in the credit and the title, the main one first. */
  artists: Artist[];
  artistIds: string[];
  baseTitle: string;
  version: SongVersion;
  /** Equal for all versions of one song by one main artist. */
  workKey: string;
  /** Equal for duplicates, remasters and "feat." spellings; differs for live versions and remixes. */
  identityKey: string;
}

export function deriveSongIdentity({
  title,
  artist,
}: Pick<Song, 'title' | 'artist'>): SongIdentity {
  const { baseTitle, version, versionLabel, featuredArtists } =
    parseTitle(title);
  const artistsById = new Map<string, Artist>();
  for (const name of [...splitArtistCredit(artist), ...featuredArtists]) {
    const id = deriveArtistId(name);
    if (!artistsById.has(id) && !PLACEHOLDER_ARTIST_IDS.includes(id)) {
      artistsById.set(id, { id, name });
    }
  }
  const artistIds = [...artistsById.keys()];
  const workKey = `${artistIds[0] ?? ''}|${baseTitle}`;
  return {
    artists: [...artistsById.values()],
    artistIds,
    baseTitle,
    version,
    workKey,
    identityKey: `${workKey}|${versionLabel}`,
  };
}

export function deriveArtistId(name: string): string {
  return truncateText(
    normalizeText(name).replace(/^the /, ''),
    MAX_ARTIST_ID_LENGTH,
  );
}
