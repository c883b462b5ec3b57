import {
  RNLLAMA_MTMD_DEFAULT_MEDIA_MARKER as MEDIA_MARKER,
  type RNLlamaOAICompatibleMessage,
} from 'llama.rn';
import type {
  MediaAttachment,
  PromptMessage,
  ToolCall,
  ToolDeclaration,
} from '../../types/engine';
import { neutralizeControlTokens } from '../../utils/controlTokens';
import { replaceLoneSurrogates } from '../../utils/text';

/** Stands for the empty name of a malformed call, which templates cannot render. */
const UNKNOWN_TOOL_NAME = 'unknown';

/** llama.rn's message type lacks the tool fields that its native side reads. */
type ChatMessage = RNLlamaOAICompatibleMessage & {
  name?: string;
  tool_call_id?: string;
  tool_calls?: object[];
};

/** Mistral's templates accept only ids of 9 characters. */
function getCallId(messageIndex: number): string {
  return String(messageIndex).padStart(9, '0');
}

function sanitizeText(text: string): string {
  return neutralizeControlTokens(replaceLoneSurrogates(text));
}

/** Control tokens are neutralized last, which covers the keys too. */
function createSanitizedJson(value: unknown): string {
  return neutralizeControlTokens(
    JSON.stringify(value, (_key, member) =>
      typeof member === 'string' ? replaceLoneSurrogates(member) : member,
    ),
  );
}

function getToolName(name: string): string {
  return sanitizeText(name) || UNKNOWN_TOOL_NAME;
}

/** Templates need a JSON object. Parsing first also exposes markers written with JSON escapes. */
function normalizeArguments(argumentsJson: string): string {
  try {
    const json = createSanitizedJson(JSON.parse(argumentsJson));
    return json.startsWith('{') ? json : '{}';
  } catch {
    return '{}';
  }
}

function createToolCall(call: ToolCall, id: string): object {
  return {
    id,
    type: 'function',
    function: {
      name: getToolName(call.name),
      arguments: normalizeArguments(call.argumentsJson),
    },
  };
}

/** Gemma 4 expects an image before the text and audio after it. */
function addMediaMarker(text: string, media?: MediaAttachment): string {
  if (!media) {
    return text;
  }
  return media.kind === 'image' ? MEDIA_MARKER + text : text + MEDIA_MARKER;
}

/** `endMarker` is inserted, without being neutralized, after the text of the last message. */
export function createChatMessages(
  messages: PromptMessage[],
  endMarker = '',
): ChatMessage[] {
  return messages.map((message, index): ChatMessage => {
    const { role } = message;
    const content =
      sanitizeText(message.text) +
      (index === messages.length - 1 ? endMarker : '');
    switch (role) {
      case 'system':
        return { role, content };
      case 'user':
        // Trimmed as Gemma's template would trim it if no marker stood beside it.
        return { role, content: addMediaMarker(content.trim(), message.media) };
      case 'assistant':
        return {
          role,
          content,
          reasoning_content:
            message.reasoning && sanitizeText(message.reasoning),
          tool_calls: message.toolCall && [
            createToolCall(message.toolCall, getCallId(index)),
          ],
        };
      case 'tool':
        return {
          role,
          content,
          name: getToolName(message.toolName),
          tool_call_id: getCallId(index - 1),
        };
    }
  });
}

export function createChatTools(tools: ToolDeclaration[]): object[] {
  return tools.map(({ name, description, parameters }) => ({
    type: 'function',
    function: JSON.parse(
      createSanitizedJson({ name, description, parameters }),
    ),
  }));
}
