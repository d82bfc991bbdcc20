import { normalizeText } from './normalizeText';
import { splitFeaturedCredit } from './splitArtistCredit';

export type SongVersion =
  | 'studio'
  | 'karaoke'
  | 'instrumental'
  | 'speed-changed'
  | 'live'
  | 'acoustic'
  | 'remix'
  | 'demo'
  | 'cover'
  | 'alternate';

export interface ParsedTitle {
  /** The normalized title without featured artists, edition qualifiers and version qualifiers. */
  baseTitle: string;
  version: SongVersion;
  /** The normalized version qualifiers, such as "live at wembley". Empty for the studio version. */
  versionLabel: string;
  featuredArtists: string[];
  /** The normalized name of the film or show that a qualifier names, or ''. */
  filmTitle: string;
}

/** A qualifier is in brackets, follows a spaced dash or a semicolon, or starts with "feat.". */
const QUALIFIER_SEPARATOR =
  /[()[\]]|\s[-–—]\s|;\s|\s(?=(?:feat\.?|ft\.|featuring)\s)/i;
/** The slash in `From "Carousel" / Live`, which is not part of the edition phrase before it. */
const VERSION_SEPARATOR =
  /\/(?= ?(?:live|instrumental|karaoke)(?: version)?$)/i;
const FEATURING_PREFIX = /^(?:feat\.\s*|ft\.\s*|(?:feat|ft|featuring)\s+)/i;
/** Case-sensitive: "(with Sia)" is a credit, and "(With You)" is part of a title. */
const WITH_PREFIX = /^with\s+/;

/** Phrases that name another release of the same recording, which has the same tempo. */
const EDITION_PHRASES =
  /\b(?:re ?master\w*|mono|stereo|explicit|clean|deluxe|bonus track)(?: (?:version|mix|edit))?\b|\b(?:single|album|radio|lp|original|main|7|45|edited) (?:version|mix|edit)\b|^(?:edit|mixed|original|single|(?:19|20)\d\d mix)$|^from .+|.*\bsoundtrack\b.*/g;

const FILM_QUALIFIER = /^from |\bsoundtrack\b/;
const FILM_QUALIFIER_WORDS =
  /\b(?:from|the|original|motion picture|film|movie|soundtrack|version)\b ?/g;

/** In order of precedence. */
const VERSION_PATTERNS: [SongVersion, RegExp][] = [
  ['karaoke', /\b(?:karaoke|backing track|originally performed|style of)\b/],
  ['instrumental', /\binstrumental\b/],
  ['speed-changed', /\b(?:sped up|slowed|nightcore)\b/],
  [
    'live',
    /^live\b|\blive(?:$| (?:at|in|from|version|session)\b)|\b(?:ao vivo|en vivo|en directo)\b/,
  ],
  ['acoustic', /\b(?:acoustic|acustic[oa]|unplugged|stripped)\b/],
  ['remix', /\b(?:remix\w*|rmx|mix|edit|dub|rework|bootleg|vip|extended)\b/],
  ['demo', /\bdemo\b/],
  ['cover', /\b(?:cover|tribute)\b/],
  ['alternate', /\b(?:version|ver|re ?recorded|take \d+)\b/],
];

export function parseTitle(title: string): ParsedTitle {
  const [name = title, ...qualifiers] = title
    .split(QUALIFIER_SEPARATOR)
    .flatMap(part => part.split(VERSION_SEPARATOR))
    .map(part => part.trim())
    .filter(part => part !== '');
  const titleParts = [normalizeText(name)];
  const versionLabels: string[] = [];
  const featuredArtists: string[] = [];
  let filmTitle = '';

  for (const qualifier of qualifiers) {
    const credit = qualifier
      .replace(FEATURING_PREFIX, '')
      .replace(WITH_PREFIX, '');
    const text = normalizeText(qualifier);
    const textWithoutEdition = text.replace(EDITION_PHRASES, '').trim();
    if (credit !== qualifier) {
      featuredArtists.push(...splitFeaturedCredit(credit));
    } else if (detectVersion([textWithoutEdition]) !== 'studio') {
      versionLabels.push(textWithoutEdition);
    } else if (textWithoutEdition === text) {
      titleParts.push(text);
    } else if (FILM_QUALIFIER.test(text)) {
      filmTitle ||= text.replace(FILM_QUALIFIER_WORDS, '').trim();
    }
  }
  return {
    baseTitle: titleParts.join(' '),
    version: detectVersion(versionLabels),
    versionLabel: versionLabels.join(' '),
    featuredArtists,
    filmTitle,
  };
}

function detectVersion(qualifiers: string[]): SongVersion {
  const match = VERSION_PATTERNS.find(([, pattern]) =>
    qualifiers.some(qualifier => pattern.test(qualifier)),
  );
  return match ? match[0] : 'studio';
}
