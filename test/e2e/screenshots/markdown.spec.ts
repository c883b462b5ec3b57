import type { Page } from '@playwright/test';
import { captureState } from '../helpers/captureState';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

const REPLIES = {
  text: [
    '# Growing basil',
    'Basil likes **warmth**, *light* and ***regular pinching***, ~~not cold~~. Seeds cost $5 and $10; see [the guide](https://example.com) or run `grow --help`.',
    '## Steps',
    '1. Sow indoors\n   - Use a fine compost\n   - Keep it at 20 °C\n2. Pot on\n\n   Wait for <b>two</b> true leaves.',
    '> Water in the morning.\n>\n> Never wet the leaves.',
    '---',
    '- [x] Buy seeds\n- [ ] Find a cloche',
  ],
  blocks: [
    '| Herb | Light | Weeks |\n| --- | :-: | --: |\n| **Basil** | Full sun | 4 |\n| Mint | Part shade | 6 |',
    '```ts\n// Days until the first harvest of a herb, counted from sowing.\nfunction getDays(herb: Herb): number {\n  return herb.name === "mint" ? 42 : 28;\n}\n```',
    '| Model | Strength | Weakness | Rate |\n|-|-|-|-|\n| Small | Starts at once and fits every phone | Forgets details in a long text | $x^2$ |',
  ],
  maths: [
    String.raw`For $ax^2 + bx + c = 0$ with \(a \neq 0\), the roots $x_1$ and $x_2$ sum to $-\frac{b}{a}$:`,
    String.raw`$$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$`,
    String.raw`\[ \left(\begin{array}{cc|c} 1 & 2 & 5 \\ 3 & 4 & 6 \end{array}\right) \quad \underbrace{a + b + c + d}_{\text{Größe}} \]`,
    String.raw`$$\sum_{n=0}^{\infty} \frac{x^n}{n!} = 1 + x + \frac{x^2}{2} + \frac{x^3}{6} + \frac{x^4}{24} + \frac{x^5}{120} + \cdots$$`,
    String.raw`$$\begin{pmatrix} 1 \\ 2 \\ 3 \\ 4 \end{pmatrix} \begin{vmatrix} a & b \\ c & d \end{vmatrix} \quad \overline{xyz} \quad \overrightarrow{ABC}$$`,
    String.raw`So $$\dfrac{1}{2} + \dfrac{1}{3}$$ is $\boxed{5/6}$, and $\oops{x}$ stays text.`,
  ],
};

async function showReply(page: Page, blocks: string[]): Promise<void> {
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  await page.evaluate(
    text => window.standIns.engine.queueReply(text),
    blocks.join('\n\n'),
  );
  await page.getByRole('textbox', { name: 'Message' }).fill('Show me');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
}

for (const [name, blocks] of Object.entries(REPLIES)) {
  test(`markdown ${name}`, async ({ page }) => {
    await showReply(page, blocks);
    await captureState(page, `markdown-${name}`);
  });
}
