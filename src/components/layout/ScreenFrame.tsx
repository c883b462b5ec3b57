import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BottomBar } from './BottomBar';
import { GridBackdrop } from './GridBackdrop';

interface ScreenFrameProps {
  /** An AppBar. Without one the content starts below the status bar. */
  appBar?: ReactNode;
  /** Placed in a BottomBar, which stays above the keyboard. */
  bottomBar?: ReactNode;
  hasGrid?: boolean;
  /** Fills the space between the bars, inside the safe area. Use ScreenScroll for margins and scrolling. */
  children: ReactNode;
}

/** The root of every screen: page colour, safe areas and keyboard avoidance. */
export function ScreenFrame({
  appBar,
  bottomBar,
  hasGrid = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: appBar ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    // The keyboard covers the bottom inset, so that much less room is needed.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {appBar}
      <View style={[styles.fill, safeAreaStyle]}>
        {hasGrid && <GridBackdrop />}
        <View style={styles.fill}>{children}</View>
        {bottomBar && <BottomBar>{bottomBar}</BottomBar>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
}));
