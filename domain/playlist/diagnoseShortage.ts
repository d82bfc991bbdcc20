import type { Playlist } from '../../model/playlist';
import type { Tuning } from '../../model/tuning';
import { isSameJson } from '../sync/isSameJson';
import { getShortfallS } from './trackLayout';

/** What can keep songs out of a playlist, from the one that users are least willing to lift. */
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
  /** A minimal set to lift. It is empty when a plain fill now finds songs. */
  restrictions: Restriction[];
  /** The time that is still missing once they are lifted. */
  shortfallS: number;
}

export function liftRestrictions(
  playlist: Playlist,
  restrictions: Restriction[],
): Playlist {
  return restrictions.reduce(liftRestriction, playlist);
}

/**
 * Finds the cause of a shortage by trial: it lifts every restriction, and then restores each one
 * that makes no difference. Returns null when lifting all of them adds no song.
 */
export async function diagnoseShortage(
  playlist: Playlist,
  fillPlaylist: (playlist: Playlist) => Promise<Pick<Playlist, 'shortfallS'>>,
): Promise<ShortageDiagnosis | null> {
  async function runTrial(
    restrictions: Restriction[],
  ): Promise<ShortageDiagnosis> {
    const { shortfallS } = await fillPlaylist(
      liftRestrictions(playlist, restrictions),
    );
    return { restrictions, shortfallS };
  }

  const activeRestrictions = RESTRICTIONS.filter(restriction =>
    isActive(playlist, restriction),
  );
  let best = await runTrial(activeRestrictions);
  if (best.shortfallS >= getShortfallS(playlist, playlist.tracks)) {
    return null;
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

function liftRestriction(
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
