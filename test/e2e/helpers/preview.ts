import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ScenarioName } from '../../../dev/preview/scenarios';
import { expectAccessible } from './accessibility';

export { expect };

/** Playwright's `test`, which also fails on a console error, an uncaught exception or an inaccessible last screen. */
export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    await runTest(page);
    // The page around the frame is no part of the app.
    if (page.url().includes('phone.html')) {
      await expectAccessible(page, 'the last screen');
    }
    expect(errors, 'console errors').toEqual([]);
  },
});

/** Opens the app on Home, with stand-ins that have no delays. `window.standIns` holds their controls. */
export async function launchApp(page: Page, scenarios: ScenarioName[] = []) {
  await page.goto(`phone.html?${['instant', ...scenarios].join('&')}`);
  await page.waitForFunction(
    () => window.standIns?.display.isSplashVisible === false,
  );
}

/** The topmost button whose name starts with `prefix`. */
export function getButton(page: Page, prefix: string) {
  const name = new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
  return page.getByRole('button', { name }).last();
}

/** From Home: the tile, then the ready model in the picker, which loads it and opens the task. */
export async function openTask(
  page: Page,
  tileName: string,
  modelName = 'Gemma 4 E2B',
) {
  await getButton(page, tileName).click();
  await getButton(page, modelName).click();
  await expect(
    page.getByRole('heading', { name: tileName, exact: true }),
  ).toBeVisible();
}
