import type { Conversation } from '../../types/conversation';
import type { Clock } from '../../types/platform';
import { waitForTimeout } from '../../utils/abort';
import { normalizeForSearch, truncateText } from '../../utils/text';
import type { ConversationRepository } from './conversationRepository';

const MAX_MATCH_COUNT = 100;
/** A quarter of a frame at 60 Hz, which leaves room for rendering and garbage collection. */
const TIME_SLICE_MS = 4;
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 100;

export interface SearchMatch {
  conversation: Conversation;
  /** The matching part of a message; absent when the title matches. */
  excerpt?: string;
}

function createExcerpt(text: string, matchIndex: number): string {
  const wordStart = text.indexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  const startIndex =
    wordStart > 0 && wordStart <= matchIndex ? wordStart : matchIndex;
  const excerpt =
    matchIndex <= EXCERPT_LEAD_LENGTH ? text : `…${text.slice(startIndex)}`;
  return truncateText(excerpt, EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

/** Yields to the event loop between time slices. After an abort, resolves with the matches so far. */
export async function searchConversations(
  repository: ConversationRepository,
  clock: Clock,
  query: string,
  signal: AbortSignal,
): Promise<SearchMatch[]> {
  const normalizedQuery = normalizeForSearch(query.trim());
  const matches: SearchMatch[] = [];
  // The first slice does not extend the block that renders the keystroke.
  await waitForTimeout(0);
  let sliceStartMs = clock.getUptimeMs();

  async function yieldWhenSliceIsOver(): Promise<void> {
    if (clock.getUptimeMs() - sliceStartMs > TIME_SLICE_MS) {
      await waitForTimeout(0);
      sliceStartMs = clock.getUptimeMs();
    }
  }

  async function findMatch(
    conversation: Conversation,
  ): Promise<SearchMatch | undefined> {
    if (normalizeForSearch(conversation.title).includes(normalizedQuery)) {
      return { conversation };
    }
    const messages = repository.getMessages(conversation.id);
    for (const id of messages.getIds()) {
      const message = messages.read(id);
      const text = message?.role === 'tool' ? '' : (message?.text ?? '');
      const matchIndex = normalizeForSearch(text).indexOf(normalizedQuery);
      if (matchIndex >= 0) {
        return { conversation, excerpt: createExcerpt(text, matchIndex) };
      }
      await yieldWhenSliceIsOver();
    }
    return undefined;
  }

  for (const id of repository.conversations.getIds().reverse()) {
    if (signal.aborted || matches.length === MAX_MATCH_COUNT) {
      break;
    }
    const conversation = repository.conversations.read(id);
    const match = conversation && (await findMatch(conversation));
    if (match) {
      matches.push(match);
    }
    await yieldWhenSliceIsOver();
  }
  return matches;
}
