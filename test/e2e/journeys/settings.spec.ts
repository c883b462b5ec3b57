import { expect, getButton, launchApp, test } from '../helpers/preview';

test('deleting all data returns to a fresh install', async ({ page }) => {
  await launchApp(page, ['library', 'history']);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'AI Chat').click();

  await expect(page.getByText('Download a model to start')).toBeVisible();
});
