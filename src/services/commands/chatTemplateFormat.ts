import { z } from 'zod';
import type {
  CommandInput,
  CommandTool,
  CommandVocabulary,
} from '../../types/commands';
import type { ChatPrompt } from '../../types/engine';
import { parseJson } from '../../utils/json';
import {
  matchAnyOf,
  matchCharacterClass,
  matchList,
  matchLiteral,
  matchSequence,
} from './gbnf';
import type { CallSyntax, PromptFormat } from './promptFormat';

const rawCallsSchema = z.array(
  z.object({ name: z.string(), arguments: z.unknown() }),
);

const JSON_SYNTAX: CallSyntax = {
  stringDelimiter: '"',
  stringCharacter: matchAnyOf([
    // Printable characters except the quote, the backslash and "<", which starts a control token.
    matchCharacterClass(
      '[ !#-;=-\\x5B\\x5D-~\\u00A0-\\uD7FF\\uE000-\\U0010FFFF]',
      4,
    ),
    matchLiteral('\\"'),
    matchLiteral('\\n'),
  ]),
  sortKeys: keys => keys,
  renderKey: key => `"${key}"`,
  matchCall: (toolName, argumentList) =>
    matchSequence(`{"name":"${toolName}","arguments":`, argumentList, '}'),
  matchCallList: (call, maxCallCount) =>
    matchSequence('[', matchList(call, ',', maxCallCount), ']'),
  noAction: matchLiteral('[]'),
};

/** A signature takes far fewer tokens than the tool's JSON Schema. */
function renderSignature({
  name,
  description,
  parameters,
}: CommandTool<unknown>): string {
  const parameterTexts = Object.entries(parameters.properties).map(
    ([key, schema]) => {
      const optionalMark = parameters.required.includes(key) ? '' : '?';
      return `${key}${optionalMark}: ${'enum' in schema ? schema.enum.join('|') : schema.description}`;
    },
  );
  return `${name}(${parameterTexts.join('; ')}) ${description}`;
}

function createPrompt(
  vocabulary: CommandVocabulary<unknown>,
  { stateText, command }: CommandInput,
): ChatPrompt {
  const systemText = [
    vocabulary.instructions,
    'Answer each command with a JSON list of function calls, in order, or with [] if no function fits.',
    'Functions:',
    ...vocabulary.tools.map(renderSignature),
    'Examples:',
    ...vocabulary.examples.map(
      example =>
        `Command: ${example.command}\n${JSON.stringify(example.calls)}`,
    ),
  ].join('\n');
  return {
    kind: 'chat',
    isThinkingEnabled: false,
    messages: [
      { role: 'system', text: systemText },
      // In the prefix, a trailing space would become a token that the complete prompt does not have.
      { role: 'user', text: `${stateText}\nCommand: ${command}`.trimEnd() },
    ],
  };
}

/** For any model with a chat template: the calls are a JSON list. */
export const CHAT_TEMPLATE_FORMAT: PromptFormat = {
  syntax: JSON_SYNTAX,
  createPrompt,
  createPromptPrefix: (vocabulary, stateText) =>
    createPrompt(vocabulary, { stateText, command: '' }),
  parseOutput: text => parseJson(text, rawCallsSchema) ?? null,
};
