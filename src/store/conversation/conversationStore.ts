import { createStore, type StoreApi } from 'zustand/vanilla';
import { createConversationRepository } from '../../services/conversations/conversationRepository';
import { createDraftRepository } from '../../services/conversations/draftRepository';
import { createReplySetup } from '../../services/conversations/replySetup';
import type { ConversationTask } from '../../types/conversation';
import type { ToolProvider } from '../../types/tools';
import type { StoreContext } from '../storeContext';
import type { ConversationScope } from './conversationScope';
import type { ConversationState } from './conversationState';
import { createHistoryActions } from './historyActions';
import { prefillWhileVisible } from './idlePrefill';
import { createOpenActions, readNewConversationState } from './openActions';
import { createReplyActions } from './replyActions';

export function createConversationStore(
  context: StoreContext,
  task: ConversationTask,
  createToolProvider?: () => ToolProvider,
): StoreApi<ConversationState> {
  const { services, modelSession, settings } = context;

  return createStore<ConversationState>((_set, get, store) => {
    const scope: ConversationScope = {
      context,
      task,
      store,
      repository: createConversationRepository(services, task),
      drafts: createDraftRepository(services.storage, task),
      activeReplies: new Map(),
      getReplySetup() {
        const session = modelSession.getState();
        if (session.status !== 'ready' || !session.model.tasks.includes(task)) {
          return null;
        }
        const { imageUri } = get();
        const setup = createReplySetup({
          task,
          session,
          settings: settings.getState(),
          imagePath:
            imageUri === null
              ? undefined
              : services.fileSystem.getAbsolutePath(imageUri),
          toolProvider: createToolProvider?.(),
        });
        return { session, setup };
      },
    };

    return {
      ...readNewConversationState(scope),
      liveOutputs: {},
      isCheckingLength: false,
      history: [],
      hasMoreHistory: false,
      ...createOpenActions(scope),
      ...createHistoryActions(scope),
      ...createReplyActions(scope),
      prefillWhileVisible: signal => prefillWhileVisible(scope, signal),
    };
  });
}
