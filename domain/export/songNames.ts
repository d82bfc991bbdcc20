import { splitArtistCredit } from '../song/splitArtistCredit';

const COLLABORATION_SEPARATOR = /,\s|\s(?:&|\+|x|and|with)\s/i;
const TRAILING_QUALIFIERS =
  /(?:\s*[([]|\s[-–—]\s|;\s|\s(?:feat\.?|ft\.|featuring)\s).*/i;
const LEADING_QUALIFIER = /^[([][^)\]]*[)\]]\s*/;

/**
 * Splits `credit` at every separator that a service uses between artists. It also splits a name such as
 * "Earth, Wind & Fire", which is harmless where both sides of a comparison are split.
 */
export function listArtistNames(credit: string): string[] {
  return splitArtistCredit(credit).flatMap(name =>
    name.split(COLLABORATION_SEPARATOR),
  );
}

/** Returns "Satisfaction" for "(I Can't Get No) Satisfaction - Mono". */
export function removeQualifiers(title: string): string {
  return (
    title.replace(LEADING_QUALIFIER, '').replace(TRAILING_QUALIFIERS, '') ||
    title
  );
}
