import { captureState } from '../helpers/captureState';
import { openSampleConversation } from '../helpers/chat';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('Ask Image', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Ask Image');
  await captureState(page, 'image-chooser');

  await getButton(page, 'Take a photo').click();
  await captureState(page, 'image-camera');
  await getButton(page, 'Take photo').click();
  await captureState(page, 'image-capture');
  await getButton(page, 'Use photo').click();
  await captureState(page, 'image-suggestions');

  await getButton(page, 'What is this?').click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  await captureState(page, 'image-answer');
  await getButton(page, 'Open the photo full screen').click();
  await captureState(page, 'image-viewer');
});

test('Ask Image with denied permissions', async ({ page }) => {
  await launchApp(page, ['library', 'deniedPermissions']);
  await openTask(page, 'Ask Image');

  await getButton(page, 'Take a photo').click();
  await captureState(page, 'image-camera-denied');
});

test('Ask Image without a camera', async ({ page }) => {
  await launchApp(page, ['library', 'noCamera']);
  await openTask(page, 'Ask Image');

  await getButton(page, 'Take a photo').click();
  await captureState(page, 'image-no-camera');
});

test('Ask Image history', async ({ page }) => {
  await openSampleConversation(page, 'What plant', 'Ask Image');
  await captureState(page, 'image-follow-up');

  await getButton(page, 'History').click();
  await captureState(page, 'image-history');
});
