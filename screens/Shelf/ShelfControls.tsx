import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ActionSheet } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MODE_OPTIONS } from '../../components/modeOptions';
import { SearchField } from '../../components/SearchField';
import { SelectableFrame } from '../../components/SelectableFrame';
import type { SortOrder } from '../../domain/shelf/sortPlaylists';
import type { Mode } from '../../model/playlist';
import { Column, Row } from '../../theme/layout';
import { Body, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';

export interface ShelfFilters {
  query: string;
  mode: Mode | 'all';
}

export const DEFAULT_FILTERS: ShelfFilters = {
  query: '',
  mode: 'all',
};

const MODE_FILTER_OPTIONS = [
  { value: 'all', label: 'All' } as const,
  ...MODE_OPTIONS,
];

const SORT_OPTIONS: { sortOrder: SortOrder; label: string; icon: IconName }[] =
  [
    { sortOrder: 'recent', label: 'Recently edited', icon: 'history' },
    { sortOrder: 'title', label: 'Name', icon: 'sort-alphabetical-ascending' },
    { sortOrder: 'tempo', label: 'Slowest first', icon: 'metronome' },
    { sortOrder: 'length', label: 'Shortest first', icon: 'timer-outline' },
  ];

interface ShelfControlProps {
  filters: ShelfFilters;
  onChange(changes: Partial<ShelfFilters>): void;
}

interface ShelfSearchProps extends ShelfControlProps {
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
}

export function ShelfSearch({
  filters,
  onChange,
  sortOrder: selectedSortOrder,
  onSort,
}: ShelfSearchProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  const [isSorting, setIsSorting] = useState(false);
  return (
    <Row $gap="sm">
      <Column $grow>
        <SearchField
          label={isNarrow ? 'Search' : 'Search playlists and songs'}
          value={filters.query}
          onChange={query => onChange({ query })}
        />
      </Column>
      <IconButton
        variant="outlined"
        icon="sort"
        label="Sort"
        onPress={() => setIsSorting(true)}
      />
      {isSorting && (
        <ActionSheet
          title="Sort by"
          actions={SORT_OPTIONS.map(({ sortOrder, ...option }) => ({
            ...option,
            isSelected: sortOrder === selectedSortOrder,
            onPress: () => onSort(sortOrder),
          }))}
          onClose={() => setIsSorting(false)}
        />
      )}
    </Row>
  );
}

export function ModeFilter({
  filters,
  onChange,
}: ShelfControlProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  return (
    <Row
      role="radiogroup"
      aria-label="Filter by mode"
      $gap={isNarrow ? 'xs' : 'sm'}
      $wrap
    >
      {MODE_FILTER_OPTIONS.map(({ value, label }) => {
        const isSelected = value === filters.mode;
        return (
          <ModeOption
            key={value}
            role="radio"
            aria-label={`${label} playlists`}
            aria-checked={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange({ mode: value })}
          >
            <Body
              $weight="medium"
              $color={isSelected ? 'accent' : 'textPrimary'}
              maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            >
              {label}
            </Body>
          </ModeOption>
        );
      })}
    </Row>
  );
}

const ModeOption = styled(SelectableFrame)`
  flex-grow: 1;
`;
