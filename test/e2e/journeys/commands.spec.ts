import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';
import { sendCommand } from '../helpers/sendCommand';

test('a suggestion turns the flashlight on after its confirmation', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Mobile Actions');

  await getButton(page, 'Flashlight on').click();
  await page.getByRole('button', { name: 'Turn on', exact: true }).click();

  await expect(page.getByText('Flashlight is on')).toBeVisible();
  expect(
    await page.evaluate(() => window.standIns.deviceControls.isFlashlightOn),
  ).toBe(true);
});

test('an event without a time is completed in the sheet and created', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Mobile Actions');

  await sendCommand(page, 'Dinner with Ana');
  await getButton(page, 'Add details').click();
  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: / 20 / }).click();
  await page.getByRole('textbox', { name: 'Hour' }).fill('19');
  await page.getByRole('textbox', { name: 'Minute' }).fill('30');
  await getButton(page, 'Done').click();
  await getButton(page, 'Create event').click();

  await expect(
    page.getByText(/^Dinner with Ana · \w+ 20 .+, 19:30$/),
  ).toBeVisible();
});

test('the suggestions lead from an empty garden to a harvest', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Tiny Garden');

  await getButton(page, 'Plant sunflowers in the top row').click();
  for (const stage of ['sprout', 'almost ripe', 'ready to pick']) {
    await getButton(page, 'Water the top row').click();
    await expect(
      page.getByRole('img', { name: `Plot 1: sunflower, ${stage}` }),
    ).toBeVisible();
  }
  await getButton(page, 'Harvest the top row').click();

  await expect(page.getByLabel('Harvest score: 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Plot 1: empty' })).toBeVisible();
});
