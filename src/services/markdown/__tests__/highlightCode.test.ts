import { highlightCode } from '../highlightCode';

test('marks functions, numbers and comments', () => {
  expect(highlightCode('len(210)  # km', 'Python')).toEqual([
    { role: 'function', text: 'len' },
    { role: 'plain', text: '(' },
    { role: 'number', text: '210' },
    { role: 'plain', text: ')  ' },
    { role: 'comment', text: '# km' },
  ]);
});

test.each(['js', 'tsx', 'c++', 'C#', 'rs', 'sh', 'kotlin', 'swift'])(
  'knows the language name %s',
  language => {
    expect(highlightCode('if (a) b', language)[0]).toEqual({
      role: 'keyword',
      text: 'if',
    });
  },
);

test.each(['', 'klingon', 'extend', 'constructor'])(
  'leaves code plain for the language "%s"',
  language => {
    expect(highlightCode('if (a) b', language)).toEqual([
      { role: 'plain', text: 'if (a) b' },
    ]);
  },
);
