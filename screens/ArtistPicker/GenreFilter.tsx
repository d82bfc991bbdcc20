import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useGenres } from '../../stores/catalogQueries';
import { SIZES, SPACING } from '../../theme/themes';

interface GenreFilterProps {
  genreId: string | null;
  onChange(genreId: string | null): void;
}

/** A row of genres that scrolls to the edges of the screen. At most one is selected. */
export function GenreFilter({
  genreId,
  onChange,
}: GenreFilterProps): ReactElement | null {
  const { data: genres = [], isPending } = useGenres();
  if (!isPending && genres.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {genres.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === genreId}
          onChange={isSelected => onChange(isSelected ? id : null)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    minHeight: SIZES.touchTarget,
    marginHorizontal: -SPACING.lg,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
