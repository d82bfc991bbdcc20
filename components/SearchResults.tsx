import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Column } from '../theme/layout';
import { EmptyState, NO_MATCHES_EXPLANATION } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';
import { SkeletonRows } from './Skeleton';

interface SearchResultsProps<Result> {
  search: UseQueryResult<Result[]>;
  renderResult(result: Result): ReactElement;
}

/** The results of a catalogue search, or its loading, error or empty state. */
export function SearchResults<Result>({
  search: { data, error, refetch },
  renderResult,
}: SearchResultsProps<Result>): ReactElement {
  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <SkeletonRows label="Searching" />;
  }
  if (data.length === 0) {
    return <EmptyState {...NO_MATCHES_EXPLANATION} />;
  }
  return <Column>{data.map(renderResult)}</Column>;
}
