import { useAppContext } from '../../hooks/useAppContext';
import type { TranscriptState } from '../../store/transcript/transcriptState';

/** The actions of the transcript store. They never change, so reading them causes no render. */
export function useScribeActions(): TranscriptState {
  return useAppContext().stores.transcripts.getState();
}
