import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { Icon } from '../visual/Icon';
import { IconCircle } from '../visual/IconCircle';
import { AppText } from './AppText';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

export interface ListRowProps extends Pick<
  ScalePressableProps,
  'role' | 'aria-checked' | 'isDisabled' | 'style'
> {
  /** Also the accessible name of a pressable row. */
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Colour of the icon circle. `error` also colours the title. */
  accent?: AccentName;
  /** The current value, in muted text at the right. */
  value?: string;
  /** At the right end. A pressable row defaults to a chevron; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Has no side padding: place it in a Panel or a Sheet, with a Divider between rows. */
export function ListRow({
  title,
  description,
  icon,
  accent = 'neutral',
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} tone="muted" />,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const { isNarrow } = useBreakpoint();
  const content = (
    <>
      {icon && !isNarrow && (
        <IconCircle icon={icon} accent={accent} size={36} />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="label"
            tone={accent === 'error' ? 'error' : 'text'}
            style={styles.shrinking}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText tone="muted" style={styles.shrinking}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <ScalePressable
      {...pressableProps}
      aria-label={title}
      accessibilityHint={[value, description].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
});
