import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { isBlank } from '@/domain/format/text';

export function NoPhrases({
  query,
  isCompact,
}: {
  query: string;
  isCompact?: boolean;
}): ReactElement {
  if (!isBlank(query)) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="magnify"
        title="No matching phrases"
        message="Try fewer or different words."
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      icon="message-text-outline"
      title="No saved phrases"
      message="Save wording that you use often, then insert it with one tap."
    />
  );
}
