import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getToneColor, type AccentName } from '../../theme/themes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../visual/Icon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `text` has no box and no side padding: a link-like action. */
  variant?: 'filled' | 'outlined' | 'destructive' | 'text';
  accent?: AccentName;
  icon?: LucideIcon;
  /** A spinner replaces the label, and presses are ignored. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Accessible name, when the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  accent = variant === 'destructive' ? 'error' : 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isFilled = variant === 'filled' || variant === 'destructive';
  const tone = isFilled ? 'onAccent' : accent;
  return (
    <ScalePressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      isDimmedWhenDisabled={!isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'text' && styles.box,
        isFilled && { backgroundColor: theme.accents[accent].fill },
        variant === 'outlined' && {
          borderWidth: 1,
          borderColor: theme.colors.strongBorder,
        },
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <Icon icon={icon} tone={tone} />}
        <AppText variant="button" tone={tone} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={getToneColor(theme, tone)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  box: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
