import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { ListRow } from '../../components/shared/ListRow';
import { Panel } from '../../components/shared/Panel';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { useAppStore } from '../../hooks/useAppContext';
import { MAX_FILE_MINUTES } from '../../services/audio/decodeAudioFile';
import { isScribeBusy } from '../../store/transcript/transcriptState';
import { SPACING } from '../../theme/tokens';
import { CaptureNotice } from './CaptureNotice';
import { ModeSelector } from './ModeSelector';
import { RecorderPanel } from './RecorderPanel';
import { TranscriptCard } from './TranscriptCard';
import { useScribeActions } from './useScribeActions';

const RECENT_COUNT = 5;

interface RecorderPaneProps {
  onLanguagePress: () => void;
  onSeeAllPress: () => void;
}

/** The two ways to give audio, above the latest transcripts. */
export function RecorderPane({
  onLanguagePress,
  onSeeAllPress,
}: RecorderPaneProps): ReactElement {
  const { t } = useTranslation('audio');
  const { pickRecording, loadTranscripts } = useScribeActions();
  const transcripts = useAppStore('transcripts', state => state.transcripts);
  const isBusy = useAppStore('transcripts', isScribeBusy);
  const captureStatus = useAppStore(
    'transcripts',
    ({ capture }) => capture.status,
  );
  const scrollRef = useRef<ScrollView>(null);

  // One more than is shown tells whether "See all" leads to anything.
  useEffect(
    () => loadTranscripts(RECENT_COUNT + 1),
    [loadTranscripts, transcripts.length],
  );

  const hasNotice = ['importing', 'denied', 'failed'].includes(captureStatus);
  useEffect(() => {
    if (hasNotice) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [hasNotice]);

  return (
    <ScreenScroll ref={scrollRef}>
      <CaptureNotice />
      <ModeSelector onLanguagePress={onLanguagePress} />
      <RecorderPanel />
      {captureStatus !== 'denied' && (
        <View style={styles.picker}>
          <Button
            variant="outlined"
            icon={FileHeadphone}
            label={t('recorder.pick')}
            isDisabled={isBusy}
            onPress={pickRecording}
          />
          <AppText variant="caption" tone="muted" isCentered>
            {t('recorder.formats', { minutes: MAX_FILE_MINUTES })}
          </AppText>
        </View>
      )}
      <SectionHeading
        title={t('list.earlier')}
        trailing={
          transcripts.length > RECENT_COUNT && (
            <Button
              variant="text"
              accent="audio"
              label={t('list.seeAll')}
              onPress={onSeeAllPress}
            />
          )
        }
      />
      {transcripts.length === 0 && (
        <Panel>
          <ListRow
            icon={AudioLines}
            accent="audio"
            title={t('list.emptyTitle')}
            description={t('list.emptyMessage')}
          />
        </Panel>
      )}
      {transcripts.slice(0, RECENT_COUNT).map(transcript => (
        <TranscriptCard key={transcript.id} transcript={transcript} />
      ))}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
