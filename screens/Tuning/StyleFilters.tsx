import { memo, type ReactElement } from 'react';
import { ListCard } from '../../components/ListRow';
import { formatDecades, formatGenres } from '../../domain/format/tuningText';
import { GENRE_IDS, getGenres } from '../../model/genre';
import { useGenres } from '../../stores/catalogQueries';
import { Caption } from '../../theme/text';
import { ChipSheetRow } from './ChipSheetRow';
import type { TuningSectionProps } from './TuningSectionProps';

const FIRST_DECADE = 1950;

export const StyleFilters = memo(function StyleFiltersView({
  decades,
  genres,
  excludedGenres,
  deviceSongsOnly,
  onChange,
}: TuningSectionProps<
  'decades' | 'genres' | 'excludedGenres' | 'deviceSongsOnly'
>): ReactElement {
  const sourceGenreIds =
    useGenres(deviceSongsOnly).data?.map(({ id }) => id) ?? GENRE_IDS;
  const genreOptions = getGenres([...sourceGenreIds, ...excludedGenres]).map(
    ({ id, name }) => ({ value: id, label: name }),
  );

  function excludeGenres(genreIds: string[]): void {
    onChange({
      excludedGenres: genreIds,
      genres: genres.filter(id => !genreIds.includes(id)),
    });
  }

  return (
    <ListCard>
      <ChipSheetRow
        label="Leave out"
        summary={formatGenres(excludedGenres) || 'Nothing'}
        options={genreOptions}
        values={excludedGenres}
        onChange={excludeGenres}
      >
        <Caption>
          No songs from these genres, except by the artists you add in Tuning.
        </Caption>
      </ChipSheetRow>
      <ChipSheetRow
        label="Decades"
        summary={formatDecades(decades) || 'Any'}
        options={listDecades().map(decade => ({
          value: decade,
          label: formatDecades([decade]),
        }))}
        values={decades}
        onChange={values => onChange({ decades: values })}
      >
        <Caption>
          Songs with no known year are left out when you choose a decade.
        </Caption>
      </ChipSheetRow>
    </ListCard>
  );
});

function listDecades(): number[] {
  const decadeCount =
    Math.floor((new Date().getFullYear() - FIRST_DECADE) / 10) + 1;
  return Array.from(
    { length: decadeCount },
    (_, index) => FIRST_DECADE + 10 * index,
  );
}
