import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/shared/IconButton';
import { useAppStore } from '../../hooks/useAppContext';
import type { Transcript } from '../../types/transcript';
import { useScribeActions } from './useScribeActions';

interface PlayButtonProps {
  transcript: Transcript;
  size?: number;
}

export function PlayButton({
  transcript,
  size,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation('audio');
  const { startPlayback, stopPlayback } = useScribeActions();
  const isPlaying = useAppStore(
    'transcripts',
    ({ playback }) => playback?.transcriptId === transcript.id,
  );
  const isRecording = useAppStore(
    'transcripts',
    ({ capture }) => capture.status === 'recording',
  );
  return (
    <IconButton
      accent="audio"
      size={size}
      variant={isPlaying ? 'filled' : 'circle'}
      icon={isPlaying ? Square : Play}
      isIconFilled={isPlaying}
      label={t(isPlaying ? 'transcript.stopPlayback' : 'transcript.play')}
      isDisabled={isRecording}
      onPress={isPlaying ? stopPlayback : () => startPlayback(transcript)}
    />
  );
}
