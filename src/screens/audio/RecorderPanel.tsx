import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/IconButton';
import { Panel } from '../../components/shared/Panel';
import { StatusPill } from '../../components/shared/StatusPill';
import { ProgressRing } from '../../components/visual/ProgressRing';
import { useAppStore } from '../../hooks/useAppContext';
import { MAX_CHUNK_SEC } from '../../services/audio/chunking';
import { formatDuration } from '../../services/audio/formatDuration';
import {
  isScribeBusy,
  type TranscriptData,
} from '../../store/transcript/transcriptState';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { useScribeActions } from './useScribeActions';
import { Waveform } from './Waveform';

/** The pill counts down from this many seconds before the limit. */
const COUNTDOWN_SEC = 10;
/** Below this window height the waveform shrinks, so that the button stays in view. */
const COMPACT_WINDOW_HEIGHT = 700;

const STATUS_ACCENTS = {
  ready: 'audio',
  busy: 'audio',
  recording: 'error',
  denied: 'warning',
  unsaved: 'warning',
} as const;

function getRecorderStatus({
  capture,
  job,
}: TranscriptData): keyof typeof STATUS_ACCENTS {
  if (job !== null || capture.status === 'importing') {
    return 'busy';
  }
  if (capture.status === 'recording' || capture.status === 'denied') {
    return capture.status;
  }
  return capture.status === 'failed' && capture.hasUnsavedRecording
    ? 'unsaved'
    : 'ready';
}

export function RecorderPanel(): ReactElement {
  const { t } = useTranslation('audio');
  const { startRecording, finishRecording, cancelCapture } = useScribeActions();
  const recording = useAppStore('transcripts', ({ capture }) =>
    capture.status === 'recording' ? capture : null,
  );
  const isBusy = useAppStore('transcripts', isScribeBusy);
  const status = useAppStore('transcripts', getRecorderStatus);
  const { isShort } = useBreakpoint();
  const isWaveformCompact =
    useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const durationSec = recording?.durationSec ?? 0;
  const remainingSec = Math.ceil(MAX_CHUNK_SEC - durationSec);
  const recordingLabel =
    remainingSec > COUNTDOWN_SEC
      ? t('recorder.recording')
      : t('recorder.secondsLeft', { count: remainingSec });

  return (
    <Panel style={[styles.panel, isShort && styles.landscapePanel]}>
      <View style={[styles.readout, isShort && styles.fill]}>
        <View>
          <StatusPill
            label={recording ? recordingLabel : t(`recorder.${status}`)}
            accent={STATUS_ACCENTS[status]}
            isBusy={status === 'busy'}
          />
        </View>
        <Waveform
          bars={recording?.waveform ?? []}
          height={isWaveformCompact ? 44 : 76}
        />
        <AppText
          variant="metric"
          role="timer"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          tone={recording ? 'text' : 'muted'}
          style={styles.time}
        >
          {formatDuration(durationSec)}
          <AppText
            variant="code"
            tone="muted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {` / ${formatDuration(MAX_CHUNK_SEC)}`}
          </AppText>
        </AppText>
      </View>
      <View style={[styles.controls, isShort && styles.landscapeControls]}>
        <View style={styles.sideControl}>
          {recording && (
            <IconButton
              icon={Trash}
              label={t('recorder.discard')}
              onPress={cancelCapture}
            />
          )}
        </View>
        <ProgressRing
          progress={durationSec / MAX_CHUNK_SEC}
          label={t('recorder.progress')}
          size={86}
          strokeWidth={4}
          accent="audio"
        >
          <IconButton
            variant="filled"
            accent="audio"
            size={68}
            icon={recording ? Square : Mic}
            isIconFilled={recording !== null}
            label={t(recording ? 'recorder.finish' : 'recorder.start')}
            isDisabled={isBusy && recording === null}
            onPress={recording ? finishRecording : startRecording}
          />
        </ProgressRing>
        {!isShort && <View style={styles.sideControl} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: 20,
  },
  landscapePanel: { flexDirection: 'row', paddingVertical: SPACING.md },
  readout: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  landscapeControls: { flexDirection: 'column-reverse', gap: SPACING.sm },
  time: { fontSize: 32, lineHeight: 38 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  sideControl: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
