import type { IconName } from './Icon';

export interface LabelledAction {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
