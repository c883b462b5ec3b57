import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { ScalePressable } from '../../components/shared/ScalePressable';
import { PulsingDots } from '../../components/visual/PulsingDots';
import { useAppStore } from '../../hooks/useAppContext';
import { formatDuration } from '../../services/audio/formatDuration';
import { getChunkStartSec } from '../../services/audio/transcriptText';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { Transcript, TranscriptChunk } from '../../types/transcript';
import { useScribeActions } from './useScribeActions';

interface ChunkTextProps {
  transcript: Transcript;
  chunk: TranscriptChunk;
  chunkIndex: number;
}

/** One paragraph of a transcript. Only the running chunk renders again while text streams. */
export function ChunkText({
  transcript,
  chunk,
  chunkIndex,
}: ChunkTextProps): ReactElement | null {
  const { t } = useTranslation('audio');
  const { isNarrow } = useBreakpoint();
  const { startPlayback } = useScribeActions();
  const streamingText = useAppStore('transcripts', ({ job }) =>
    job?.transcriptId === transcript.id && job.chunkIndex === chunkIndex
      ? job.text
      : null,
  );
  const isRecording = useAppStore(
    'transcripts',
    ({ capture }) => capture.status === 'recording',
  );
  const hasSeveralChunks = transcript.chunks.length > 1;
  const hasFailed =
    hasSeveralChunks && chunk.status === 'failed' && streamingText === null;
  const text = streamingText ?? chunk.text;
  const time = formatDuration(getChunkStartSec(transcript, chunkIndex));

  if (text === '' && streamingText === null && !hasFailed) {
    return null;
  }
  return (
    <View style={!isNarrow && styles.row}>
      {hasSeveralChunks && (
        <ScalePressable
          aria-label={t('transcript.playFrom', { time })}
          isDisabled={isRecording}
          onPress={() => startPlayback(transcript, chunkIndex)}
          style={styles.time}
        >
          <AppText variant="mono" tone="audio">
            {time}
          </AppText>
        </ScalePressable>
      )}
      <View style={!isNarrow && styles.paragraph}>
        {text !== '' && (
          <AppText variant="message" selectable>
            {text}
          </AppText>
        )}
        {streamingText === '' && (
          <View style={styles.status}>
            <PulsingDots tone="audio" />
            <AppText variant="message" tone="muted">
              {t('transcript.listening')}
            </AppText>
          </View>
        )}
        {hasFailed && (
          <AppText variant="message" tone="error">
            {t('transcript.partFailed')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  time: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
  },
  paragraph: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
