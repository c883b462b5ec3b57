import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { MaxFontScaleContext } from '../shared/fontScaleContext';

/**
 * The bar for a composer or a screen's main action, with the page margins. Its
 * background extends under the home indicator, so it can be the last child of a
 * ScreenFrame or of a pane.
 */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { pageMargin } = useBreakpoint();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingHorizontal: pageMargin,
          paddingBottom: bottom + SPACING.sm,
          marginBottom: -bottom,
        },
      ]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
