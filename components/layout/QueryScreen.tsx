import type { ReactElement } from 'react';
import { QueryFallback, type QueryState } from '@/components/common/QueryFallback';
import { DetailScreen } from './DetailScreen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data | null>;
  children(data: Data): ReactElement;
}

/** Shows a loading or error screen until `query` has data, and then the screen that needs it. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data) return children(query.data);

  return (
    <DetailScreen title={title}>
      <QueryFallback query={query} />
    </DetailScreen>
  );
}
