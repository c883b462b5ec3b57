import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useBreakpoint } from '../../theme/useBreakpoint';

interface TwoPaneProps {
  /** The left pane, rendered only from 700 points. Below that, show its content elsewhere (see `useBreakpoint`). */
  side: ReactNode;
  sideWidth?: DimensionValue;
  /** The main pane, which keeps its state when the window is resized. */
  children: ReactNode;
}

export function TwoPane({
  side,
  sideWidth = '42%',
  children,
}: TwoPaneProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.row}>
      {isWide && side && (
        <View
          style={[
            styles.side,
            { width: sideWidth, marginBottom: -bottom, paddingBottom: bottom },
          ]}
        >
          {side}
        </View>
      )}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  side: { borderRightWidth: 1, borderRightColor: colors.border },
  main: { flex: 1 },
}));
