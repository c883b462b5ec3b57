import { closeOpenSpan, lexInline } from '../inlineTokens';

function listFormulas(source) {
  return lexInline(source).flatMap(token =>
    token.type === 'math' ? [token.tex] : [],
  );
}

test.each([
  ['Let $x^2$ be', ['x^2']],
  ['the $n$th term', ['n']],
  ['Let \\(a_1 + b_1\\) be', ['a_1 + b_1']],
  ['So $$E = mc^2$$ holds', ['E = mc^2']],
  ['So \\[E = mc^2\\] holds', ['E = mc^2']],
  ['Let $ x $ be $ \\frac{1}{2} $.', ['x', '\\frac{1}{2}']],
  ['It is $\\$5$ each', ['\\$5']],
  ['Pay $5 for $x$ apples', ['x']],
  ['2*3 is $a*b$', ['a*b']],
])('finds the formulas in %s', (source, expected) => {
  expect(listFormulas(source)).toEqual(expected);
});

test.each([
  '$5 and $10',
  '$5-$10',
  'from 5 $ to 10 $ each',
  '$PATH:$HOME',
  '\\$x\\$',
  '`$x$`',
  '$5 and `a$`',
])('finds no formula in %s', source => {
  expect(listFormulas(source)).toEqual([]);
});

test.each([
  ['It is **very', 'It is **very**'],
  ['It is **very ', 'It is **very**'],
  ['It is **very*', 'It is **very**'],
  ['It is **', 'It is '],
  ['It is **done**', 'It is **done**'],
  ['2 ** 3', '2 ** 3'],
  ['Call `f(**a)` now', 'Call `f(**a)` now'],
  ['Call `pri', 'Call `pri`'],
  ['See [docs](https://exa', 'See docs'],
])('shows the streamed text "%s" as "%s"', (source, expected) => {
  expect(closeOpenSpan(source)).toBe(expected);
});

// Babel renumbers the named groups of marked's regular expression fragments, unless patches/marked is applied.
test('finds bold text between two code spans', () => {
  expect(lexInline('`a` **b** `c`').map(token => token.type)).toContain(
    'strong',
  );
});
