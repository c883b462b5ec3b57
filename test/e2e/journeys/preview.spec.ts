import { expect, test } from '../helpers/preview';

test('the preview says outside the frame that replies are scripted', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByText('Replies here are scripted')).toBeVisible();
});

test('a scenario switch restarts the app in that scenario', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByLabel('4 GB of memory').check();

  await page.waitForFunction(
    () => frames[0].standIns?.device.totalMemoryBytes === 4e9,
  );
  await expect(
    page.frameLocator('iframe').getByRole('button', { name: /^AI Chat/ }),
  ).toBeVisible();
});
