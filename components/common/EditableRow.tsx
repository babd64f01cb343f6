import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

interface EditableRowProps {
  accessibilityLabel: string;
  isReadOnly: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button in a draft, and plain content in a read-only document. */
export function EditableRow({
  accessibilityLabel,
  isReadOnly,
  onPress,
  ...viewProps
}: EditableRowProps): ReactElement {
  if (isReadOnly) return <View accessible aria-label={accessibilityLabel} {...viewProps} />;
  return <Touchable aria-label={accessibilityLabel} onPress={onPress} {...viewProps} />;
}
