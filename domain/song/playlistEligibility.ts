const MIN_DURATION_S = 60;
const MAX_DURATION_S = 600;
/** Spotify documents values above this as "probably made entirely of spoken words". */
const MAX_SPEECHINESS = 0.66;

const EXCLUDED_LABEL =
  /\b(?:children|childrens|kids|disney|nursery|lullab(?:y|ies)|comedy|sleep|white noise|asmr|spoken|speech|audiobook|podcast)\b/i;
/** "White noise" alone is also a song title, so it counts only beside other words. */
const EXCLUDED_NAME =
  /\b(?:(?:white|pink|brown) noise(?=:| \w)|\w (?:white|pink|brown) noise|(?:rain|nature|ocean|sleep|fan|womb) (?:sounds?|noise)|asmr|binaural|sound effects?|nursery rhymes?|kidz bop|\d+ ?hz)\b/i;

export interface SongContent {
  title: string;
  artist: string;
  /** Genre labels as the source spells them. */
  labels?: string[];
  speechiness?: number | null;
}

/** Returns true for speech, noise and children's tracks. */
export function hasExcludedContent({
  title,
  artist,
  labels = [],
  speechiness,
}: SongContent): boolean {
  return (
    (speechiness ?? 0) > MAX_SPEECHINESS ||
    labels.some(label => EXCLUDED_LABEL.test(label)) ||
    EXCLUDED_NAME.test(title) ||
    EXCLUDED_NAME.test(artist)
  );
}

export function isPlaylistEligible(song: {
  durationS: number | null;
  hasExcludedContent: boolean;
}): boolean {
  return (
    !song.hasExcludedContent &&
    song.durationS !== null &&
    song.durationS >= MIN_DURATION_S &&
    song.durationS <= MAX_DURATION_S
  );
}
