import type { Song } from '../../model/song';

/** A false match only hides a song from a user who asked for caution, so the list is broad. */
const PROFANITY =
  /fuck|bitch|shit(?:s|t\w+|head|storm|faced|list|show)?\b|\b(?:fck\w*|fuk|fcuk|ass|(?<!moby[ -])dicks?|cocks?|hoes|tit(?:s|ties|ten)|cunt\w*|nigg(?:a|er|uh)\w*|puss(?:y(?![ -]?(?:cat|willow))|ies)|assholes?|cocksuck\w*|dickheads?|blowjobs?|sluts?|whores?|faggots?|put[ao]s?|putain|culo|porra|foda|mierda|caralho|buceta|schei(?:ss|ß)e?|fick(?:en|t)?)\b/i;
/** "F**k", "Sh*t" and "B****", but not "M*A*S*H". */
const MASKED_WORD =
  /\b[a-z]+\*{2,}|[a-z]{2}\*[a-z]+\b|\b[a-z]\*[a-z]{2}|\bf[#@%!$]{2,}/i;
const EXPLICIT_QUALIFIER =
  /(?:[([]|\s[-–—]\s)[^)\]]*\b(?:explicit|dirty version)\b/i;

export function hasExplicitTitle(title: string): boolean {
  return (
    PROFANITY.test(title) ||
    MASKED_WORD.test(title) ||
    EXPLICIT_QUALIFIER.test(title)
  );
}

/** Returns whether "Hide explicit songs" admits `song`. Only the user's own songs need no rating. */
export function isCleanSong(
  song: Pick<Song, 'explicit' | 'isRated' | 'isPrivate'>,
): boolean {
  return !song.explicit && (song.isRated || song.isPrivate);
}
