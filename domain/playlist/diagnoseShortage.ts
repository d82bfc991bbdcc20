import type { Playlist } from '../../model/playlist';
import type { Tuning } from '../../model/tuning';
import { isSameJson } from '../sync/isSameJson';
import { getShortfallS } from './trackLayout';

/** What can keep songs out of a playlist, from the one that users are least willing to remove. */
const RESTRICTIONS = [
  'hideExplicit',
  'removedSongIds',
  'privateSongsOnly',
  'likedSongsOnly',
  'excludedGenres',
  'genres',
  'decades',
  'keepArtistsApart',
  'allowHalfAndDouble',
] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

const UNRESTRICTED_TUNING = {
  hideExplicit: false,
  privateSongsOnly: false,
  likedSongsOnly: false,
  excludedGenres: [],
  genres: [],
  decades: [],
  keepArtistsApart: false,
  allowHalfAndDouble: true,
} satisfies Partial<Tuning>;

export interface ShortageDiagnosis {
  /** A minimal set to remove. It is empty when a plain fill now finds songs. */
  restrictions: Restriction[];
  /** Set when the only songs left are blocked ones, which no restriction of the playlist admits. */
  isCausedByBlocks?: true;
  /** The time that is still missing without `restrictions`. */
  shortfallS: number;
}

type FillPlaylist = (
  playlist: Playlist,
  options: { ignoresBlocks: boolean },
) => Promise<Pick<Playlist, 'shortfallS'>>;

export function removeRestrictions(
  playlist: Playlist,
  restrictions: Restriction[],
): Playlist {
  return restrictions.reduce(removeRestriction, playlist);
}

/**
 * Finds the cause of a shortage by trial: it removes every restriction, and then restores each one
 * that makes no difference. Returns null when no song is left, blocked ones included.
 */
export async function diagnoseShortage(
  playlist: Playlist,
  fillPlaylist: FillPlaylist,
): Promise<ShortageDiagnosis | null> {
  async function runTrial(
    restrictions: Restriction[],
    options = { ignoresBlocks: false },
  ): Promise<ShortageDiagnosis> {
    const { shortfallS } = await fillPlaylist(
      removeRestrictions(playlist, restrictions),
      options,
    );
    return { restrictions, shortfallS };
  }

  const activeRestrictions = RESTRICTIONS.filter(restriction =>
    isActive(playlist, restriction),
  );
  let best = await runTrial(activeRestrictions);
  if (best.shortfallS >= getShortfallS(playlist, playlist.tracks)) {
    const { shortfallS } = await runTrial(activeRestrictions, {
      ignoresBlocks: true,
    });
    return shortfallS < best.shortfallS
      ? { restrictions: [], isCausedByBlocks: true, shortfallS }
      : null;
  }
  for (const restriction of activeRestrictions) {
    const trial = await runTrial(
      best.restrictions.filter(other => other !== restriction),
    );
    if (trial.shortfallS <= best.shortfallS) {
      best = trial;
    }
  }
  return best;
}

function isActive(playlist: Playlist, restriction: Restriction): boolean {
  return restriction === 'removedSongIds'
    ? playlist.removedSongIds.length > 0
    : !isSameJson(
        playlist.tuning[restriction],
        UNRESTRICTED_TUNING[restriction],
      );
}

function removeRestriction(
  playlist: Playlist,
  restriction: Restriction,
): Playlist {
  if (restriction === 'removedSongIds') {
    return { ...playlist, removedSongIds: [] };
  }
  const tuning = {
    ...playlist.tuning,
    [restriction]: UNRESTRICTED_TUNING[restriction],
  };
  return { ...playlist, tuning };
}
