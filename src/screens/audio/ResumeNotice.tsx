import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { isScribeBusy } from '../../store/transcript/transcriptState';
import type { Transcript } from '../../types/transcript';
import { useScribeActions } from './useScribeActions';

/** Says why a transcript is incomplete, and continues it. */
export function ResumeNotice({
  transcript: { id, chunks },
}: {
  transcript: Transcript;
}): ReactElement {
  const { t } = useTranslation(['audio', 'common']);
  const getErrorText = useErrorText();
  const { runTranscription } = useScribeActions();
  const hasModel = useLoadedModel('audio') !== null;
  const isBusy = useAppStore('transcripts', isScribeBusy);
  const errors = chunks.flatMap(chunk => chunk.error ?? []);
  const action = {
    variant: 'filled',
    accent: 'audio',
    isDisabled: !hasModel || isBusy,
    onPress: () => runTranscription(id),
  } as const;

  return errors[0] === undefined ? (
    <NoticePanel
      kind="warning"
      title={t('transcript.unfinishedTitle')}
      message={t('transcript.unfinishedMessage')}
      actions={[{ ...action, icon: Play, label: t('transcript.resume') }]}
    />
  ) : (
    <NoticePanel
      kind="error"
      title={
        chunks.length > 1
          ? t('transcript.failedTitle', { count: errors.length })
          : t('transcript.failedWholeTitle')
      }
      message={t('transcript.failedMessage', {
        cause: getErrorText(errors[0]),
      })}
      actions={[{ ...action, icon: RotateCw, label: t('common:retry') }]}
    />
  );
}
