/**
 * After a database restore, one revision number can name two different versions. A version vector
 * distinguishes them: it counts an item's writes in each epoch of the database.
 */
import type { Version, VersionVector } from '../../model/sync';

/** The key that counts the revoked share links of a playlist. Every other key is an epoch. */
export const REVOCATIONS_KEY = 'revocations';

export function incrementVector(
  vector: VersionVector,
  key: string,
): VersionVector {
  return { ...vector, [key]: (vector[key] ?? 0) + 1 };
}

export function mergeVectors(
  first: VersionVector,
  second: VersionVector,
): VersionVector {
  return Object.fromEntries(
    Object.keys({ ...first, ...second }).map(key => [
      key,
      Math.max(first[key] ?? 0, second[key] ?? 0),
    ]),
  );
}

/** Returns true when `first` includes every edit of `second`. */
export function includesEdits(first: Version, second: Version): boolean {
  return (
    first.revision >= second.revision &&
    Object.keys(second.vector)
      .filter(key => key !== REVOCATIONS_KEY)
      .every(epoch => includesCount(first, second, epoch))
  );
}

export function includesRevocations(first: Version, second: Version): boolean {
  return includesCount(first, second, REVOCATIONS_KEY);
}

function includesCount(first: Version, second: Version, key: string): boolean {
  return (first.vector[key] ?? 0) >= (second.vector[key] ?? 0);
}
