import { startTransition, useEffect, useMemo, useState } from 'react';
import { useAppStore } from '../../../hooks/useAppContext';
import {
  useConversation,
  useConversationStore,
} from '../../../hooks/useConversation';
import type { SearchMatch } from '../../../services/conversations/searchConversations';
import type { ConversationTask } from '../../../types/conversation';

/** The loaded history, or the matches of `query`. During a search the previous result stays in place. */
export function useHistoryMatches(
  task: ConversationTask,
  query: string,
): SearchMatch[] {
  const store = useConversationStore(task);
  const history = useConversation(task, state => state.history);
  const showError = useAppStore('notices', state => state.showError);
  const [searchMatches, setSearchMatches] = useState<SearchMatch[] | null>(
    null,
  );

  // A rename or a deletion replaces `history`, which repeats the search.
  useEffect(() => {
    if (query === '') {
      setSearchMatches(null);
      return;
    }
    const controller = new AbortController();
    store
      .getState()
      .searchHistory(query, controller.signal)
      .then(matches => {
        if (!controller.signal.aborted) {
          // React renders a transition in slices, between which it handles keystrokes.
          startTransition(() => setSearchMatches(matches));
        }
      }, showError);
    return () => controller.abort();
  }, [store, query, history, showError]);

  return useMemo(
    () => searchMatches ?? history.map(conversation => ({ conversation })),
    [searchMatches, history],
  );
}
