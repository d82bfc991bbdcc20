/** The durations of the songs that playlists use. */
export const MIN_SONG_DURATION_S = 60;
export const MAX_SONG_DURATION_S = 600;
/** Spotify documents values above this as "probably made entirely of spoken words". */
const MAX_SPEECHINESS = 0.66;

const EXCLUDED_LABEL =
  /\b(?:children|childrens|kids|disney|nursery|lullab(?:y|ies)|comedy|sleep|white noise|asmr|spoken|speech|audiobook|podcast|christmas|xmas|holiday)\b/i;
/** "White noise" alone is also a song title, so it counts only beside other words. */
const EXCLUDED_NAME =
  /\b(?:(?:white|pink|brown) noise(?=:| \w)|\w (?:white|pink|brown) noise|(?:rain|nature|ocean|sleep|fan|womb) (?:sounds?|noise)|asmr|binaural|sound effects?|nursery rhymes?|kidz bop|\d+ ?hz)\b/i;
/** "Santa" and "Noel" alone are also the names of places and people. */
const SEASONAL_TITLE =
  /\b(?:christmas\w*|x-?mas|santa(?:['’]s|[ ,]+(?:claus|baby|tell|bring|can))|(?:dear|mr\.?|hey|kissing) santa|saint nick|jingle bells?|sleigh|mistletoe|reindeer|rudolph|snowman|yuletide|first no[eë]l|winter wonderland|let it snow|(?:silent|holy) night|silver bells|carol of|deck the halls?|drummer boy|herald angels|god rest ye|all ye faithful|in a manger|wenceslas|bethlehem|cold outside|most wonderful time|halloween|happy holidays?|for the holidays|auld lang syne|c?hanukk?ah|navidad|weihnacht\w*|tannenbaum|(?:de|joyeux|papai?) no[eë]l)\b/i;

export interface SongContent {
  title: string;
  artist: string;
  labels?: string[];
  speechiness?: number | null;
}

export function isSeasonalTitle(title: string): boolean {
  return SEASONAL_TITLE.test(title);
}

/** Returns true for speech, noise, children's tracks and seasonal songs. */
export function hasExcludedContent({
  title,
  artist,
  labels = [],
  speechiness,
}: SongContent): boolean {
  return (
    (speechiness ?? 0) > MAX_SPEECHINESS ||
    labels.some(label => EXCLUDED_LABEL.test(label)) ||
    isSeasonalTitle(title) ||
    EXCLUDED_NAME.test(title) ||
    EXCLUDED_NAME.test(artist)
  );
}

export function isPlaylistEligible(song: {
  durationS: number | null;
  hasExcludedContent: boolean;
}): boolean {
  return !song.hasExcludedContent && hasEligibleDuration(song);
}

export function hasEligibleDuration({
  durationS,
}: {
  durationS: number | null;
}): boolean {
  return (
    durationS !== null &&
    durationS >= MIN_SONG_DURATION_S &&
    durationS <= MAX_SONG_DURATION_S
  );
}
