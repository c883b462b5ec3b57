import { searchConversations } from '../../services/conversations/searchConversations';
import { readOlderRecords } from '../../services/storage/readOlderRecords';
import type { Conversation } from '../../types/conversation';
import { chunkItems } from '../../utils/chunkItems';
import { reportFailure } from '../reportFailure';
import type { ConversationScope } from './conversationScope';
import type { ConversationState } from './conversationState';
import { readMessages, readNewConversationState } from './openActions';

const HISTORY_PAGE_SIZE = 40;
/** Each batch rewrites the index once, and blocks until its records are gone. */
const DELETION_BATCH_SIZE = 50;

type HistoryActions = Pick<
  ConversationState,
  | 'loadMoreHistory'
  | 'countConversations'
  | 'searchHistory'
  | 'renameConversation'
  | 'deleteConversation'
  | 'deleteAllConversations'
  | 'readAllMessages'
>;

/** Stores changes to a conversation and shows them wherever it is listed or open. */
export function updateConversation(
  { store, repository }: ConversationScope,
  id: string,
  changes: Partial<Conversation>,
): void {
  const stored = repository.conversations.read(id);
  if (stored === undefined) {
    return;
  }
  const updated = { ...stored, ...changes };
  repository.conversations.save(updated);
  store.setState(state => ({
    conversation: state.conversation?.id === id ? updated : state.conversation,
    history: state.history.map(entry => (entry.id === id ? updated : entry)),
  }));
}

export function createHistoryActions(scope: ConversationScope): HistoryActions {
  const { context, store, repository, drafts, activeReplies } = scope;

  async function deleteConversations(ids: string[]): Promise<void> {
    for (const id of ids) {
      activeReplies.get(id)?.abort();
      drafts.writeText(id, '');
    }
    const removal = Promise.all([
      repository.removeConversations(ids),
      ...ids.map(id => context.promptCache.removeConversation(id)),
    ]);
    const deletedIds = new Set<string | undefined>(ids);
    store.setState(state => ({
      ...(deletedIds.has(state.conversation?.id) &&
        readNewConversationState(scope)),
      history: state.history.filter(entry => !deletedIds.has(entry.id)),
    }));
    await removal;
  }

  return {
    loadMoreHistory() {
      const { history } = store.getState();
      const page = readOlderRecords(
        repository.conversations,
        history,
        HISTORY_PAGE_SIZE,
      );
      store.setState({
        history: [...history, ...page.records],
        hasMoreHistory: page.hasMore,
      });
    },
    countConversations: () => repository.conversations.getIds().length,
    searchHistory: (query, signal) =>
      searchConversations(repository, context.services.clock, query, signal),
    renameConversation: (id, title) =>
      reportFailure(context.notices, () =>
        updateConversation(scope, id, { title: title.trim() }),
      ),
    deleteConversation: id => deleteConversations([id]),
    async deleteAllConversations() {
      const ids = repository.conversations.getIds();
      for (const batchIds of chunkItems(ids, DELETION_BATCH_SIZE)) {
        await deleteConversations(batchIds);
      }
      store.getState().startConversation();
      store.setState({ hasMoreHistory: false });
    },
    readAllMessages: id => readMessages(scope, id),
  };
}
