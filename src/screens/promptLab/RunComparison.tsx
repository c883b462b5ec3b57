import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { compareOutputs } from '../../services/promptLab/compareOutputs';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { PromptRun } from '../../types/promptRun';
import { ComparisonColumn } from './ComparisonColumn';

interface RunComparisonProps {
  leftRun: PromptRun;
  rightRun: PromptRun;
}

export const RunComparison = memo(function RunComparison({
  leftRun,
  rightRun,
}: RunComparisonProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const { isNarrow } = useBreakpoint();
  const [leftSegments, rightSegments] = useMemo(
    () => compareOutputs(leftRun.output, rightRun.output),
    [leftRun, rightRun],
  );
  return (
    <View style={styles.stack}>
      {leftRun.output === rightRun.output && (
        <NoticePanel kind="success" message={t('comparison.identical')} />
      )}
      {leftRun.prompt !== rightRun.prompt && (
        <NoticePanel message={t('comparison.promptsDiffer')} />
      )}
      <View style={[styles.stack, !isNarrow && styles.columns]}>
        <ComparisonColumn
          run={leftRun}
          otherRun={rightRun}
          segments={leftSegments}
          accent="promptLab"
        />
        <ComparisonColumn
          run={rightRun}
          otherRun={leftRun}
          segments={rightSegments}
          accent="reasoning"
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
});
