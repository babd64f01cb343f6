import { asyncNoop } from 'es-toolkit';
import { createContext } from 'react';
import type { AppearanceSetting } from '@/domain/settings/appearance';

export interface ThemeState {
  appearance: AppearanceSetting;
  isDark: boolean;
  setAppearance(appearance: AppearanceSetting): Promise<void>;
}

export const ThemeContext = createContext<ThemeState>({
  appearance: 'system',
  isDark: false,
  setAppearance: asyncNoop,
});
