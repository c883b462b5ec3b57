import Prism, { type Grammar, type TokenStream } from 'prismjs';
import 'prismjs/components/prism-bash';
import 'prismjs/components/prism-c';
import 'prismjs/components/prism-cpp';
import 'prismjs/components/prism-csharp';
import 'prismjs/components/prism-dart';
import 'prismjs/components/prism-go';
import 'prismjs/components/prism-java';
import 'prismjs/components/prism-json';
import 'prismjs/components/prism-jsx';
import 'prismjs/components/prism-kotlin';
import 'prismjs/components/prism-python';
import 'prismjs/components/prism-ruby';
import 'prismjs/components/prism-rust';
import 'prismjs/components/prism-sql';
import 'prismjs/components/prism-swift';
import 'prismjs/components/prism-toml';
import 'prismjs/components/prism-typescript';
import 'prismjs/components/prism-tsx';
import 'prismjs/components/prism-yaml';

export type SyntaxRole =
  'plain' | 'comment' | 'keyword' | 'string' | 'number' | 'function' | 'type';

export interface CodeSpan {
  role: SyntaxRole;
  text: string;
}

const LANGUAGE_ALIASES = new Map([
  ['c++', 'cpp'],
  ['c#', 'csharp'],
  ['golang', 'go'],
  ['rs', 'rust'],
  ['zsh', 'bash'],
]);

const TOKEN_TYPES: [SyntaxRole, string[]][] = [
  ['comment', ['comment', 'prolog', 'doctype']],
  ['keyword', ['keyword', 'boolean', 'tag', 'selector', 'atrule', 'important']],
  [
    'string',
    [
      'string',
      'char',
      'regex',
      'attr-value',
      'triple-quoted-string',
      'template-string',
    ],
  ],
  ['number', ['number', 'constant']],
  [
    'function',
    [
      'function',
      'function-variable',
      'function-definition',
      'builtin',
      'decorator',
      'macro',
    ],
  ],
  ['type', ['class-name', 'property', 'key', 'attr-name', 'variable']],
];
const ROLES_BY_TOKEN_TYPE = new Map(
  TOKEN_TYPES.flatMap(([role, types]) =>
    types.map(type => [type, role] as const),
  ),
);

function findGrammar(language: string): Grammar | undefined {
  const name = language.toLowerCase();
  const grammar = Prism.languages[LANGUAGE_ALIASES.get(name) ?? name];
  // Prism.languages also holds helper functions, such as `extend`.
  return typeof grammar === 'object' ? grammar : undefined;
}

function collectSpans(
  stream: TokenStream,
  role: SyntaxRole,
  spans: CodeSpan[],
): void {
  const lastSpan = spans.at(-1);
  if (Array.isArray(stream)) {
    stream.forEach(token => collectSpans(token, role, spans));
  } else if (typeof stream !== 'string') {
    collectSpans(
      stream.content,
      ROLES_BY_TOKEN_TYPE.get(stream.type) ?? role,
      spans,
    );
  } else if (lastSpan?.role === role) {
    lastSpan.text += stream;
  } else {
    spans.push({ role, text: stream });
  }
}

/** Code in an unknown language is one plain span. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const grammar = findGrammar(language);
  const spans: CodeSpan[] = [];
  collectSpans(
    grammar === undefined ? code : Prism.tokenize(code, grammar),
    'plain',
    spans,
  );
  return spans;
}
