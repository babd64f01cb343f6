import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { useColors } from '@/components/theme/useColors';
import type { ColorName } from '@/constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so the enclosing control carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();

  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
