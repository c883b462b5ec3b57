import { CHUNK_LENGTH, MAX_CHUNK_LENGTH } from '../blocks';
import { lexInline } from '../inlineTokens';
import { parseMarkdown } from '../parseMarkdown';

function parseBlocks(text, isStreaming = false) {
  return parseMarkdown(text, isStreaming).blocks;
}

/** One line per block: its containers, its kind and its source. */
function outlineBlocks(text, isStreaming = false) {
  return parseBlocks(text, isStreaming).map(block => {
    const markers = block.containers.map(container =>
      container.kind === 'quote' ? '>' : (container.number ?? '-'),
    );
    return [...markers, block.kind, block.chunks.join('')].join(' ').trimEnd();
  });
}

describe('block structure', () => {
  test.each([
    [
      'paragraphs',
      'One\ntwo\n\nThree',
      ['paragraph One\ntwo', 'paragraph Three'],
    ],
    [
      'a heading that interrupts a paragraph',
      'One\n## Two ##\nThree',
      ['paragraph One', 'heading Two', 'paragraph Three'],
    ],
    [
      'an underlined heading',
      'Title\n===\nText',
      ['heading Title', 'paragraph Text'],
    ],
    ['a rule of spaced asterisks', '* * *', ['rule']],
    [
      'a nested list',
      '1. One\n   - Inner\n2. Two',
      ['1 paragraph One', '1 - paragraph Inner', '2 paragraph Two'],
    ],
    [
      'a list nested by two columns',
      '1. One\n  - Inner',
      ['1 paragraph One', '1 - paragraph Inner'],
    ],
    [
      'a list numbered 1, 1, 1',
      '1. A\n1. B\n1. C',
      ['1 paragraph A', '2 paragraph B', '3 paragraph C'],
    ],
    ['a countdown', '3. A\n2. B', ['3 paragraph A', '2 paragraph B']],
    ['an answer that is a number', '42.', ['paragraph 42.']],
    [
      'a second paragraph in an item',
      '- One\n\n  More\n\nAfter',
      ['- paragraph One', '- paragraph More', 'paragraph After'],
    ],
    [
      'a list in a quote',
      '> Said:\n> - One\n\nAfter',
      ['> paragraph Said:', '> - paragraph One', 'paragraph After'],
    ],
    [
      'code in an item',
      '1. Run:\n   ```sh\n   ls\n\n     -l\n   ```\n2. Done',
      ['1 paragraph Run:', '1 code \nls\n\n  -l', '2 paragraph Done'],
    ],
    [
      'Markdown inside code',
      '````\n```\n# no\n- no\n```\n````',
      ['code \n```\n# no\n- no\n```'],
    ],
    [
      'a tab inside code',
      '```make\nall:\n\tcc a.c\n```',
      ['code \nall:\n\tcc a.c'],
    ],
    ['an unclosed fence', '```js\nlet a', ['code \nlet a']],
    [
      'indented code',
      'Try:\n\n    a = 1\n    b = 2\n\nDone',
      ['paragraph Try:', 'code \na = 1\nb = 2', 'paragraph Done'],
    ],
    [
      'display maths',
      'So:\n$$\nx\n- y\n$$\nEnd',
      ['paragraph So:', 'math $$\nx\n- y\n$$', 'paragraph End'],
    ],
    ['display maths with blank lines', '$$\n\nx\n\n$$', ['math $$\nx\n$$']],
    [
      'display maths that starts after text',
      'So: $$\nx\n$$\n\nEnd',
      ['paragraph So: $$\nx\n$$', 'paragraph End'],
    ],
    ['bracketed display maths', '\\[ x \\]', ['math \\[ x \\]']],
    [
      'text after display maths',
      '$$\nx\n$$ and so on',
      ['math $$\nx\n$$', 'paragraph and so on'],
    ],
    [
      'dollars that never close',
      '$$ is a lot\n\nNext',
      ['math $$ is a lot', 'paragraph Next'],
    ],
    [
      'Windows line endings',
      '# Title\r\n\r\n- One\r\n',
      ['heading Title', '- paragraph One'],
    ],
  ])('reads %s', (_name, text, expected) => {
    expect(outlineBlocks(text)).toEqual(expected);
  });

  test('takes the header of a table from the last line of a paragraph', () => {
    expect(
      parseBlocks('Intro\n| A | B |\n|---|--:|\n| 1 | 2 |\nAfter'),
    ).toMatchObject([
      { kind: 'paragraph', chunks: ['Intro'] },
      { kind: 'table', chunks: ['| A | B |', '|---|--:|', '| 1 | 2 |'] },
      { kind: 'paragraph', chunks: ['After'] },
    ]);
  });

  test('keeps a table row whole when it is longer than a chunk', () => {
    const row = `| ${'word '.repeat(200)} | end |`;

    expect(parseBlocks(`| A | B |\n|-|-|\n${row}\n`)[0].chunks[2]).toBe(row);
  });

  test('reads the state of task items', () => {
    expect(
      parseBlocks('- [x] Done\n- [ ] Open').map(
        block => block.containers[0].isChecked,
      ),
    ).toEqual([true, false]);
  });

  test('limits the depth of nesting', () => {
    expect(parseBlocks(`${'> '.repeat(100)}deep`)[0].containers).toHaveLength(
      8,
    );
  });
});

describe('streaming', () => {
  test('withholds a marker until its meaning is known', () => {
    expect(outlineBlocks('```js\nlet a\n``', true)).toEqual(['code \nlet a']);
  });

  test('keeps the identity of earlier blocks', () => {
    const first = parseMarkdown('# Title\n\nOne\n\nTw', true);
    const second = parseMarkdown(
      '# Title\n\nOne\n\nTwo',
      true,
      first.checkpoint,
    );

    expect(second.blocks[1]).toBe(first.blocks[1]);
  });

  test('starts over when the text is replaced', () => {
    const { checkpoint } = parseMarkdown('# Old\n', true);

    expect(parseMarkdown('New\n', true, checkpoint).blocks).toEqual(
      parseBlocks('New\n'),
    );
  });
});

describe('chunks', () => {
  test('never split a span of a long paragraph', () => {
    const text =
      'Some **bold words here**, `a code span`, $5 + x^2$ and [a long link](https://example.com) too. '.repeat(
        50,
      );
    const listSpans = source =>
      lexInline(source)
        .filter(token => token.type !== 'text')
        .map(token => token.raw);

    const [{ chunks }] = parseBlocks(text);

    expect(chunks.length).toBeGreaterThan(10);
    expect(chunks.flatMap(listSpans)).toEqual(listSpans(text));
  });

  test.each([
    ['prices', 'It costs $5 or so. '],
    ['Chinese', '这是一个很长的段落'],
    ['emoji without spaces', 'a😀'],
  ])(
    'stay bounded and lose nothing in a paragraph of %s',
    (_name, sentence) => {
      const text = sentence.repeat(3000);

      const [{ chunks }] = parseBlocks(text);

      expect(chunks.join('')).toBe(text);
      expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(
        MAX_CHUNK_LENGTH + CHUNK_LENGTH,
      );
      expect(chunks.filter(chunk => /[\ud800-\udbff]$/.test(chunk))).toEqual(
        [],
      );
    },
  );

  test('never split a docstring', () => {
    const docstring = `"""\n${'A line of documentation.\n'.repeat(20)}"""`;

    const [{ chunks }] = parseBlocks(
      `\`\`\`python\n${docstring}\n${'x = 1\n'.repeat(100)}\`\`\``,
    );

    expect(chunks[0]).toBe(`\n${docstring}`);
  });
});
