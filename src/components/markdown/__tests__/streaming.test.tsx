import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Lexer } from 'marked';
import { renderMarkdown } from '../../../../test/helpers/renderMarkdown';
import { parseMarkdown } from '../../../services/markdown/parseMarkdown';

const SEED = 20270111;

const FINISHED_BLOCKS = [
  '# Title',
  'Title\n---',
  'Some **bold**, *italic* and `code` for $5 and $10 😀',
  'See [the guide](https://example.com) or ![a fern](https://example.com/a.png) <b>now</b>',
  'A long paragraph with **a span** in it. '.repeat(20).trim(),
  '- One\n- Two\n  - Inner',
  '1. Run:\n   ```sh\n   ls -l\n   ```\n2. Done',
  '- [x] Done\n- [ ] Open',
  '> Quoted\n>\n> - Item',
  `\`\`\`python\n${'x = "a"  # note\n'.repeat(30)}\`\`\``,
  '| A | B |\n|---|--:|\n| 1 | **2** |',
  'So $x^2$ and \\(y_1\\) hold',
  '$$\n\\frac{1}{2}\n$$',
  '***',
];
const FRAGMENTS = [
  '\n',
  '\n\n',
  '\r\n',
  ' ',
  '    ',
  '\t',
  '**',
  '*',
  '_',
  '`',
  '```',
  '$',
  '$$',
  '\\[',
  '\\]',
  '|',
  '|-|',
  '- ',
  '1. ',
  '> ',
  '# ',
  '===',
  '[',
  '](',
  'word',
];

const anyDocument = fc
  .array(fc.constantFrom(...FINISHED_BLOCKS, ...FRAGMENTS, ...FRAGMENTS), {
    maxLength: 30,
    size: 'max',
  })
  .map(parts => parts.join(''));
const pieceLengths = fc.array(fc.integer({ min: 1, max: 90 }), {
  minLength: 1,
});

function listPrefixes(text, lengths) {
  const prefixes = [];
  for (
    let end = 0;
    end < text.length;
    end += lengths[prefixes.length % lengths.length]
  ) {
    prefixes.push(text.slice(0, end));
  }
  return [...prefixes, text];
}

function serializeRendering(view) {
  return JSON.stringify(view.toJSON(), (key, value) =>
    key === '_owner' || key === 'ref' ? undefined : value,
  );
}

beforeAll(async () => {
  renderMarkdown('$x$');
  await screen.findByRole('img', { name: 'x' }, { timeout: 20_000 });
}, 30_000);

test('any text streamed in any pieces ends in the rendering of the whole text', () => {
  fc.assert(
    fc.property(anyDocument, pieceLengths, (text, lengths) => {
      const streamed = renderMarkdown('', true);
      listPrefixes(text, lengths).forEach(prefix => streamed.showText(prefix));
      streamed.showText(text, false);

      expect(serializeRendering(streamed.view)).toBe(
        serializeRendering(renderMarkdown(text).view),
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
}, 60_000);

test('every step of a stream parses as it would from scratch', () => {
  fc.assert(
    fc.property(anyDocument, pieceLengths, (text, lengths) => {
      let checkpoint;
      for (const prefix of listPrefixes(text, lengths)) {
        const parsed = parseMarkdown(prefix, true, checkpoint);
        checkpoint = parsed.checkpoint;

        expect(JSON.stringify(parsed.blocks)).toBe(
          JSON.stringify(parseMarkdown(prefix, true).blocks),
        );
      }
    }),
    { seed: SEED, numRuns: 300 },
  );
}, 60_000);

test.each(FINISHED_BLOCKS.map(text => [text.slice(0, 20), text]))(
  'nothing changes when a stream ends after %j',
  (_start, text) => {
    const { view, showText } = renderMarkdown(text, true);
    const streamedRendering = serializeRendering(view);

    showText(text, false);

    expect(serializeRendering(view)).toBe(streamedRendering);
  },
);

describe.each([
  ['closed blocks', '', 'A **short** paragraph.\n\n'],
  ['one list', '', '- An item with **bold** text\n'],
  ['one nested list', '1. Outer\n', '   - An item with **bold** text\n'],
  ['one quote', '', '> A line with **bold** text\n'],
  ['one code block', '```python\n', 'total = add(total, 1)\n'],
  ['one table', '| A | B |\n|---|---|\n', '| cell | **bold** |\n'],
  ['one paragraph', '', 'A sentence with **bold** text. '],
])('the cost of an update after %s', (_name, start, unit) => {
  /** Totals over the updates that stream 32 more units. A component rendered again when its props are a new object. */
  function measureUpdates(unitCount) {
    let text = start + unit.repeat(unitCount);
    const { view, showText } = renderMarkdown(text, true);
    const listProps = () =>
      view.UNSAFE_root.findAll(() => true).map(element => element.props);
    const inlineTokens = jest.spyOn(Lexer.prototype, 'inlineTokens');
    let renderCount = 0;
    let previousProps = new Set(listProps());
    for (let step = 0; step < 32; step += 1) {
      text += unit;
      showText(text);
      const currentProps = listProps();
      renderCount += currentProps.filter(
        props => !previousProps.has(props),
      ).length;
      previousProps = new Set(currentProps);
    }
    const lexedLength = inlineTokens.mock.calls.reduce(
      (sum, [source]) => sum + source.length,
      0,
    );
    inlineTokens.mockRestore();
    return { renderCount, lexedLength };
  }

  test('does not grow with the length of the reply', () => {
    const short = measureUpdates(32);
    const long = measureUpdates(512);

    expect(long.renderCount).toBeGreaterThan(0);
    expect(long.renderCount).toBeLessThanOrEqual(short.renderCount * 1.25);
    expect(long.lexedLength).toBeLessThanOrEqual(short.lexedLength * 1.25);
  }, 30_000);
});
