import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SearchField } from '../../components/SearchField';
import { SearchResults } from '../../components/SearchResults';
import { Sheet } from '../../components/Sheet';
import { Caption } from '../../theme/text';

interface SearchSheetProps<Result> {
  title: string;
  searchLabel: string;
  useSearch(text: string): UseQueryResult<Result[]>;
  renderResult(result: Result): ReactElement;
  onClose(): void;
}

export function SearchSheet<Result>({
  title,
  searchLabel,
  useSearch,
  renderResult,
  onClose,
}: SearchSheetProps<Result>): ReactElement {
  const [text, setText] = useState('');
  const search = useSearch(text);
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label={searchLabel}
        value={text}
        onChange={setText}
      />
      {text.trim() === '' ? (
        <Caption $align="center">Results appear as you type.</Caption>
      ) : (
        <SearchResults search={search} renderResult={renderResult} />
      )}
    </Sheet>
  );
}
