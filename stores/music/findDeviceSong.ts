import { hasDuration } from '../../domain/music/deviceSongEdits';
import { deriveSongIdentity } from '../../domain/song/deriveSongIdentity';
import type { DeviceSong } from '../../model/deviceSong';
import type { SongReference } from './DeviceSongLookup';
import type { SongTable } from './SongTable';

/** The Shelf looks up each of its tracks, which are immutable, after every change of the library. */
const identityKeyCache = new WeakMap<SongReference, string>();

/** Implements `DeviceSongLookup.findSong`. */
export function findDeviceSong(
  table: SongTable,
  reference: SongReference,
): DeviceSong | null {
  const { songId, durationS, allowsExplicitFile = true } = reference;
  const song = table.getSong(songId) ?? null;
  if (song?.problem === null || table.isEmpty()) {
    return song;
  }
  const copy = table
    .findByIdentityKey(getIdentityKey(reference))
    .filter(match => !match.problem && hasDuration(match, durationS))
    .find(match => allowsExplicitFile || !match.explicit);
  return copy ?? song;
}

function getIdentityKey(reference: SongReference): string {
  const identityKey =
    identityKeyCache.get(reference) ??
    deriveSongIdentity(reference).identityKey;
  identityKeyCache.set(reference, identityKey);
  return identityKey;
}
