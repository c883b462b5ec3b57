import type {
  GenerationRequest,
  Prompt,
  ToolCall,
} from '../../src/types/engine';

export interface ScriptedReply {
  text?: string;
  /** Streamed only when the prompt has thinking enabled. */
  reasoning?: string;
  toolCall?: ToolCall;
  /** Rejects the generation after the text has streamed. */
  error?: Error;
}

/** Returns undefined for a request that another script should answer. */
export type ReplyScript = (
  request: GenerationRequest,
) => ScriptedReply | undefined;

/** The text of the last user message, or the whole of a text prompt. */
export function getLastUserText(prompt: Prompt): string {
  if (prompt.kind === 'text') {
    return prompt.text;
  }
  return (
    prompt.messages.filter(message => message.role === 'user').at(-1)?.text ??
    ''
  );
}
