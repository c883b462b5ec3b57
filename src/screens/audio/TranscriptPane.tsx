import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useFollowEnd } from '../../components/chat/useFollowEnd';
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
  const followStream = useCallback(() => {
    if (isRunning) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [isRunning]);
  const { listProps } = useFollowEnd(followStream);

  // The notice stands above the text, which a long transcript has scrolled out of view.
  const isResumable = !isComplete && !isRunning;
  useEffect(() => {
    if (isResumable) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [isResumable]);

  return (
    <ScreenScroll ref={scrollRef} {...listProps}>
      <PlayerPanel transcript={transcript} />
      {wasInterrupted && <NoticePanel message={t('transcript.interrupted')} />}
      {isResumable && <ResumeNotice transcript={transcript} />}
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
