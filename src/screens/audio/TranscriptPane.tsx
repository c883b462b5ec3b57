import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { AppText } from '../../components/shared/AppText';
import { CopyButton } from '../../components/shared/CopyButton';
import { IconButton } from '../../components/shared/IconButton';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { Panel } from '../../components/shared/Panel';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { getLanguageName } from '../../services/audio/languages';
import { getTranscriptStatus } from '../../services/audio/transcriptText';
import { SPACING } from '../../theme/tokens';
import type { Transcript } from '../../types/transcript';
import { ChunkText } from './ChunkText';
import { PlayerPanel } from './PlayerPanel';
import { ResumeNotice } from './ResumeNotice';

/** The pane follows streaming text while its end is at most this far below the window. */
const FOLLOW_DISTANCE = 80;

interface TranscriptPaneProps {
  transcript: Transcript;
  onDeletePress: () => void;
}

export function TranscriptPane({
  transcript,
  onDeletePress,
}: TranscriptPaneProps): ReactElement {
  const { t } = useTranslation(['audio', 'common']);
  const { sharing } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const {
    id,
    text,
    mode,
    targetLang = '',
    chunks,
    wasInterrupted,
  } = transcript;
  const isRunning = useAppStore(
    'transcripts',
    ({ job }) => job?.transcriptId === id,
  );
  const isComplete = getTranscriptStatus(transcript) === 'complete';
  const scrollRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);

  const trackScroll = ({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    isFollowingRef.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height <=
      FOLLOW_DISTANCE;
  };

  return (
    <ScreenScroll
      ref={scrollRef}
      scrollEventThrottle={100}
      onScroll={event => trackScroll(event.nativeEvent)}
      onContentSizeChange={() =>
        isRunning &&
        isFollowingRef.current &&
        scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      <PlayerPanel transcript={transcript} />
      {wasInterrupted && <NoticePanel message={t('transcript.interrupted')} />}
      {!isComplete && !isRunning && <ResumeNotice transcript={transcript} />}
      <Panel style={styles.textPanel}>
        <View style={styles.header}>
          <AppText variant="overline" role="heading" style={styles.title}>
            {t(`transcript.title.${mode}`, {
              language: getLanguageName(targetLang),
            })}
          </AppText>
          <View style={styles.actions}>
            {text !== '' && <CopyButton text={text} />}
            {text !== '' && (
              <IconButton
                icon={Share}
                variant="plain"
                label={t('common:share')}
                onPress={() => sharing.shareText(text).catch(showError)}
              />
            )}
            <IconButton
              icon={Trash}
              variant="plain"
              label={t('common:delete')}
              onPress={onDeletePress}
            />
          </View>
        </View>
        {chunks.map((chunk, chunkIndex) => (
          <ChunkText
            key={chunkIndex}
            transcript={transcript}
            chunk={chunk}
            chunkIndex={chunkIndex}
          />
        ))}
        {text === '' && !isRunning && (
          <AppText variant="message" tone="muted">
            {t(isComplete ? 'transcript.noSpeech' : 'transcript.noText')}
          </AppText>
        )}
      </Panel>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  textPanel: {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row' },
});
