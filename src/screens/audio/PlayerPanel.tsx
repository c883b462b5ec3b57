import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { useAppStore } from '../../hooks/useAppContext';
import { useDateText } from '../../hooks/useDateText';
import { formatDuration } from '../../services/audio/formatDuration';
import { SPACING } from '../../theme/tokens';
import type { Transcript } from '../../types/transcript';
import { formatLength } from './describeTranscript';
import { PlayButton } from './PlayButton';
import { Waveform } from './Waveform';

export function PlayerPanel({
  transcript,
}: {
  transcript: Transcript;
}): ReactElement {
  const { t } = useTranslation('audio');
  const { id, fileName, createdAt, durationSec, waveform } = transcript;
  const { dayAndTime } = useDateText(createdAt);
  const positionSec = useAppStore('transcripts', ({ playback }) =>
    playback?.transcriptId === id ? playback.positionSec : null,
  );
  const time =
    positionSec === null
      ? formatLength(transcript)
      : `${formatDuration(positionSec)} / ${formatLength(transcript)}`;
  return (
    <Panel accent="audio" style={styles.panel}>
      <View style={styles.row}>
        <PlayButton transcript={transcript} size={44} />
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {fileName ?? t('transcript.recording')}
          </AppText>
          <AppText variant="mono" tone="muted">
            {`${time} · ${dayAndTime}`}
          </AppText>
        </View>
      </View>
      <Waveform
        bars={waveform}
        height={44}
        activeFraction={(positionSec ?? durationSec) / durationSec}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
