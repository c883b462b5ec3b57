import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test.beforeEach(async ({ page }) => {
  await launchApp(page, ['library', 'offline']);
  await openTask(page, 'Audio Scribe');
});

test('records offline, then finds and deletes the transcript', async ({
  page,
}) => {
  await getButton(page, 'Start recording').click();
  await page.waitForFunction(() => window.standIns.recorder.isRecording());
  await page.evaluate(() => window.standIns.recorder.emitAudio(5));
  await getButton(page, 'Finish recording').click();
  await expect(page.getByText(/^Pick up the seedlings/)).toBeVisible();

  await getButton(page, 'New recording').click();
  await getButton(page, 'Transcripts').click();
  await page.getByRole('searchbox').fill('basil');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /seedlings/ })
    .click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getButton(page, 'Start recording')).toBeVisible();
  await expect(page.getByText(/seedlings/)).toHaveCount(0);
});

test('translates a picked file in three parts and copies the whole text', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Translate' }).click();
  await getButton(page, 'Translate into').click();
  await page.getByRole('searchbox').fill('span');
  await page.getByRole('radio', { name: 'Spanish' }).click();
  await getButton(page, 'Pick a recording').click();
  await expect(getButton(page, 'New recording')).toBeVisible();

  await getButton(page, 'Copy').click();

  expect(await page.evaluate(() => window.standIns.clipboard.text)).toMatch(
    /^Recoge .* Si el tiempo .* Una cosa más/,
  );
});
