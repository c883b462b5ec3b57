import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Divider } from '../../components/shared/Divider';
import { Panel } from '../../components/shared/Panel';
import { StatusPill } from '../../components/shared/StatusPill';
import type { OutputSegment } from '../../services/promptLab/compareOutputs';
import { applyOpacity } from '../../theme/color';
import type { AccentName } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { useTheme } from '../../theme/useTheme';
import type { PromptRun } from '../../types/promptRun';
import { ExactPromptSheet } from './ExactPromptSheet';
import { formatParams, formatSpeed, formatTemplate } from './runLabels';

const MARK_OPACITY = 0.24;

interface ComparisonColumnProps {
  run: PromptRun;
  otherRun: PromptRun;
  segments: OutputSegment[];
  accent: AccentName;
}

export function ComparisonColumn({
  run,
  otherRun,
  segments,
  accent,
}: ComparisonColumnProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const markStyle = {
    backgroundColor: applyOpacity(
      useTheme().accents[accent].color,
      MARK_OPACITY,
    ),
  };
  const { isNarrow } = useBreakpoint();
  const [isPromptShown, setIsPromptShown] = useState(false);
  const listSettings = (subject: PromptRun): string[] => [
    subject.modelName,
    formatTemplate(subject, t),
    ...formatParams(subject, t),
  ];
  const otherSettings = listSettings(otherRun);
  const name = t('runName', { number: run.number });
  const status = {
    done: [],
    streaming: [],
    stopped: [t('stopped')],
    error: [t('failed')],
  }[run.status];
  return (
    <Panel
      role="article"
      aria-label={name}
      accent={accent}
      style={!isNarrow && styles.column}
    >
      <StatusPill label={name} accent={accent} style={styles.start} />
      <View>
        {listSettings(run).map((value, index) => {
          const isDifferent = value !== otherSettings[index];
          return (
            <AppText
              key={index}
              variant="mono"
              tone={isDifferent ? accent : 'muted'}

              aria-label={
                isDifferent ? t('comparison.differs', { value }) : undefined
              }
              style={isDifferent && styles.differentSetting}
            >
              {value}
            </AppText>
          );
        })}
      </View>
      <Divider />
      <AppText
        selectable
        tone={segments.length === 0 ? 'muted' : 'text'}
        style={styles.output}
      >
        {segments.length === 0 && t('noOutput')}
        {segments.map(({ text, isDifferent }, index) =>
          isDifferent ? (
            <Text key={index} style={markStyle}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
      <AppText variant="mono" tone="muted">
        {[...status, ...formatSpeed(run, t)].join('\n')}
      </AppText>
      {run.prompt !== otherRun.prompt && (
        <Button
          variant="text"
          accent={accent}
          label={t('comparison.viewPrompt')}
          aria-label={t('comparison.viewPromptOf', { number: run.number })}
          onPress={() => setIsPromptShown(true)}
          style={styles.promptButton}
        />
      )}
      <ExactPromptSheet
        isOpen={isPromptShown}
        prompt={run.prompt}
        onClose={() => setIsPromptShown(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  start: { alignSelf: 'flex-start' },
  differentSetting: { fontFamily: FONTS.monoSemiBold },
  output: { flexGrow: 1 },
  promptButton: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
