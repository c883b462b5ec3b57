import type { LiveOutput } from '../../services/conversations/generateReply';
import type { SearchMatch } from '../../services/conversations/searchConversations';
import type { Conversation, Message } from '../../types/conversation';

/** The conversations of one task: the open one, and the history. */
export interface ConversationState {
  /** Null until the first message of a new conversation is sent. */
  conversation: Conversation | null;
  /** The newest messages of the open conversation, oldest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  /** Text of the messages that are streaming, by id. Their records stay unchanged until they end. */
  liveOutputs: Record<string, LiveOutput>;
  /** True from a send until the open conversation's reply has ended, tool steps included. */
  isReplying: boolean;
  /** True while a long message waits for its token count, before anything is stored. `stopReply` ends it. */
  isCheckingLength: boolean;
  /** The composer's text, stored for each conversation. */
  draft: string;
  /** The photo of the open or new conversation, relative to the app's directory. */
  imageUri: string | null;
  /** The most recently updated conversations, newest first. Call `loadMoreHistory` before showing it. */
  history: Conversation[];
  hasMoreHistory: boolean;

  setDraft(text: string): void;
  /** Resolves when the reply has ended. A message that cannot be sent gives a notice and stays in the draft. */
  sendMessage(text: string): Promise<void>;
  stopReply(): void;
  /** Replaces the reply to the last user message. Also the retry after an error. */
  regenerateReply(): Promise<void>;
  /** Replaces a user message and discards everything after it. Resolves when the reply starts, or with false when refused. */
  editMessage(messageId: string, text: string): Promise<boolean>;
  /** Evaluates the open conversation's prompt ahead of the next send, until `signal` aborts. */
  prefillWhileVisible(signal: AbortSignal): void;

  startConversation(): void;
  /** Starts a new conversation about a normalized JPEG, which is moved out of `temporaryPath`. */
  startImageConversation(temporaryPath: string): Promise<void>;
  openConversation(id: string): void;
  loadOlderMessages(): void;
  loadMoreHistory(): void;
  countConversations(): number;
  /** Searches titles and text, newest first, without blocking a frame. */
  searchHistory(query: string, signal: AbortSignal): Promise<SearchMatch[]>;
  renameConversation(id: string, title: string): void;
  /** Also deletes its photo and its KV cache file. */
  deleteConversation(id: string): Promise<void>;
  deleteAllConversations(): Promise<void>;
  /** Every message of a conversation, for export. */
  readAllMessages(id: string): Message[];
}
