import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/IconButton';
import { ProgressBar } from '../../components/visual/ProgressBar';
import { PulsingDots } from '../../components/visual/PulsingDots';
import { useAppStore } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import type { Transcript } from '../../types/transcript';
import { useScribeActions } from './useScribeActions';

/** The progress of the running transcription, and its Stop button. */
export function JobBar({
  transcript: { mode, chunks },
}: {
  transcript: Transcript;
}): ReactElement {
  const { t } = useTranslation(['audio', 'common']);
  const { stopTranscription } = useScribeActions();
  const chunkIndex = useAppStore(
    'transcripts',
    ({ job }) => job?.chunkIndex ?? 0,
  );
  const label = t(`transcript.running.${mode}`);
  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant="label">{label}</AppText>
          {chunks.length > 1 ? (
            <AppText variant="mono" tone="muted">
              {t('transcript.part', {
                position: chunkIndex + 1,
                count: chunks.length,
              })}
            </AppText>
          ) : (
            <PulsingDots tone="audio" />
          )}
        </View>
        {chunks.length > 1 && (
          <ProgressBar
            label={label}
            accent="audio"
            progress={
              chunks.filter(chunk => chunk.status === 'done').length /
              chunks.length
            }
          />
        )}
      </View>
      <IconButton
        icon={Square}
        isIconFilled
        variant="filled"
        accent="error"
        size={40}
        label={t('common:stop')}
        onPress={stopTranscription}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
