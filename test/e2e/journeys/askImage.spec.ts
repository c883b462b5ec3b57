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
