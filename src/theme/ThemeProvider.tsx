import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '../types/settings';
import { THEMES } from './themes';
import { ActiveThemeContext } from './useTheme';

interface ThemeProviderProps {
  mode: Settings['themeMode'];
  children: ReactNode;
}

/** Supplies the theme, and keeps the status bar legible on it. */
export function ThemeProvider({
  mode,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  return (
    <ActiveThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ActiveThemeContext>
  );
}
