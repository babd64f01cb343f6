import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';

interface NoMatchCardProps {
  hasQuery: boolean;
  onShowAll(): void;
}

/** A card at the top of the list, where the search keyboard doesn't cover it. */
export function NoMatchCard({ hasQuery, onShowAll }: NoMatchCardProps): ReactElement {
  return (
    <Card>
      <EmptyState
        isCompact
        icon="magnify"
        title="No matching documents"
        message={
          hasQuery ? 'Try part of a name, address or reference.' : 'Try another type or status.'
        }
        action={{ label: 'Show all documents', onPress: onShowAll }}
      />
    </Card>
  );
}
