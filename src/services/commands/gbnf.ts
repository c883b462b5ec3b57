import { encodeUtf8 } from '../../utils/text';

/** A GBNF expression, the rules that it refers to, and the UTF-8 length of its longest match. */
export interface GrammarFragment {
  expression: string;
  rules: Record<string, string>;
  maxByteCount: number;
}

function mergeRules(fragments: GrammarFragment[]): Record<string, string> {
  return Object.assign({}, ...fragments.map(fragment => fragment.rules));
}

export function matchLiteral(text: string): GrammarFragment {
  return {
    expression: JSON.stringify(text),
    rules: {},
    maxByteCount: encodeUtf8(text).length,
  };
}

export function matchCharacterClass(
  expression: string,
  maxByteCount = 1,
): GrammarFragment {
  return { expression, rules: {}, maxByteCount };
}

/** A string part is a literal. */
export function matchSequence(
  ...parts: (GrammarFragment | string)[]
): GrammarFragment {
  const fragments = parts.map(part =>
    typeof part === 'string' ? matchLiteral(part) : part,
  );
  return {
    expression: fragments.map(fragment => fragment.expression).join(' '),
    rules: mergeRules(fragments),
    maxByteCount: fragments.reduce(
      (sum, fragment) => sum + fragment.maxByteCount,
      0,
    ),
  };
}

export function matchAnyOf(alternatives: GrammarFragment[]): GrammarFragment {
  return {
    expression: `(${alternatives.map(fragment => fragment.expression).join(' | ')})`,
    rules: mergeRules(alternatives),
    maxByteCount: Math.max(
      ...alternatives.map(fragment => fragment.maxByteCount),
    ),
  };
}

export function matchRepetition(
  fragment: GrammarFragment,
  minCount: number,
  maxCount: number,
): GrammarFragment {
  return {
    expression: `(${fragment.expression}){${minCount},${maxCount}}`,
    rules: fragment.rules,
    maxByteCount: fragment.maxByteCount * maxCount,
  };
}

export function matchOptional(fragment: GrammarFragment): GrammarFragment {
  return matchRepetition(fragment, 0, 1);
}

/** From 1 to `maxCount` items. */
export function matchList(
  item: GrammarFragment,
  separator: string,
  maxCount: number,
): GrammarFragment {
  return matchSequence(
    item,
    matchRepetition(matchSequence(separator, item), 0, maxCount - 1),
  );
}

export function defineRule(
  name: string,
  fragment: GrammarFragment,
): GrammarFragment {
  return {
    ...fragment,
    expression: name,
    rules: { ...fragment.rules, [name]: fragment.expression },
  };
}

export function renderGrammar(root: GrammarFragment): string {
  return Object.entries(defineRule('root', root).rules)
    .map(([name, expression]) => `${name} ::= ${expression}`)
    .join('\n');
}
