import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('a fresh install downloads a model over a dropped connection and opens AI Chat', async ({
  page,
}) => {
  await launchApp(page, ['droppedConnection']);
  await getButton(page, 'AI Chat').click();
  await getButton(page, 'Go to Models').click();

  await getButton(page, 'Download Qwen3 0.6B').click();
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(getButton(page, 'Benchmark Qwen3 0.6B')).toBeVisible({
    timeout: 20_000,
  });
  await getButton(page, 'Back').click();
  await getButton(page, 'Choose a model').click();
  await getButton(page, 'Qwen3 0.6B').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEditable();
});

test('an imported model opens in AI Chat under its new name', async ({
  page,
}) => {
  await launchApp(page);
  await getButton(page, 'Models').click();

  await getButton(page, 'Import a model').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('My sprout');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await getButton(page, 'Back').click();
  await openTask(page, 'AI Chat', 'My sprout');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Change model, My sprout')).toBeVisible();
});
