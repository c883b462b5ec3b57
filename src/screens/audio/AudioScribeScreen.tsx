import { usePreventRemove } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '../../components/layout/TwoPane';
import { TaskFrame } from '../../components/models/TaskFrame';
import { Button } from '../../components/shared/Button';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { EmptyState } from '../../components/shared/EmptyState';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { HistorySheet } from './HistorySheet';
import { JobBar } from './JobBar';
import { LanguageSheet } from './LanguageSheet';
import { RecorderPane } from './RecorderPane';
import { TranscriptPane } from './TranscriptPane';
import { useScribeActions } from './useScribeActions';
import { useScribeScreenEffects } from './useScribeScreenEffects';

const RECORDER_PANE_WIDTH = 380;

export function AudioScribeScreen(): ReactElement {
  const { t } = useTranslation(['audio', 'common']);
  const { isWide } = useBreakpoint();
  const { openTranscript, deleteTranscript } = useScribeActions();
  const showError = useAppStore('notices', state => state.showError);
  const hasModel = useLoadedModel('audio') !== null;
  const transcript = useAppStore(
    'transcripts',
    ({ transcripts, openTranscriptId }) =>
      transcripts.find(({ id }) => id === openTranscriptId),
  );
  const runningTranscript = useAppStore(
    'transcripts',
    ({ transcripts, job }) =>
      job && transcripts.find(({ id }) => id === job.transcriptId),
  );
  const isRecording = useAppStore(
    'transcripts',
    ({ capture }) => capture.status === 'recording',
  );
  const [openSheet, setOpenSheet] = useState<
    'history' | 'language' | 'delete' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const closeTranscript = (): void => openTranscript(null);

  // On a phone a transcript covers the recorder, but never while the microphone is on.
  const isRecorderCovered = transcript !== undefined && !isWide && !isRecording;
  usePreventRemove(isRecorderCovered, closeTranscript);
  useScribeScreenEffects();

  const recorderPane = (
    <RecorderPane
      onLanguagePress={() => setOpenSheet('language')}
      onSeeAllPress={() => setOpenSheet('history')}
    />
  );
  const transcriptPane = transcript ? (
    <TranscriptPane
      key={transcript.id}
      transcript={transcript}
      onDeletePress={() => setOpenSheet('delete')}
    />
  ) : (
    <EmptyState
      {...TASK_VISUALS.audio}
      title={t('list.selectTitle')}
      message={t('list.selectMessage')}
    />
  );
  const idleBar = isRecorderCovered && (
    <Button
      variant="outlined"
      accent="audio"
      icon={Mic}
      label={t('transcript.new')}
      onPress={closeTranscript}
    />
  );

  return (
    <>
      <TaskFrame
        task="audio"
        actions={[
          {
            icon: History,
            label: t('list.title'),
            onPress: () => setOpenSheet('history'),
          },
        ]}
        isContentAlwaysVisible={transcript !== undefined || isRecording}
        bottomBar={
          runningTranscript ? (
            <JobBar transcript={runningTranscript} />
          ) : (
            idleBar
          )
        }
      >
        <TwoPane
          side={(hasModel || isRecording) && recorderPane}
          sideWidth={RECORDER_PANE_WIDTH}
        >
          {isWide || isRecorderCovered ? transcriptPane : recorderPane}
        </TwoPane>
      </TaskFrame>
      <HistorySheet isOpen={openSheet === 'history'} onClose={closeSheet} />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        icon={Trash}
        title={t('transcript.deleteTitle')}
        message={t('transcript.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={() =>
          transcript && deleteTranscript(transcript.id).catch(showError)
        }
      />
    </>
  );
}
