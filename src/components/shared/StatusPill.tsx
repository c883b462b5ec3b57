import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { AccentName } from '../../theme/themes';
import { RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { PulsingDots } from '../visual/PulsingDots';
import { AppText } from './AppText';

interface StatusPillProps {
  label: string;
  accent?: AccentName;
  /** Three pulsing dots replace the dot. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  accent = 'neutral',
  isBusy = false,
  style,
}: StatusPillProps): ReactElement {
  const { color, tint, border } = useTheme().accents[accent];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: tint, borderColor: border },
        style,
      ]}
    >
      {isBusy ? (
        <PulsingDots tone={accent} size={3} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <AppText
        variant="pill"
        tone={accent}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
