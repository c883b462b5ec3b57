import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { ScalePressable } from '../../components/shared/ScalePressable';
import { Icon } from '../../components/visual/Icon';
import { useAppStore } from '../../hooks/useAppContext';
import { useDateText } from '../../hooks/useDateText';
import { SPACING } from '../../theme/tokens';
import type { PromptRun } from '../../types/promptRun';
import { truncateText } from '../../utils/text';
import { formatParams, formatTemplate } from './runLabels';

const PREVIEW_LENGTH = 120;

interface RunListItemProps {
  run: PromptRun;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function RunListItem({
  run,
  isChecked,
  onPress,
}: RunListItemProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const { dayAndTime } = useDateText(run.createdAt);
  const isShown = useAppStore('promptLab', state =>
    state.shownRunIds.includes(run.id),
  );
  const template = formatTemplate(run, t);
  const input = truncateText(run.input.trim(), PREVIEW_LENGTH).replace(
    /\s+/g,
    ' ',
  );
  const details = [formatParams(run, t)[0], run.modelName, dayAndTime].join(
    ' · ',
  );
  return (
    <ScalePressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-selected={isChecked === undefined && isShown}
      aria-label={t('history.rowName', { number: run.number, template, input })}
      accessibilityHint={details}
      onPress={() => onPress()}
    >
      <Panel
        accent={(isChecked ?? isShown) ? 'promptLab' : undefined}
        style={styles.row}
      >
        {isChecked !== undefined && (
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            size={22}
            tone={isChecked ? 'promptLab' : 'muted'}
          />
        )}
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant="pill" tone="promptLab">
              {t('runName', { number: run.number })}
            </AppText>
            <AppText variant="caption" tone="muted">
              {template}
            </AppText>
          </View>
          <AppText variant="label" numberOfLines={2}>
            {input}
          </AppText>
          <AppText variant="caption" tone="muted">
            {details}
          </AppText>
        </View>
      </Panel>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
