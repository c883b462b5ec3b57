import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

/** Presses without waiting for the button to be still or uncovered. */
function pressImmediately(page: Page, name: string) {
  return getButton(page, name).dispatchEvent('click');
}

/** Waits until exactly one sheet is left, with its lower edge on the window's. */
async function expectSheetAtBottom(page: Page) {
  const getBottomOffsets = () =>
    page
      .getByRole('dialog')
      .evaluateAll(sheets =>
        sheets.map(sheet =>
          Math.round(
            Math.abs(sheet.getBoundingClientRect().bottom - innerHeight),
          ),
        ),
      );
  await expect.poll(getBottomOffsets).toEqual([0]);
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.beforeEach(async ({ page }) => {
      await page.emulateMedia({ reducedMotion });
      await launchApp(page, ['library']);
      await openTask(page, 'AI Chat');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    test('a sheet opens after rapid opening and closing', async ({ page }) => {
      for (const delayMs of [0, 50, 150, 350]) {
        await pressImmediately(page, 'Parameters');
        await page.waitForTimeout(delayMs);
        await pressImmediately(page, 'Done');
        await page.waitForTimeout(delayMs);
      }
      await pressImmediately(page, 'Parameters');

      await expectSheetAtBottom(page);
    });

    test('a sheet follows rotations, also while it opens', async ({ page }) => {
      await pressImmediately(page, 'Parameters');
      for (const [width, height] of [
        [844, 390],
        [390, 844],
        [1180, 820],
        [320, 640],
      ]) {
        await page.setViewportSize({ width, height });
        await expectSheetAtBottom(page);
      }
    });

    test('a sheet that is rotated while it closes stays closed', async ({
      page,
    }) => {
      await getButton(page, 'Parameters').click();
      await getButton(page, 'Done').click();
      await page.setViewportSize({ width: 844, height: 390 });

      await expect(page.getByRole('dialog')).toHaveCount(0);
    });
  });
}
