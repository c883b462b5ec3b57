import { typesetFormula } from '../typesetFormula';

test.each([
  '\\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}',
  '\\begin{aligned} a &= 1 \\\\ b &= 2 \\end{aligned}',
  '\\begin{align} a &= 1 \\\\ b &= 2 \\end{align}',
  '\\begin{pmatrix} 1 & 2 \\\\ 3 & 4 \\end{pmatrix}',
  '\\boxed{120 \\text{ km/h}}',
  '\\text{50\\% of a\\_b}',
  '\\cancel{x} \\boldsymbol{v} \\mathbb{R}',
  'E = mc^2 \\tag{1}',
])('draws %s', tex => {
  expect(typesetFormula(tex, true).xml).toMatch(/^<svg viewBox=.*<path/);
});

test('reports how far a subscript lies below the baseline', () => {
  expect(typesetFormula('x_i', false).depthEm).toBeGreaterThan(
    typesetFormula('x', false).depthEm + 0.1,
  );
});

test('draws the same labelled equation twice', () => {
  typesetFormula('x \\label{a}', true);

  expect(typesetFormula('x \\label{a}', true)).not.toBeNull();
});

test('gives the rules of an array a width', () => {
  expect(
    typesetFormula('\\begin{array}{c|c} a & b \\end{array}', true).xml,
  ).toMatch(/<line[^>]*stroke-width="70"/);
});

test.each([
  ['an unclosed group', '\\frac{1'],
  ['an unknown command', '\\nonsense'],
  ['nothing', ''],
  ['a link', '\\href{https://example.com}{x}'],
  ['a link through MathML', '\\mmlToken{mi}[href="https://example.com"]{x}'],
  ['a package request', '\\require{html}'],
  ['a recursive macro', '\\def\\a{\\a\\a}\\a'],
  ['a huge box', '\\rule{9999em}{9999em}'],
  ['very long input', 'x+'.repeat(3000)],
])('refuses %s', (_name, tex) => {
  expect(typesetFormula(tex, true)).toBeNull();
});

test('draws a stretched bracket without a nested svg element', () => {
  const { xml } = typesetFormula(
    '\\begin{pmatrix} 1 \\\\ 2 \\\\ 3 \\\\ 4 \\end{pmatrix}',
    true,
  );

  expect(xml.match(/<svg/g)).toHaveLength(1);
  expect(xml).toContain('<clipPath');
});
