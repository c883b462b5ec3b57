import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/IconButton';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { Panel } from '../../components/shared/Panel';
import { PermissionPanel } from '../../components/shared/PermissionPanel';
import { IconCircle } from '../../components/visual/IconCircle';
import { ProgressBar } from '../../components/visual/ProgressBar';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { SPACING } from '../../theme/tokens';
import { useScribeActions } from './useScribeActions';

/** The progress of a picked file, or why the last recording or file gave no transcript. */
export function CaptureNotice(): ReactElement | null {
  const { t } = useTranslation(['audio', 'common']);
  const getErrorText = useErrorText();
  const { pickRecording, retrySaveRecording, cancelCapture } =
    useScribeActions();
  const capture = useAppStore('transcripts', state =>
    state.capture.status === 'recording' ? null : state.capture,
  );

  if (capture?.status === 'denied') {
    return (
      <PermissionPanel
        permission="microphone"
        message={t('recorder.deniedMessage')}
        alternative={{
          label: t('recorder.pick'),
          icon: FileHeadphone,
          accent: 'audio',
          onPress: pickRecording,
        }}
      />
    );
  }
  if (capture?.status === 'failed' && capture.hasUnsavedRecording) {
    return (
      <NoticePanel
        kind="error"
        title={t('recorder.unsavedTitle')}
        message={getErrorText(capture.error)}
        actions={[
          { label: t('recorder.discard'), onPress: cancelCapture },
          {
            label: t('common:retry'),
            variant: 'filled',
            accent: 'audio',
            onPress: retrySaveRecording,
          },
        ]}
      />
    );
  }
  if (capture?.status === 'failed') {
    return <NoticePanel kind="error" message={getErrorText(capture.error)} />;
  }
  if (capture?.status === 'importing') {
    return (
      <Panel accent="audio">
        <View style={styles.row}>
          <IconCircle icon={FileHeadphone} accent="audio" />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={1}>
              {capture.fileName ?? t('transcript.recording')}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t('recorder.importProgress')}
            </AppText>
          </View>
          <IconButton
            icon={X}
            variant="plain"
            label={t('common:cancel')}
            onPress={cancelCapture}
          />
        </View>
        <ProgressBar
          progress={capture.progress}
          label={t('recorder.importProgress')}
          accent="audio"
        />
      </Panel>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
