const FEATURING_SEPARATOR = /\s+[([]?(?:feat\.?|ft\.?|featuring|duet with)\s+/i;
const MAIN_ARTIST_SEPARATOR = /;|\s(?:vs\.?|\/)\s/i;
const FEATURED_ARTIST_SEPARATOR = /;|(?:,|\s&|\sand)\s(?!the\s|his\s|her\s)/i;

/**
 * Returns the names in `credit`, the main artist first. A comma or an ampersand separates only
 * featured artists, because it is usually part of a main artist's name: "Earth, Wind & Fire".
 */
export function splitArtistCredit(credit: string): string[] {
  const [mainCredit, ...featuredCredits] = credit.split(FEATURING_SEPARATOR);
  return [
    ...splitNames(mainCredit, MAIN_ARTIST_SEPARATOR),
    ...featuredCredits.flatMap(splitFeaturedCredit),
  ];
}

/** Returns the names in the text that follows "feat.". */
export function splitFeaturedCredit(credit: string): string[] {
  return splitNames(credit.replace(/[)\]]$/, ''), FEATURED_ARTIST_SEPARATOR);
}

function splitNames(credit: string, separator: RegExp): string[] {
  return credit
    .split(separator)
    .map(name => name.trim())
    .filter(name => name !== '');
}
