import { FlashList } from '@shopify/flash-list';
import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import styled from 'styled-components/native';
import { filterByWords } from '../domain/filterByWords';
import { Gutter } from '../theme/layout';
import { SPACING } from '../theme/themes';
import { EmptyState, NO_MATCHES_EXPLANATION } from './EmptyState';
import { DISABLED_SCROLL_ANCHORING } from './scrollAnchoring';
import { SearchField } from './SearchField';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_ITEM_COUNT = 12;

interface SearchableListProps<Item> {
  items: Item[];
  searchLabel: string;
  /** Its identity must be stable. */
  getSearchText(item: Item): string;
  renderItem(item: Item, index: number, visibleItems: Item[]): ReactElement;
  /** Hidden during a search, so that the results stay above the keyboard. */
  header?: ReactNode;
}

/** A virtualised list that shows the items whose text contains every typed word. */
export function SearchableList<Item extends { id: string }>({
  items,
  searchLabel,
  getSearchText,
  renderItem,
  header,
}: SearchableListProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const visibleItems = useMemo(
    () => filterByWords(items, query, getSearchText),
    [items, query, getSearchText],
  );
  const isSearchable =
    items.length >= MIN_SEARCHABLE_ITEM_COUNT || searchText !== '';

  return (
    <FlashList
      data={visibleItems}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Gutter>{renderItem(item, index, visibleItems)}</Gutter>
      )}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Header $gap="md">
          {searchText === '' && header}
          {isSearchable && (
            <SearchField
              label={searchLabel}
              value={searchText}
              onChange={setSearchText}
            />
          )}
        </Header>
      }
      ListEmptyComponent={<EmptyState {...NO_MATCHES_EXPLANATION} />}
    />
  );
}

const Header = styled(Gutter)`
  margin-bottom: ${SPACING.sm}px;
`;
