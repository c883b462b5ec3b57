import type {
  CommandTool,
  CommandVocabulary,
  ParameterSchema,
} from '../../types/commands';
import type { TextPrompt } from '../../types/engine';
import { neutralizeControlTokens } from '../../utils/controlTokens';
import { parseFunctionGemmaOutput } from './functionGemmaParser';
import {
  matchCharacterClass,
  matchLiteral,
  matchOptional,
  matchRepetition,
  matchSequence,
} from './gbnf';
import type { CallSyntax, PromptFormat } from './promptFormat';

const ESCAPE = '<escape>';
const RESPONSE_MARKER = '<start_function_response>';
const PREAMBLE =
  'You are a model that can do function calling with the following functions';
const MAX_REFUSAL_LENGTH = 12;

const FUNCTION_GEMMA_SYNTAX: CallSyntax = {
  stringDelimiter: ESCAPE,
  // Printable characters and the line feed, except "<", which starts a control token.
  stringCharacter: matchCharacterClass(
    '[\\n -;=-~\\u00A0-\\uD7FF\\uE000-\\U0010FFFF]',
    4,
  ),
  sortKeys: keys => [...keys].sort(),
  renderKey: key => key,
  matchCall: (toolName, argumentList) =>
    matchSequence(
      `<start_function_call>call:${toolName}`,
      argumentList,
      '<end_function_call>',
    ),
  // The model ends its last call with the response marker. Without it, the likeliest legal token could start another call.
  matchCallList: (call, maxCallCount) =>
    matchSequence(
      matchRepetition(call, 1, maxCallCount),
      matchOptional(matchLiteral(RESPONSE_MARKER)),
    ),
  // The model declines in prose, so any capitalized word competes fairly with the start of a call.
  noAction: matchSequence(
    matchCharacterClass('[A-Z]'),
    matchRepetition(matchCharacterClass('[a-z]'), 0, MAX_REFUSAL_LENGTH - 1),
  ),
};

function renderString(text: string): string {
  return ESCAPE + text + ESCAPE;
}

function renderProperty(key: string, schema: ParameterSchema): string {
  const fields = [
    `description:${renderString(schema.description ?? '')}`,
    ...('enum' in schema
      ? [`enum:[${schema.enum.map(renderString).join(',')}]`]
      : []),
    ...(schema.type === 'array'
      ? [`items:{type:${renderString('INTEGER')}}`]
      : []),
    `type:${renderString(schema.type.toUpperCase())}`,
  ];
  return `${key}:{${fields.join(',')}}`;
}

function renderDeclaration({
  name,
  description,
  parameters,
}: CommandTool<unknown>): string {
  const properties = FUNCTION_GEMMA_SYNTAX.sortKeys(
    Object.keys(parameters.properties),
  ).map(key => renderProperty(key, parameters.properties[key]!));
  const required = parameters.required.map(renderString);
  const propertyFields =
    properties.length > 0
      ? `properties:{${properties.join(',')}},required:[${required.join(',')}],`
      : '';
  const declaration = `${name}{description:${renderString(description)},parameters:{${propertyFields}type:${renderString('OBJECT')}}}`;
  return `<start_function_declaration>declaration:${declaration}<end_function_declaration>`;
}

function createPromptPrefix(
  vocabulary: CommandVocabulary<unknown>,
  stateText: string,
): TextPrompt {
  const tools = PREAMBLE + vocabulary.tools.map(renderDeclaration).join('');
  // The state can hold a plant name that the user chose.
  const state = neutralizeControlTokens(stateText);
  const developerText =
    vocabulary.functionGemmaStatePosition === 'beforeTools'
      ? `${state}\n${tools}`
      : `${vocabulary.instructions}\n${tools}\n${state}`;
  return {
    kind: 'text',
    text: `<start_of_turn>developer\n${developerText}<end_of_turn>\n<start_of_turn>user\n`,
    stopSequences: [RESPONSE_MARKER, '<end_of_turn>'],
  };
}

/** For FunctionGemma and its finetunes, in the format that they were trained on. */
export const FUNCTION_GEMMA_FORMAT: PromptFormat = {
  syntax: FUNCTION_GEMMA_SYNTAX,
  createPrompt(vocabulary, { stateText, command }) {
    const prefix = createPromptPrefix(vocabulary, stateText);
    return {
      ...prefix,
      text: `${prefix.text}${neutralizeControlTokens(command)}<end_of_turn>\n<start_of_turn>model\n`,
    };
  },
  createPromptPrefix,
  parseOutput: parseFunctionGemmaOutput,
};
