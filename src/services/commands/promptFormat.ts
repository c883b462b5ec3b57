import type {
  CommandInput,
  CommandVocabulary,
  RawCall,
} from '../../types/commands';
import type { Prompt } from '../../types/engine';
import type { GrammarFragment } from './gbnf';

/** How a model family writes calls. */
export interface CallSyntax {
  /** Opens and closes a string. */
  stringDelimiter: string;
  stringCharacter: GrammarFragment;
  sortKeys(keys: string[]): string[];
  renderKey(key: string): string;
  matchCall(toolName: string, argumentList: GrammarFragment): GrammarFragment;
  matchCallList(call: GrammarFragment, maxCallCount: number): GrammarFragment;
  noAction: GrammarFragment;
}

/** How a model family is prompted, and how its output is read. */
export interface PromptFormat {
  syntax: CallSyntax;
  createPrompt(
    vocabulary: CommandVocabulary<unknown>,
    input: CommandInput,
  ): Prompt;
  /** The part of `createPrompt` that precedes the user's words. */
  createPromptPrefix(
    vocabulary: CommandVocabulary<unknown>,
    stateText: string,
  ): Prompt;
  /** An empty list means "no action"; null means malformed output. */
  parseOutput(text: string): RawCall[] | null;
}
