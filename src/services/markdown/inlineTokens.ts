import {
  Lexer,
  Marked,
  type MarkedToken,
  type TokenizerExtension,
} from 'marked';

export interface MathToken {
  type: 'math';
  raw: string;
  tex: string;
  isDisplay: boolean;
}

export type InlineToken = MarkedToken | MathToken;

const MATH_PATTERN = [
  /\$\$([^`]+?)\$\$/,
  /\\\[([^`]+?)\\\]/,
  /\\\(([^`]+?)\\\)/,
  // No space inside either dollar, and no digit or capital after the second: "$5 and $10" and "$PATH:$HOME" are text.
  /\$((?![\s$])(?:\\.|[^\\$`\n])*?(?:\\.|[^\s\\$`]))\$(?![\dA-Z])/,
  // Spaces inside both dollars are accepted around a single letter or TeX syntax.
  /\$ ([a-zA-Z]|[^$`\n]*[\\^_=][^$`\n]*) \$(?!\d)/,
]
  .map(pattern => pattern.source)
  .join('|');
const LEADING_MATH = new RegExp(`^(?:${MATH_PATTERN})`);
const EVERY_MATH = new RegExp(MATH_PATTERN, 'g');

const mathExtension: TokenizerExtension = {
  name: 'math',
  level: 'inline',
  start: source => source.search(/\$|\\[([]/),
  tokenizer(source): MathToken | undefined {
    const match = LEADING_MATH.exec(source);
    if (match === null) {
      return undefined;
    }
    const [raw, ...groups] = match;
    return {
      type: 'math',
      raw,
      tex: groups.join('').trim(),
      isDisplay: /^(\$\$|\\\[)/.test(raw),
    };
  },
};

const { defaults: lexerOptions } = new Marked({
  extensions: [mathExtension],
  hooks: {
    // Keeps a * or _ inside a formula from closing emphasis that opened before it.
    emStrongMask: source =>
      source.replace(
        EVERY_MATH,
        formula => `[${'a'.repeat(formula.length - 2)}]`,
      ),
  },
});

export function lexInline(source: string): InlineToken[] {
  return new Lexer(lexerOptions).inlineTokens(source) as InlineToken[];
}

/** Closes the span that a streamed text is in the middle of, so that its markers never show. */
export function closeOpenSpan(source: string): string {
  if (source.split('`').length % 2 === 0) {
    return source.endsWith('`') ? source.slice(0, -1) : `${source}\``;
  }
  const text = source.replace(/!?\[([^[\]]*)\]\([^\s)]*$/, '$1');
  const isBoldOpen = text.replace(/`[^`]*`/g, '').split('**').length % 2 === 0;
  if (isBoldOpen && /\*\*[^\s*][^*]*\*?$/.test(text)) {
    return `${text.replace(/[\s*]+$/, '')}**`;
  }
  return text.replace(/(^|\s)\*{1,3}$/, '$1');
}
