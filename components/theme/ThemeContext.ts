import { asyncNoop } from 'es-toolkit';
import { createContext } from 'react';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type AppearanceSetting = (typeof APPEARANCES)[number];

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
