import { normalizeForSearch, replaceLoneSurrogates } from '../text';

test('replaces lone surrogates and keeps pairs', () => {
  expect(replaceLoneSurrogates('\ude00a😀\ud83d')).toBe('\ufffda😀\ufffd');
});

test('a search ignores letter case and accents', () => {
  expect(normalizeForSearch('CAFÉ')).toBe('cafe');
});

test.each(['한국어 문장', 'ガイドブック'])(
  'keeps the length of %s, so that a match index is valid in the original',
  text => {
    expect(normalizeForSearch(text)).toHaveLength(text.length);
  },
);
