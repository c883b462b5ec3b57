import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { AccentName } from '../../theme/themes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. Each segment has the role `radio`. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accent?: AccentName;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  accent = 'primary',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'button' : 'label'}
              tone={isSelected ? accent : 'muted'}
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.button + TRACK_PADDING,
    backgroundColor: accents.neutral.tint,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.panel, borderColor: colors.border },
}));
