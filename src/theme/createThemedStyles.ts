import { StyleSheet } from 'react-native';
import type { Theme } from './themes';
import { useTheme } from './useTheme';

/**
 * Returns a hook for a stylesheet that is built once per theme.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({ row: { borderColor: colors.border } }));
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create<Styles>(
      buildStyles(theme),
    ));
  };
}
