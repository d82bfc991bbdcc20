import type { Playlist } from '../../model/playlist';
import type {
  Restriction,
  ShortageDiagnosis,
} from '../playlist/diagnoseShortage';
import {
  getRequiredDurationS,
  getTargetBpm,
  getTempoPlan,
  RUN_MARGIN_S,
} from '../playlist/TempoTarget';
import { getShortfallS, getTotalS } from '../playlist/trackLayout';
import { formatMinutes } from './time';

const RESTRICTION_TEXTS: Record<
  Restriction,
  { cause: string; action: string }
> = {
  hideExplicit: {
    cause: 'Hide explicit songs',
    action: 'Allow explicit songs',
  },
  removedSongIds: {
    cause: 'the songs you removed',
    action: 'Allow removed songs',
  },
  privateSongsOnly: {
    cause: 'using only your uploads',
    action: 'Use all music',
  },
  likedSongsOnly: { cause: 'using only liked songs', action: 'Use all songs' },
  excludedGenres: {
    cause: 'the genres you left out',
    action: 'Allow those genres',
  },
  genres: { cause: 'your choice of genres', action: 'Use all genres' },
  decades: { cause: 'your choice of decades', action: 'Use all decades' },
  keepArtistsApart: {
    cause: "keeping each artist's songs apart",
    action: 'Let artists repeat',
  },
  allowHalfAndDouble: {
    cause: 'leaving out half and double time',
    action: 'Allow half and double time',
  },
};

/** Returns "4 min short of your ride." */
export function describeShortfall(playlist: Playlist): string {
  return `${formatShortfall(getShortfallS(playlist, playlist.tracks))} short of ${describeRequiredLength(playlist)}.`;
}

/** A shaped playlist ends at the first tempo for which no song is left. */
function describeUnfilledTempo(playlist: Playlist): string {
  switch (getTempoPlan(playlist).type) {
    case 'steady':
      return 'at this tempo';
    case 'shape':
      return `near ${Math.round(getTargetBpm(playlist, getTotalS(playlist.tracks)))} BPM`;
    case 'segments':
      return 'at these tempos';
  }
}

export function describeShortageCause(
  playlist: Playlist,
  diagnosis: ShortageDiagnosis | null,
): string {
  if (!diagnosis) {
    return `No tuning finds more songs ${describeUnfilledTempo(playlist)}.`;
  }
  const causes = diagnosis.isCausedByBlocks
    ? ['the songs and artists you blocked']
    : diagnosis.restrictions.map(name => RESTRICTION_TEXTS[name].cause);
  if (causes.length === 0) {
    return 'More songs fit now.';
  }
  const causeText = [causes.slice(0, -1).join(', '), causes.at(-1)]
    .filter(Boolean)
    .join(' and ');
  return diagnosis.shortfallS === 0
    ? `That's because of ${causeText}.`
    : `That's partly because of ${causeText}.`;
}

/** Returns the label of the button that removes `restrictions` and fills the playlist. */
export function describeShortageAction({
  restrictions,
}: ShortageDiagnosis): string {
  if (restrictions.length === 0) {
    return 'Add songs';
  }
  return restrictions.length === 1
    ? RESTRICTION_TEXTS[restrictions[0]].action
    : 'Lift these limits';
}

function formatShortfall(shortfallS: number): string {
  return formatMinutes(Math.ceil(shortfallS / 60) * 60);
}

function describeRequiredLength(playlist: Playlist): string {
  switch (playlist.mode) {
    case 'run':
      return `your run plus ${formatMinutes(RUN_MARGIN_S)}`;
    case 'ride':
      return 'your ride';
    default:
      return formatMinutes(getRequiredDurationS(playlist));
  }
}
