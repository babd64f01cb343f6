import { useContext } from 'react';
import { ThemeContext, type ThemeState } from './ThemeContext';

export function useAppearance(): ThemeState {
  return useContext(ThemeContext);
}
