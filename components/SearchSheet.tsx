import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Column } from '../theme/layout';
import { Caption, Label } from '../theme/text';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { Sheet } from './Sheet';

interface SearchSheetProps<Result> {
  title: string;
  searchLabel: string;
  useSearch(text: string): UseQueryResult<Result[]>;
  renderResult(result: Result): ReactElement;
  /** Shown while the search text is blank. */
  suggestions?: { title: string; results: Result[] };
  onClose(): void;
}

export function SearchSheet<Result>({
  title,
  searchLabel,
  useSearch,
  renderResult,
  suggestions,
  onClose,
}: SearchSheetProps<Result>): ReactElement {
  const [text, setText] = useState('');
  const search = useSearch(text);
  const initialContent = suggestions?.results.length ? (
    <Column $gap="xs">
      <Label role="heading">{suggestions.title}</Label>
      {suggestions.results.map(renderResult)}
    </Column>
  ) : (
    <Caption $align="center">Results appear as you type.</Caption>
  );
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label={searchLabel}
        value={text}
        onChange={setText}
      />
      {text.trim() === '' ? (
        initialContent
      ) : (
        <SearchResults search={search} renderResult={renderResult} />
      )}
    </Sheet>
  );
}
