import type {
  ArgumentsSchema,
  CommandVocabulary,
  ParameterSchema,
} from '../../types/commands';
import {
  defineRule,
  matchAnyOf,
  matchCharacterClass,
  matchList,
  matchLiteral,
  matchOptional,
  matchRepetition,
  matchSequence,
  renderGrammar,
  type GrammarFragment,
} from './gbnf';
import type { CallSyntax } from './promptFormat';

export interface CommandGrammar {
  gbnf: string;
  /** Enough for the longest output that `gbnf` allows, even at one byte per token. */
  maxTokens: number;
}

const DIGIT = matchCharacterClass('[0-9]');
const DATE_TIME = defineRule(
  'date-time',
  matchSequence(
    ...Array.from('0000-00-00T00:00:00', character =>
      character === '0' ? DIGIT : character,
    ),
  ),
);

function matchValue(
  schema: ParameterSchema,
  syntax: CallSyntax,
): GrammarFragment {
  if (schema.type === 'array') {
    const { minimum, maximum } = schema.items;
    const integers = Array.from({ length: maximum - minimum + 1 }, (_, index) =>
      matchLiteral(String(minimum + index)),
    );
    return matchSequence(
      '[',
      matchList(matchAnyOf(integers), ',', schema.maxItems),
      ']',
    );
  }
  let content: GrammarFragment;
  if ('enum' in schema) {
    content = matchAnyOf(schema.enum.map(matchLiteral));
  } else if ('format' in schema) {
    // The empty string spares the model from inventing a time that the user did not state.
    content = matchOptional(DATE_TIME);
  } else {
    content = matchRepetition(
      defineRule('character', syntax.stringCharacter),
      0,
      schema.maxLength,
    );
  }
  return matchSequence(syntax.stringDelimiter, content, syntax.stringDelimiter);
}

/** A tool with parameters must require at least one: the commas attach to the first required key. */
function matchArguments(
  { properties, required }: ArgumentsSchema,
  syntax: CallSyntax,
): GrammarFragment {
  const keys = syntax.sortKeys(Object.keys(properties));
  const firstRequiredIndex = keys.findIndex(key => required.includes(key));
  const pairs = keys.map((key, index) => {
    const pair = matchSequence(
      `${index > firstRequiredIndex ? ',' : ''}${syntax.renderKey(key)}:`,
      matchValue(properties[key]!, syntax),
      ...(index < firstRequiredIndex ? [','] : []),
    );
    return required.includes(key) ? pair : matchOptional(pair);
  });
  return matchSequence('{', ...pairs, '}');
}

/** Allows a bounded list of valid calls or "no action", and nothing after either. */
export function createCommandGrammar(
  vocabulary: CommandVocabulary<unknown>,
  syntax: CallSyntax,
): CommandGrammar {
  const calls = vocabulary.tools.map(tool =>
    syntax.matchCall(tool.name, matchArguments(tool.parameters, syntax)),
  );
  const callList = syntax.matchCallList(
    defineRule('call', matchAnyOf(calls)),
    vocabulary.maxCallCount,
  );
  const root = matchAnyOf([
    defineRule('calls', callList),
    defineRule('no-action', syntax.noAction),
  ]);
  // The end-of-turn token follows the last byte.
  return { gbnf: renderGrammar(root), maxTokens: root.maxByteCount + 1 };
}
