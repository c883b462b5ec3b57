import { useEffect, useMemo, useState } from 'react';
import { useAppStore } from '../../hooks/useAppContext';
import { createTranscriptSearch } from '../../services/audio/transcriptText';
import type { Transcript } from '../../types/transcript';
import { useScribeActions } from './useScribeActions';

const SEARCH_PAGE_SIZE = 30;

/** A search loads the older transcripts one page per event loop turn, and its matches grow meanwhile. */
export function useTranscriptMatches(query: string): {
  matches: Transcript[];
  isSearching: boolean;
} {
  const { loadTranscripts } = useScribeActions();
  const transcripts = useAppStore('transcripts', state => state.transcripts);
  const hasMore = useAppStore('transcripts', state => state.hasMoreTranscripts);
  const [searchTranscripts] = useState(createTranscriptSearch);
  const isSearching = query !== '' && hasMore;

  useEffect(() => {
    if (isSearching) {
      const minCount = transcripts.length + SEARCH_PAGE_SIZE;
      const timer = setTimeout(() => loadTranscripts(minCount), 0);
      return () => clearTimeout(timer);
    }
  }, [isSearching, transcripts, loadTranscripts]);

  const matches = useMemo(
    () => searchTranscripts(transcripts, query),
    [searchTranscripts, transcripts, query],
  );
  return { matches, isSearching };
}
