import type { Conversation, ConversationTask } from '../../types/conversation';
import type {
  InferenceRunner,
  LoadedModelSession,
} from '../../types/inference';
import type { Settings } from '../../types/settings';
import type { ToolProvider } from '../../types/tools';
import { encodeUtf8 } from '../../utils/text';
import { getRecommendedParams } from '../inference/generationParams';
import { assertPromptFits } from '../inference/outputLimits';
import {
  buildPrompt,
  createUnsentTurn,
  groupIntoTurns,
  type Turn,
} from './buildPrompt';
import type { ConversationRepository } from './conversationRepository';
import type { ReplySetup } from './generateReply';

interface SetupInput {
  task: ConversationTask;
  session: LoadedModelSession;
  settings: Settings;
  imagePath?: string;
  toolProvider?: ToolProvider;
}

/** The system prompt and Thinking are settings of AI Chat; the other tasks keep their prompts short. */
export function createReplySetup({
  task,
  session,
  settings,
  imagePath,
  toolProvider,
}: SetupInput): ReplySetup {
  const { model } = session;
  const isChat = task === 'chat';
  return {
    frame: {
      instructions: isChat
        ? settings.systemPrompt.trim()
        : (toolProvider?.instructions ?? ''),
      isThinkingEnabled:
        isChat && settings.isThinkingEnabled && model.supportsThinking,
      tools: toolProvider?.declarations.length
        ? toolProvider.declarations
        : undefined,
      imagePath,
    },
    params: settings.paramsByModel[model.id] ?? getRecommendedParams(model),
    contextLength: session.settings.contextLength,
    toolProvider,
  };
}

/** The turns that were not dropped from the context. */
export function readContextTurns(
  repository: ConversationRepository,
  conversation: Conversation,
): Turn[] {
  const messages = repository.getMessages(conversation.id);
  const ids = messages.getIds();
  const firstIndex = Math.max(
    0,
    ids.indexOf(conversation.firstContextMessageId ?? ''),
  );
  return groupIntoTurns(messages.readMany(ids.slice(firstIndex)));
}

/** A token is at least one byte, so only a long message needs the native count of `assertMessageFits`. */
export function isLongMessage(
  text: string,
  { contextLength }: ReplySetup,
): boolean {
  return encodeUtf8(text).length > contextLength / 4;
}

/** Throws `promptTooLong` when `text` does not fit the context even without any history. */
export async function assertMessageFits(
  inference: InferenceRunner,
  session: LoadedModelSession,
  { frame }: ReplySetup,
  text: string,
  signal: AbortSignal,
): Promise<void> {
  const prompt = buildPrompt(frame, [createUnsentTurn(text)]);
  assertPromptFits(await inference.countTokens(prompt, { signal }), session);
}
