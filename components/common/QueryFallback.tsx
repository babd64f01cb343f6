import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The part of a query hook's result that a screen reads. */
export interface QueryState<Data = unknown> {
  data?: Data;
  error?: { message?: string };
  refetch(): unknown;
}

interface QueryFallbackProps {
  query: QueryState;
  errorTitle?: string;
  isCompact?: boolean;
}

/** Stands where the data of `query` belongs: its error with a retry, or else a spinner. */
export function QueryFallback({
  query,
  errorTitle = 'Couldn’t load this',
  isCompact,
}: QueryFallbackProps): ReactElement {
  if (!query.error) return <LoadingState />;

  return (
    <ErrorState
      title={errorTitle}
      message={query.error.message ?? ''}
      onRetry={query.refetch}
      isCompact={isCompact}
    />
  );
}
