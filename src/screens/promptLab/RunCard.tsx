import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { AppText } from '../../components/shared/AppText';
import { CopyButton } from '../../components/shared/CopyButton';
import { Divider } from '../../components/shared/Divider';
import { IconButton } from '../../components/shared/IconButton';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { Panel } from '../../components/shared/Panel';
import { StatusPill } from '../../components/shared/StatusPill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { SPACING } from '../../theme/tokens';
import type { PromptRun } from '../../types/promptRun';
import { joinFigures } from '../../utils/joinFigures';
import { formatParams, formatSpeed, formatTemplate } from './runLabels';
import { RunMenu } from './RunMenu';

/** The only part of the screen that renders for each batch of tokens. */
function RunOutput({ run }: { run: PromptRun }): ReactElement {
  const { t } = useTranslation('promptLab');
  const output = useAppStore(
    'promptLab',
    ({ liveRun }) => (liveRun?.id === run.id ? liveRun : run).output,
  );
  const isStreaming = run.status === 'streaming';
  if (output.trim() === '') {
    return (
      <AppText tone="muted">{t(isStreaming ? 'reading' : 'noOutput')}</AppText>
    );
  }
  return (
    <MarkdownText
      text={output}
      isStreaming={run.status !== 'done' || run.isTruncated}
    />
  );
}

function RunFooter({ run }: { run: PromptRun }): ReactElement {
  const { t } = useTranslation('promptLab');
  const hasModel = useLoadedModel('promptLab') !== null;
  const isRunning = useAppStore('promptLab', state => state.liveRun !== null);
  const repeatRun = useAppStore('promptLab', state => state.repeatRun);
  return (
    <View style={[styles.row, styles.footer]}>
      <AppText variant="mono" tone="muted" style={styles.shrinking}>
        {joinFigures(formatSpeed(run, t))}
      </AppText>
      <View style={styles.actions}>
        {run.output !== '' && (
          <CopyButton text={run.output} label={t('actions.copy')} />
        )}
        <IconButton
          variant="plain"
          icon={RotateCw}
          label={t('actions.repeat')}
          isDisabled={isRunning || !hasModel}
          onPress={() => void repeatRun(run)}
        />
        <RunMenu run={run} />
      </View>
    </View>
  );
}

export const RunCard = memo(function RunCard({
  run,
}: {
  run: PromptRun;
}): ReactElement {
  const { t } = useTranslation('promptLab');
  const getErrorText = useErrorText();
  const isStreaming = run.status === 'streaming';
  const name = t('runName', { number: run.number });

  function describeOutcome(): string {
    if (run.error) {
      return getErrorText(run.error);
    }
    if (run.status === 'stopped') {
      return t('stopped');
    }
    return t(run.isTruncated ? 'truncated' : 'finished', { name });
  }

  useAnnouncement(isStreaming ? null : describeOutcome());
  return (
    <Panel role="article" aria-label={name} aria-busy={isStreaming}>
      <View style={styles.row}>
        <StatusPill label={name} accent="promptLab" isBusy={isStreaming} />
        {run.status === 'stopped' && <StatusPill label={t('stopped')} />}
        <AppText variant="caption" tone="muted" style={styles.shrinking}>
          {`${formatTemplate(run, t)} · ${run.modelName}`}
        </AppText>
      </View>
      <AppText variant="mono" tone="muted">
        {joinFigures(formatParams(run, t))}
      </AppText>
      <Divider />
      <RunOutput run={run} />
      {run.isTruncated && (
        <NoticePanel
          kind="warning"
          isAnnounced={false}
          message={t('truncated')}
        />
      )}
      {run.error && (
        <NoticePanel
          kind="error"
          isAnnounced={false}
          message={getErrorText(run.error)}
        />
      )}
      {!isStreaming && <RunFooter run={run} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  shrinking: { flexShrink: 1 },
  footer: {
    columnGap: 0,
    rowGap: 0,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
