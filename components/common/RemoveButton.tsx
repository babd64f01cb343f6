import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

interface RemoveButtonProps {
  accessibilityLabel: string;
  onPress(): unknown;
}

export function RemoveButton(props: RemoveButtonProps): ReactElement {
  return <IconButton icon="trash-can-outline" variant="danger" {...props} />;
}
