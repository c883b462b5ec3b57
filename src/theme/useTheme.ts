import { createContext, useContext } from 'react';
import { THEMES, type Theme } from './themes';

export const ActiveThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ActiveThemeContext);
}
