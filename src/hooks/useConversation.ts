import type { StoreApi } from 'zustand';
import type { ConversationState } from '../store/conversation/conversationState';
import type { ConversationTask } from '../types/conversation';
import { useAppContext, useAppStore } from './useAppContext';

/** Subscribes to a part of the conversation store of `task`. */
export function useConversation<Selection>(
  task: ConversationTask,
  selector: (state: ConversationState) => Selection,
): Selection {
  return useAppStore(`${task}Conversation`, selector);
}

/** The conversation store of `task`, for actions and for reads that must not cause a render. */
export function useConversationStore(
  task: ConversationTask,
): StoreApi<ConversationState> {
  return useAppContext().stores[`${task}Conversation`];
}
