import { test } from '@playwright/test';
import { captureState } from '../helpers/captureState';
import { getButton, launchApp, openTask } from '../helpers/preview';

// Playwright's own `test`, because React logs the rendering error.
test.use({ baseURL: process.env.PREVIEW_URL });

test('crash screen', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Ask Image');
  await page.evaluate(() => {
    window.standIns.fileSystem.getDisplayUri = path => {
      throw new Error(`Cannot resolve path=${path}`);
    };
  });

  await getButton(page, 'Choose from gallery').click();
  await captureState(page, 'crash');
});
