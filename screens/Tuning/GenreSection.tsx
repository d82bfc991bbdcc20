import { memo, useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { getGenres } from '../../model/genre';
import { useGenres } from '../../stores/catalogQueries';
import { Column, Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import type { TuningSectionProps } from './TuningSectionProps';

const COLLAPSED_GENRE_COUNT = 7;

export const GenreSection = memo(function GenreSectionView({
  genres: selectedIds,
  excludedGenres,
  deviceSongsOnly,
  onChange,
}: TuningSectionProps<
  'genres' | 'excludedGenres' | 'deviceSongsOnly'
>): ReactElement {
  const {
    data: sourceGenres = [],
    error,
    isPending,
    isSuccess,
    refetch,
  } = useGenres(deviceSongsOnly);
  const [isExpanded, setIsExpanded] = useState(false);
  // A selected genre stays removable when the music source no longer has it.
  const genres = [
    ...sourceGenres,
    ...getGenres(
      selectedIds.filter(
        genreId => !sourceGenres.some(({ id }) => id === genreId),
      ),
    ),
  ];
  const visibleGenres = genres.filter(
    ({ id }, index) =>
      isExpanded || index < COLLAPSED_GENRE_COUNT || selectedIds.includes(id),
  );

  function selectGenre(genreId: string, isSelected: boolean): void {
    onChange({
      genres: isSelected
        ? [...selectedIds, genreId]
        : selectedIds.filter(id => id !== genreId),
      excludedGenres: excludedGenres.filter(id => id !== genreId),
    });
  }

  return (
    <Column $gap="xs">
      <SectionHeader title="Genres">
        {genres.length > COLLAPSED_GENRE_COUNT && (
          <TextButton
            label={isExpanded ? 'Fewer' : `All ${genres.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      {isPending && (
        <Skeleton label="Loading genres">
          <Column $gap="sm">
            <SkeletonBlock $height={SIZES.touchTarget} />
            <SkeletonBlock $height={SIZES.touchTarget} $width="70%" />
          </Column>
        </Skeleton>
      )}
      <ErrorNotice error={error} onRetry={refetch} />
      {isSuccess && genres.length === 0 && (
        <Caption>These songs have no genres yet.</Caption>
      )}
      <Row $gap="sm" $wrap>
        {visibleGenres.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onChange={isSelected => selectGenre(id, isSelected)}
          />
        ))}
      </Row>
    </Column>
  );
});
