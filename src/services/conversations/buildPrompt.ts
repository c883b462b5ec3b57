import type { Message } from '../../types/conversation';
import type {
  ChatPrompt,
  PromptMessage,
  ToolDeclaration,
} from '../../types/engine';

/** A user message and everything that answers it. */
export interface Turn {
  question: Pick<Message, 'id' | 'text'>;
  responses: Message[];
}

/** The parts of a prompt that are never dropped. */
export interface PromptFrame {
  instructions: string;
  isThinkingEnabled: boolean;
  tools?: ToolDeclaration[];
  /** Absolute path. The photo goes with the first turn that the model sees. */
  imagePath?: string;
}

/** A turn that is not stored, for counting tokens and for prefill. */
export function createUnsentTurn(text: string): Turn {
  return { question: { id: '', text }, responses: [] };
}

export function groupIntoTurns(messages: Message[]): Turn[] {
  const turns: Turn[] = [];
  for (const message of messages) {
    if (message.role === 'user') {
      turns.push({ question: message, responses: [] });
    } else {
      turns.at(-1)?.responses.push(message);
    }
  }
  return turns;
}

/** Reasoning is replayed only inside the turn that is still being answered. */
function toResponseMessages(
  responses: Message[],
  isOpenTurn: boolean,
): PromptMessage[] {
  const promptMessages: PromptMessage[] = [];
  let assistantMessage: Message | undefined;
  for (const message of responses) {
    if (message.role === 'assistant') {
      assistantMessage = message;
      continue;
    }
    const toolCall = {
      name: message.toolName ?? '',
      argumentsJson: message.toolArguments ?? '',
    };
    const reasoning = isOpenTurn ? assistantMessage?.reasoning : undefined;
    promptMessages.push(
      {
        role: 'assistant',
        text: assistantMessage?.text ?? '',
        reasoning,
        toolCall,
      },
      { role: 'tool', toolName: toolCall.name, text: message.text },
    );
    assistantMessage = undefined;
  }
  const answer = assistantMessage?.text ?? '';
  if (!isOpenTurn && (answer !== '' || promptMessages.length > 0)) {
    promptMessages.push({ role: 'assistant', text: answer });
  }
  return promptMessages;
}

/** The last of `turns` is the one to answer. */
export function buildPrompt(frame: PromptFrame, turns: Turn[]): ChatPrompt {
  const messages: PromptMessage[] =
    frame.instructions === ''
      ? []
      : [{ role: 'system', text: frame.instructions }];
  turns.forEach(({ question, responses }, turnIndex) => {
    const previousMessage = messages.at(-1);
    if (previousMessage?.role === 'user') {
      // The previous question got no answer, and some templates require alternating roles.
      previousMessage.text += `\n\n${question.text}`;
    } else if (turnIndex === 0 && frame.imagePath !== undefined) {
      messages.push({
        role: 'user',
        text: question.text,
        media: { kind: 'image', path: frame.imagePath },
      });
    } else {
      messages.push({ role: 'user', text: question.text });
    }
    messages.push(
      ...toResponseMessages(responses, turnIndex === turns.length - 1),
    );
  });
  return {
    kind: 'chat',
    messages,
    isThinkingEnabled: frame.isThinkingEnabled,
    tools: frame.tools,
  };
}
