import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { z } from 'zod';
import { APPEARANCES, type AppearanceSetting } from '@/domain/settings/appearance';
import { createPaperTheme } from './createPaperTheme';
import { ThemeContext, type ThemeState } from './ThemeContext';

const STORAGE_KEY = 'appearance';
const appearanceSchema = z.enum(APPEARANCES).catch('system');

/** Renders nothing until the stored appearance is read, so the first frame has the right colours. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [appearance, setAppearance] = useState<AppearanceSetting | null>(null);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (storedValue) => setAppearance(appearanceSchema.parse(storedValue)),
      () => setAppearance('system'),
    );
  }, []);

  // The keyboard, pickers and share sheet follow the native colour scheme.
  useEffect(() => {
    if (appearance) Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  const themeState = useMemo<ThemeState | null>(
    () =>
      appearance && {
        appearance,
        isDark,
        setAppearance: (nextAppearance) => {
          setAppearance(nextAppearance);
          return AsyncStorage.setItem(STORAGE_KEY, nextAppearance);
        },
      },
    [appearance, isDark],
  );

  if (!themeState) return null;

  return (
    <ThemeContext value={themeState}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
