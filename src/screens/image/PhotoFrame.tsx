import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { THEMES } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';

const SIDE_BAR_WIDTH = 180;

interface PhotoFrameProps {
  title: string;
  /** Below the picture, or beside it in landscape. */
  controls?: ReactNode;
  children: ReactNode;
}

/** A screen that is dark in both themes, so that nothing competes with the picture. */
export function PhotoFrame({
  title,
  controls,
  children,
}: PhotoFrameProps): ReactElement {
  const navigation = useNavigation();
  const { isLandscape } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  const bottomBar = isLandscape ? undefined : controls;
  return (
    <ThemeProvider mode="dark">
      <ScreenFrame
        appBar={<AppBar title={title} onBack={navigation.goBack} />}
        bottomBar={bottomBar}
      >
        {/* Without a bottom bar, the picture extends under the home indicator. */}
        <View style={[styles.row, !bottomBar && { marginBottom: -bottom }]}>
          <View style={styles.picture}>{children}</View>
          {isLandscape && controls && (
            <View style={styles.sideBar}>{controls}</View>
          )}
        </View>
      </ScreenFrame>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: THEMES.dark.colors.bar,
  },
  picture: { flex: 1, overflow: 'hidden' },
  sideBar: {
    width: SIDE_BAR_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
