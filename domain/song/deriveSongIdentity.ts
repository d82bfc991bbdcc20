import type { Artist, Song } from '../../model/song';
import { truncateText } from '../format/truncateText';
import { normalizeText } from './normalizeText';
import { parseTitle, type SongVersion } from './parseTitle';
import { splitArtistCredit } from './splitArtistCredit';

/** Normalization can lengthen a name, and an id has to fit `artistSchema` and an index entry. */
const MAX_ARTIST_ID_LENGTH = 200;
/** CD rippers write these credits when the artist is not known. */
const PLACEHOLDER_ARTIST_IDS = ['unknown', 'unknown artist', 'various artists'];
/** What can join two artists, or two parts of one name: "Nova y Jory", "Earth, Wind & Fire". */
const NAME_CONJUNCTION = /,|\s(?:[&+exy]|and|with|presents|et|und)\s/i;
/** Qualifiers that name a version, but stay in `baseTitle`, because an import finds a stored song by its `identityKey`. */
const VERSION_SUFFIX =
  / (?:(?:\d{4} )?digital master|alternat(?:e|ive) take|en directe)$/;

export interface SongIdentity {
  /** Every artist in the credit and the title, the main one first. */
  artists: Artist[];
  artistIds: string[];
  baseTitle: string;
  version: SongVersion;
  /** Equal for all versions of one song, also under two credits that start with the same name. */
  workKey: string;
  /** Equal for duplicates, remasters and "feat." spellings; differs for live versions and remixes. */
  identityKey: string;
  filmTitle: string;
}

export function deriveSongIdentity({
  title,
  artist,
}: Pick<Song, 'title' | 'artist'>): SongIdentity {
  const { baseTitle, version, versionLabel, featuredArtists, filmTitle } =
    parseTitle(title);
  const artistsById = new Map<string, Artist>();
  for (const name of [...splitArtistCredit(artist), ...featuredArtists]) {
    const id = deriveArtistId(name);
    if (!artistsById.has(id) && !PLACEHOLDER_ARTIST_IDS.includes(id)) {
      artistsById.set(id, { id, name });
    }
  }
  const artistIds = [...artistsById.keys()];
  const artists = [...artistsById.values()];
  const [leadName] = (artists[0]?.name ?? '').split(NAME_CONJUNCTION);
  return {
    artists,
    artistIds,
    baseTitle,
    version,
    workKey: `${deriveArtistId(leadName)}|${baseTitle.replace(VERSION_SUFFIX, '')}`,
    identityKey: `${artistIds[0] ?? ''}|${baseTitle}|${versionLabel}`,
    filmTitle,
  };
}

export function deriveArtistId(name: string): string {
  return truncateText(
    normalizeText(name).replace(/^the /, ''),
    MAX_ARTIST_ID_LENGTH,
  );
}
