import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { CopyButton } from '../../components/shared/CopyButton';
import { Panel } from '../../components/shared/Panel';
import { ScalePressable } from '../../components/shared/ScalePressable';
import { StatusPill } from '../../components/shared/StatusPill';
import { useAppStore } from '../../hooks/useAppContext';
import { useDateText } from '../../hooks/useDateText';
import { getTranscriptStatus } from '../../services/audio/transcriptText';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { Transcript } from '../../types/transcript';
import { truncateText } from '../../utils/text';
import { describeTranscript } from './describeTranscript';
import { PlayButton } from './PlayButton';
import { useScribeActions } from './useScribeActions';

/** More than three lines hold; laying out the whole text would be slow. */
const EXCERPT_LENGTH = 240;

interface TranscriptCardProps {
  transcript: Transcript;
  /** Runs after the transcript has been opened. */
  onOpen?: () => void;
}

export function TranscriptCard({
  transcript,
  onOpen,
}: TranscriptCardProps): ReactElement {
  const { t } = useTranslation('audio');
  const { day } = useDateText(transcript.createdAt);
  const { isNarrow } = useBreakpoint();
  const { openTranscript } = useScribeActions();
  const { id, text, mode, fileName } = transcript;
  const isOpen = useAppStore(
    'transcripts',
    state => state.openTranscriptId === id,
  );
  const isRunning = useAppStore(
    'transcripts',
    ({ job }) => job?.transcriptId === id,
  );
  const status = getTranscriptStatus(transcript);
  const details = describeTranscript(transcript, day, t);
  const placeholder =
    status === 'complete'
      ? t('transcript.noSpeech')
      : (fileName ?? t('transcript.noText'));
  const excerpt = truncateText(text, EXCERPT_LENGTH) || placeholder;

  let pill: ReactElement | undefined;
  if (isRunning) {
    pill = (
      <StatusPill
        isBusy
        accent="audio"
        label={t(`transcript.running.${mode}`)}
      />
    );
  } else if (status !== 'complete') {
    pill = (
      <StatusPill
        accent={status === 'failed' ? 'error' : 'warning'}
        label={t(`transcript.status.${status}`)}
      />
    );
  }

  return (
    <Panel
      accent={isOpen ? 'audio' : undefined}
      style={[styles.card, isNarrow && styles.wrappedCard]}
    >
      <PlayButton transcript={transcript} />
      <ScalePressable
        aria-selected={isOpen}
        style={[styles.summary, isNarrow && styles.wrappedSummary]}
        onPress={() => {
          openTranscript(id);
          onOpen?.();
        }}
      >
        <AppText variant="mono" tone="muted">
          {details}
        </AppText>
        <AppText numberOfLines={3} tone={text === '' ? 'muted' : 'text'}>
          {excerpt}
        </AppText>
        {pill && <View style={styles.pill}>{pill}</View>}
      </ScalePressable>
      {text !== '' && !isNarrow && <CopyButton text={text} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: 0,
  },
  wrappedCard: { flexDirection: 'column', paddingRight: SPACING.sm },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    gap: 2,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  wrappedSummary: { flex: undefined, alignSelf: 'stretch' },
  pill: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});
