import type { ToolCall, ToolDeclaration } from './engine';
import type { JsonValue } from './json';

export interface ToolResult {
  /** What the model reads. The pipeline cuts it to a token budget. */
  text: string;
  /** What the card shows. */
  payload?: JsonValue;
  isError: boolean;
}

export interface ToolCallContext {
  /** Id of the stored tool message that shows this call. */
  messageId: string;
  /** Aborts when the user stops the reply. */
  signal: AbortSignal;
}

/** The tools that one reply may call. */
export interface ToolProvider {
  /** System prompt. */
  instructions: string;
  declarations: ToolDeclaration[];
  /** Validates and runs a call. An unknown tool, invalid arguments or an abort give an error result. */
  runCall(call: ToolCall, context: ToolCallContext): Promise<ToolResult>;
}
