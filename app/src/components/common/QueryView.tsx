import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { FadeIn } from './FadeIn';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query hook's result that the loading components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  skeletonCardCount?: number;
}

/** What to show while a query has no data: a skeleton, or its error with Retry. */
export function QueryFallback({ query, skeletonCardCount }: QueryFallbackProps) {
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton cardCount={skeletonCardCount} />;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>) {
  const data = fallbackProps.query.currentData;
  return data === undefined ? (
    <QueryFallback {...fallbackProps} />
  ) : (
    <FadeIn>{children(data)}</FadeIn>
  );
}
