import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { AccentName } from '../../theme/themes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../visual/Icon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Shows only the icon; the label remains the accessible name. */
  isLabelHidden?: boolean;
  /** Draws the chip in `accent`. Every role but `button` also reports it as checked. */
  isSelected?: boolean;
  accent?: AccentName;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isDisabled?: boolean;
  /** Accessible name, when the label alone is ambiguous. */
  'aria-label'?: string;
  accessibilityHint?: string;
}

/** A 34-point capsule inside a 44-point target, so wrapped rows need only a `columnGap`. */
export function Chip({
  label,
  onPress,
  icon,
  isLabelHidden = false,
  isSelected = false,
  accent = 'primary',
  role = 'button',
  'aria-label': accessibleName = label,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { color, tint } = useTheme().accents[accent];
  const tone = isSelected ? accent : 'text';
  return (
    <ScalePressable
      {...pressableProps}
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.capsule,
          isSelected && { backgroundColor: tint, borderColor: color },
        ]}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        {!isLabelHidden && (
          <AppText
            variant="label"
            tone={tone}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  label: { flexShrink: 1 },
}));
