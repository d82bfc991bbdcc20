import type { Song } from '../../model/song';

/** A collaboration can be keyed under any of its artists, so each one is tried with the song's base title. */
export function matchesWorkKeys(
  { workKey, artistIds }: Pick<Song, 'workKey' | 'artistIds'>,
  workKeys: ReadonlySet<string>,
): boolean {
  if (workKeys.size === 0) {
    return false;
  }
  const baseTitle = workKey.slice(workKey.indexOf('|') + 1);
  return (
    workKeys.has(workKey) ||
    artistIds.some(artistId => workKeys.has(`${artistId}|${baseTitle}`))
  );
}
