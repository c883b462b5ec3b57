import { openSampleConversation } from '../helpers/chat';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('a photo from the camera gets an answer offline', async ({ page }) => {
  await launchApp(page, ['library', 'offline']);
  await openTask(page, 'Ask Image');

  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await getButton(page, 'What is this?').click();

  await expect(page.getByText(/sunflower/i).first()).toBeVisible();
});

test('the photo stays in view above a long answer', async ({ page }) => {
  await openSampleConversation(page, 'What plant', 'Ask Image');
  await page.evaluate(() =>
    window.standIns.engine.queueReply(`${'A petal.\n\n'.repeat(40)}The end.`),
  );

  await page.getByRole('textbox').fill('Count the petals');
  await getButton(page, 'Send').click();

  await expect(page.getByText('The end.')).toBeInViewport();
  await expect(getButton(page, 'Open the photo')).toBeInViewport();
});
