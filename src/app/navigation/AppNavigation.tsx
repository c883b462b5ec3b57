import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { SheetProvider } from '../../components/shared/SheetProvider';
import { useTheme } from '../../theme/useTheme';
import { RootNavigator } from './RootNavigator';

interface AppNavigationProps {
  onReady: () => void;
}

export function AppNavigation({ onReady }: AppNavigationProps): ReactElement {
  const { scheme, colors } = useTheme();
  // The navigator paints this background during transitions.
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      {/* Inside the container, so that the content of a sheet can navigate. */}
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </NavigationContainer>
  );
}
