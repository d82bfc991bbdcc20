import type { GenerateRequest } from '../../model/generation';
import type { GenreId } from '../../model/genre';
import { DEFAULT_LANGUAGE, type ChartKey } from '../neighbours/ArtistGraph';
import type { Reference } from './findReferences';

const MAINSTREAM_GENRES: GenreId[] = [
  'pop',
  'rock',
  'hip-hop',
  'dance',
  'indie',
];
/** A regional genre is mainstream only in its own languages. */
const LANGUAGES_BY_REGIONAL_GENRE = new Map([
  ['latin', ['es', 'pt']],
  ['asian-pop', ['ja', 'ko', 'zh']],
  ['world', ['hi', 'ms', 'tr']],
]);
/** Regions where devices are often set to English, but most music is in another language. */
const LANGUAGE_BY_REGION = new Map([
  ['in', 'hi'],
  ['my', 'ms'],
]);

/** Returns the charts of the selected genres, else those of `references`, else the locale's mainstream. */
export function selectCharts(
  { tuning, locale }: Pick<GenerateRequest, 'tuning' | 'locale'>,
  references: Reference[],
): ChartKey[] {
  const languages =
    references.length > 0
      ? references.map(({ language }) => language)
      : [DEFAULT_LANGUAGE, getMusicLanguage(locale)];
  const choices = [
    tuning.genres.flatMap(genre =>
      (LANGUAGES_BY_REGIONAL_GENRE.get(genre) ?? languages).map(language => ({
        language,
        genre,
      })),
    ),
    references.flatMap(({ language, genres }) =>
      genres.map(genre => ({ language, genre })),
    ),
    languages.flatMap(listMainstreamCharts),
  ];
  const keys = choices.find(choice => choice.length > 0) ?? [];
  const keysByName = new Map(
    keys.map(key => [`${key.language} ${key.genre}`, key]),
  );
  return [...keysByName.values()].filter(
    ({ genre }) => !tuning.excludedGenres.includes(genre),
  );
}

function listMainstreamCharts(language: string): ChartKey[] {
  const regionalGenres = [...LANGUAGES_BY_REGIONAL_GENRE]
    .filter(([, languages]) => languages.includes(language))
    .map(([genre]) => genre);
  return [...MAINSTREAM_GENRES, ...regionalGenres].map(genre => ({
    language,
    genre,
  }));
}

function getMusicLanguage(locale = DEFAULT_LANGUAGE): string {
  // Hermes has no Intl.Locale.
  const [language, region] = locale.toLowerCase().split(/[-_]/);
  return LANGUAGE_BY_REGION.get(region) ?? language;
}
