import type { ReactElement } from 'react';
import { IconButton } from '@/components/common/IconButton';

export function DeleteButton({ noun, onPress }: { noun: string; onPress(): void }): ReactElement {
  return (
    <IconButton
      icon="trash-can-outline"
      variant="danger"
      accessibilityLabel={`Delete ${noun}`}
      onPress={onPress}
    />
  );
}
