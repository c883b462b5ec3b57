import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('draws a formula in a reply without widening the page', async ({
  page,
}) => {
  const tex = Array.from({ length: 30 }, (_, index) => `x^{${index}}`).join(
    ' + ',
  );
  await launchApp(page, ['library']);
  await openTask(page, 'AI Chat');
  await page.evaluate(
    text => window.standIns.engine.queueReply(text),
    `Inline $${tex}$ too\n\n$$${tex}$$`,
  );

  await page.getByRole('textbox', { name: 'Message' }).fill('Expand it');
  await getButton(page, 'Send').click();

  const formulas = page.getByRole('img', { name: tex });
  await expect(formulas).toHaveCount(2);
  await expect(formulas.first()).toBeInViewport({ ratio: 1 });
  expect(
    await page.evaluate(
      () => document.documentElement.scrollWidth - window.innerWidth,
    ),
  ).toBe(0);
});
