import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getToneColor, type AccentName, type Tone } from '../../theme/themes';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../visual/Icon';
import { ScalePressable } from './ScalePressable';

export interface IconButtonProps {
  icon: LucideIcon;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  /** `circle` is tinted, `filled` is solid, `plain` is the bare icon, and `outlined` matches an outlined Button. */
  variant?: 'circle' | 'filled' | 'plain' | 'outlined';
  /** Neutral when absent. */
  accent?: AccentName;
  /** Diameter of the circle. The touch target is never below 44. */
  size?: number;
  isIconFilled?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  accent,
  size = variant === 'outlined' ? MIN_TOUCH_SIZE : 36,
  isIconFilled = false,
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { tint, border } = theme.accents[accent ?? 'neutral'];
  const appearances: Record<typeof variant, { tone: Tone; style?: ViewStyle }> =
    {
      circle: {
        tone: accent ?? 'overline',
        style: { backgroundColor: tint, borderColor: border, borderWidth: 1 },
      },
      filled: {
        tone: 'onAccent',
        style: { backgroundColor: theme.accents[accent ?? 'primary'].fill },
      },
      plain: { tone: accent ?? 'muted' },
      outlined: { tone: accent ?? 'overline', style: styles.outlined },
    };
  const { tone, style: shapeStyle } = appearances[variant];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      isDimmedWhenDisabled={!isBusy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.shape, { width: size, height: size }, shapeStyle]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={getToneColor(theme, tone)} />
        ) : (
          <Icon
            icon={icon}
            tone={tone}
            size={Math.max(18, Math.round(size * 0.42))}
            isFilled={isIconFilled}
          />
        )}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  outlined: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
}));
