import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { ScalePressable } from '../../../components/shared/ScalePressable';
import { Icon } from '../../../components/visual/Icon';
import { IconCircle } from '../../../components/visual/IconCircle';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { useBreakpoint } from '../../../theme/useBreakpoint';
import type { SkillVisual } from '../skillVisuals';

export interface StepHeaderProps extends SkillVisual {
  /** The skill's name. */
  overline: string;
  /** Without a title the header is a slim caption for the content below it. */
  title?: string;
  description?: string;
  /** A status pill or the card's action. */
  trailing?: ReactNode;
  onShowDetails: () => void;
}

/** The top row of every tool card. A press shows the call's arguments and result. */
export function StepHeader({
  icon,
  accent,
  overline,
  title,
  description,
  trailing,
  onShowDetails,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation('skills');
  const { isNarrow } = useBreakpoint();
  const isSlim = title === undefined;
  return (
    <View
      style={[
        isNarrow && !isSlim ? styles.column : styles.row,
        isSlim && styles.slim,
      ]}
    >
      <ScalePressable
        aria-label={[overline, title, description].filter(Boolean).join('. ')}
        accessibilityHint={t('step.details')}
        onPress={() => onShowDetails()}
        style={[styles.row, styles.target]}
      >
        <IconCircle icon={icon} accent={accent} size={isSlim ? 26 : 40} />
        <View style={styles.text}>
          <View style={styles.overline}>
            <AppText
              variant="overline"
              tone={accent}
              numberOfLines={2}
              style={styles.shrinking}
            >
              {overline}
            </AppText>
            <Icon icon={ChevronRight} size={13} tone={accent} />
          </View>
          {!isSlim && (
            <AppText variant="title" numberOfLines={4}>
              {title}
            </AppText>
          )}
          {description !== undefined && (
            <AppText tone="muted">{description}</AppText>
          )}
        </View>
      </ScalePressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { gap: SPACING.sm },
  slim: { marginVertical: -SPACING.sm },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, gap: 2 },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinking: { flexShrink: 1 },
  trailing: { flexDirection: 'row' },
});
