import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { AccentName } from '../../theme/themes';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface PanelProps extends ViewProps {
  /** Tints the background and the border. */
  accent?: AccentName;
}

/** A flat bordered surface with a padding of 12 and a gap of 8. Wrap it in ScalePressable to make it a control. */
export function Panel({
  accent,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const { accents } = useTheme();
  const styles = useStyles();
  const tintStyle = accent && {
    backgroundColor: accents[accent].surface,
    borderColor: accents[accent].border,
  };
  return <View {...viewProps} style={[styles.panel, tintStyle, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
