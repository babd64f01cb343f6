import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { isBlank } from '@/domain/format/text';

export function NoPhrases({ query }: { query: string }): ReactElement {
  if (!isBlank(query)) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title="No matching phrases"
        message="Try fewer or different words."
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="comment-text-outline"
      title="No saved phrases"
      message="Save wording that you use often, then insert it with one tap."
    />
  );
}
