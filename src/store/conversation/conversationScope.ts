import type { StoreApi } from 'zustand/vanilla';
import type { ConversationRepository } from '../../services/conversations/conversationRepository';
import type { DraftRepository } from '../../services/conversations/draftRepository';
import type { ReplySetup } from '../../services/conversations/generateReply';
import type { ConversationTask } from '../../types/conversation';
import type { LoadedModelSession } from '../../types/inference';
import type { StoreContext } from '../storeContext';
import type { ConversationState } from './conversationState';

/** What the action groups of one conversation store share. */
export interface ConversationScope {
  context: StoreContext;
  task: ConversationTask;
  store: StoreApi<ConversationState>;
  repository: ConversationRepository;
  drafts: DraftRepository;
  /** The replies under way, by conversation id. A reply outlives its screen and a change of conversation. */
  activeReplies: Map<string, AbortController>;
  /** For the open conversation; null while no model for the task is loaded. */
  getReplySetup(): { session: LoadedModelSession; setup: ReplySetup } | null;
}
