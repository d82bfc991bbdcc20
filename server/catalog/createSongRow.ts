import { hash, randomUUID } from 'node:crypto';
import { formatArtistCredit } from '../../domain/song/storedName';
import { truncateText } from '../../domain/format/truncateText';
import { deriveSongIdentity } from '../../domain/song/deriveSongIdentity';
import { hasExplicitTitle } from '../../domain/song/explicitContent';
import { extractSearchWords } from '../../domain/song/extractSearchWords';
import {
  hasExcludedContent,
  isPlaylistEligible,
} from '../../domain/song/playlistEligibility';
import { selectSongGenres } from '../../domain/song/selectGenres';
import { mergeSongLabels, type SongLabels } from '../../domain/song/songLabels';
import { weighLabels } from '../../domain/song/weighLabels';
import { MAX_SEARCH_QUERY_LENGTH } from '../../model/catalog';
import type { Artist, Song } from '../../model/song';
import type { SourceKind, SongsTable } from './CatalogTables';

type DerivedField =
  'artistIds' | 'workKey' | 'isPlaylistEligible' | 'isPrivate';

/** A song as its source describes it. An omitted field is unknown. */
export interface SongInput extends Partial<Omit<Song, DerivedField>> {
  source: SourceKind;
  title: string;
  /** Semicolons or "feat." separate several artists. */
  artist: string;
  bpm: number;
  /** Makes the song private. */
  ownerId?: string | null;
  /** Genre ids or free-form labels that describe the song itself. */
  genres?: string[];
  labels?: SongLabels;
  speechiness?: number | null;
}

/** A row with the names behind its `artistIds`, which the songs table does not store. */
export interface CreditedSongRow {
  row: SongsTable;
  artists: Artist[];
  /** The identity that a song from a film takes when another song has `row.identityHash`. */
  filmIdentityHash?: string;
}

export function createSongRow(input: SongInput): CreditedSongRow {
  const { title, artist, speechiness } = input;
  const { ownerId = null, durationS = null } = input;
  const labels = mergeSongLabels({ song: input.genres }, input.labels ?? {});
  const allLabels = Object.values(labels).flat();
  const explicit = input.explicit || hasExplicitTitle(title);
  const identity = deriveSongIdentity(input);
  const { artistIds, identityKey, filmTitle } = identity;
  const isExcluded =
    ownerId === null &&
    hasExcludedContent({
      title,
      artist,
      labels: allLabels,
      speechiness,
    });
  const row: SongsTable = {
    id: input.id ?? randomUUID(),
    ownerId,
    identityHash: ownerId ? null : hashIdentityKey(identityKey),
    source: input.source,
    recordingId: input.recordingId ?? null,
    isrc: input.isrc ?? null,
    title,
    artist: formatArtistCredit(artist),
    artistIds,
    workKey: identity.workKey,
    // refreshArtists revises these with the labels of the artist's other songs.
    genres: selectSongGenres(
      labels,
      weighLabels(artistIds[0], [{ artistIds, labels }]),
      input,
    ),
    labels,
    bpm: input.bpm,
    verified: input.verified ?? false,
    popularity: input.popularity ?? null,
    durationS,
    year: input.year ?? null,
    beatDivision: input.beatDivision ?? null,
    beatsPerBar: input.beatsPerBar ?? null,
    explicit,
    isRated: explicit || (input.isRated ?? false),
    energy: input.energy ?? null,
    danceability: input.danceability ?? null,
    valence: input.valence ?? null,
    acousticness: input.acousticness ?? null,
    hasExcludedContent: isExcluded,
    isPlaylistEligible: isPlaylistEligible({
      durationS,
      hasExcludedContent: isExcluded,
    }),
    previewUrl: input.previewUrl ?? null,
    audioUrl: input.audioUrl ?? null,
    artUrl: input.artUrl ?? null,
    firstBeatS: input.firstBeatS ?? null,
    previewFirstBeatS: input.previewFirstBeatS ?? null,
    searchName: truncateText(identity.baseTitle, MAX_SEARCH_QUERY_LENGTH),
    searchWords: extractSearchWords(title, artist),
    corrections: {},
  };
  const filmIdentityHash =
    filmTitle && !ownerId
      ? hashIdentityKey(`${identityKey}|${filmTitle}`)
      : undefined;
  return { row, artists: identity.artists, filmIdentityHash };
}

/** Returns the title and the artist of `row`, and the keys that are derived from them. */
export function getNameFields(row: SongsTable): Partial<SongsTable> {
  const { title, artist, artistIds, workKey, searchName, searchWords } = row;
  return { title, artist, artistIds, workKey, searchName, searchWords };
}

function hashIdentityKey(identityKey: string): string {
  return hash('sha1', identityKey, 'base64');
}
