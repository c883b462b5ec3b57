import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { actAndFlush } from '../../../../test/helpers/renderApp';
import { renderMarkdown } from '../../../../test/helpers/renderMarkdown';
import { FONTS } from '../../../theme/typography';

test('shows a heading without its marker', () => {
  renderMarkdown('## Growing basil');

  expect(
    screen.getByRole('heading', { name: 'Growing basil' }),
  ).toBeOnTheScreen();
});

test('combines bold and italic in one font', () => {
  renderMarkdown('It is **very *warm* here**');

  expect(screen.getByText('warm')).toHaveStyle({
    fontFamily: FONTS.boldItalic,
  });
});

test('keeps the tildes of two ranges', () => {
  renderMarkdown('5~10 or 20~30');

  expect(screen.getByText('5~10 or 20~30')).toBeOnTheScreen();
});

test.each(['A paragraph', '```\nsome code\n```', '| A |\n|---|'])(
  'makes the text of %j selectable',
  text => {
    renderMarkdown(text);

    expect(screen.getByText(/^(A paragraph|some code|A)$/)).toHaveProp(
      'selectable',
      true,
    );
  },
);

test('leaves HTML as text', () => {
  renderMarkdown('<script>alert(1)</script> <b>x</b>');

  expect(
    screen.getByText('<script>alert(1)</script> <b>x</b>'),
  ).toBeOnTheScreen();
});

test('shows an image as a link and loads nothing', () => {
  const { services } = renderMarkdown(
    '![A fern](https://example.com/fern.png)',
  );

  expect(screen.getByRole('link', { name: 'Image: A fern' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(services.transport.requests).toEqual([]);
});

test.each([
  'https://example.com/a',
  'http://example.com/a',
  'mailto:ada@example.com',
])('opens the link %s', async url => {
  const { services } = renderMarkdown(`[here](${url})`);

  await actAndFlush(() =>
    fireEvent.press(screen.getByRole('link', { name: 'here' })),
  );

  expect(services.links.openedUrls).toEqual([url]);
});

test.each([
  'javascript:alert(1)',
  'JaVaScRiPt:alert(1)',
  'file:///notes.txt',
  'intent://scan',
  'tel:123',
  '/relative',
])('shows a link to %s as plain text', url => {
  renderMarkdown(`[here](${url})`);

  expect(screen.getByText('here')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('reports a link that no app can open', async () => {
  const { services, stores } = renderMarkdown('[mail](mailto:ada@example.com)');
  services.links.hasHandler = false;

  await actAndFlush(() => fireEvent.press(screen.getByRole('link')));

  expect(stores.notices.getState().notice.error.code).toBe('linkUnavailable');
});

test('copies a long code block exactly', () => {
  const code = Array.from({ length: 200 }, (_, index) => `\tprint(${index})\n`)
    .join('\n')
    .trimEnd();
  const { services } = renderMarkdown(`\`\`\`python\n${code}\n\`\`\``);

  fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(services.clipboard.text).toBe(code);
});

test('aligns a table cell as its delimiter says', () => {
  renderMarkdown('| Herb | Weeks |\n|---|--:|\n| Mint | 6 |');

  expect(screen.getByText('6')).toHaveStyle({ textAlign: 'right' });
});

test.each(['So $x^2$ holds', 'So \\(x^2\\) holds', '$$x^2$$', '\\[\nx^2\n\\]'])(
  'draws the formula in %j',
  async text => {
    renderMarkdown(text);

    expect(
      await screen.findByRole('img', { name: 'x^2' }, { timeout: 20_000 }),
    ).toBeOnTheScreen();
  },
);

test('shows invalid TeX as it was written', async () => {
  renderMarkdown('$x$ and $\\oops{x}$');
  await screen.findByRole('img', { name: 'x' }, { timeout: 20_000 });

  expect(screen.getByText(/and \$\\oops\{x\}\$/)).toBeOnTheScreen();
});

test('shows bold text without its marker while the span is still open', () => {
  renderMarkdown('It is **very', true);

  expect(screen.getByText('very')).toHaveStyle({ fontFamily: FONTS.semiBold });
});
