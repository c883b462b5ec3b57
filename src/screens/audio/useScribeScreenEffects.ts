import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppContext } from '../../hooks/useAppContext';
import { getTranscriptStatus } from '../../services/audio/transcriptText';

/** Announces a finished transcript, and ends recording and playback when the user leaves the screen. */
export function useScribeScreenEffects(): void {
  const { t } = useTranslation('audio');
  const store = useAppContext().stores.transcripts;

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = store.subscribe(
        ({ job, transcripts }, { job: previousJob }) => {
          const endedTranscript =
            job === null &&
            previousJob !== null &&
            transcripts.find(({ id }) => id === previousJob.transcriptId);
          if (
            endedTranscript &&
            getTranscriptStatus(endedTranscript) === 'complete'
          ) {
            AccessibilityInfo.announceForAccessibility(
              t('transcript.finished'),
            );
          }
        },
      );
      return () => {
        unsubscribe();
        store.getState().finishRecording();
        store.getState().stopPlayback();
      };
    }, [store, t]),
  );
}
