import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('a fresh install downloads a model and opens AI Chat', async ({
  page,
}) => {
  await launchApp(page);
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

test('a download that is started far down the list scrolls into view', async ({
  page,
}) => {
  await launchApp(page, ['metered']);
  await page.setViewportSize({ width: 320, height: 640 });
  await getButton(page, 'Models').click();
  await page.getByRole('button', { name: 'Gemma 4 E2B', exact: true }).hover();
  await page.mouse.wheel(0, 2000);

  await getButton(page, 'Download Gemma 3 1B').click();
  await getButton(page, 'Wait for Wi-Fi').click();

  await expect(page.getByText('Resumes on Wi-Fi.').last()).toBeInViewport();
});
