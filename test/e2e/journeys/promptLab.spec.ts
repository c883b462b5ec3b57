import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('runs a prompt at two temperatures and compares the runs side by side', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Prompt Lab');
  await getButton(page, 'Soften a blunt message').click();
  await getButton(page, 'Run').click();
  await getButton(page, 'Parameters').click();
  await page.getByRole('textbox', { name: 'Temperature value' }).fill('0');
  await getButton(page, 'Done').click();
  await getButton(page, 'Run').click();

  await getButton(page, 'Compare').click();
  await page.getByRole('checkbox', { name: /^Run 1,/ }).click();
  await getButton(page, 'Compare').click();

  const leftColumn = page.getByRole('article', { name: 'Run 1' });
  const rightColumn = page.getByRole('article', { name: 'Run 2' });
  await expect(
    rightColumn.getByText('That keeps us', { exact: true }),
  ).toBeInViewport();
  await expect
    .poll(
      async () =>
        (await leftColumn.boundingBox())!.y -
        (await rightColumn.boundingBox())!.y,
    )
    .toBe(0);
});

test('keeps the end of a long output in view while it streams', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Prompt Lab');
  await getButton(page, 'Name a plant shop').click();
  await page.evaluate(
    () =>
      void window.standIns.engine
        .queueManualReply()
        .emitTokens(['- A name\n'.repeat(60), '- The last name']),
  );

  await getButton(page, 'Run').click();

  await expect(page.getByText('The last name')).toBeInViewport();
});
