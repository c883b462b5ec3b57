import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashFallback } from '../components/shared/CrashFallback';
import { NoticeHost } from '../components/shared/NoticeHost';
import { useAppStore, useServices } from '../hooks/useAppContext';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppNavigation } from './navigation/AppNavigation';

/** The interface providers around the screens. */
export function AppShell(): ReactElement {
  const { display } = useServices();
  const themeMode = useAppStore('settings', state => state.themeMode);
  useEffect(() => void display.setThemeMode(themeMode), [display, themeMode]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider mode={themeMode}>
            <ErrorBoundary
              FallbackComponent={CrashFallback}
              onError={() => display.hideSplash()}
            >
              <AppNavigation onReady={() => display.hideSplash()} />
            </ErrorBoundary>
            <NoticeHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
