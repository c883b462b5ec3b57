import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { expectAccessible } from './accessibility';

const OUTPUT_DIRECTORY = join(__dirname, '../../../output/screenshots');
const HEIGHT_BY_WIDTH: Record<string, number> = {
  320: 640,
  390: 844,
  820: 1180,
  1180: 820,
};
const LARGE_TEXT = '320x2';
const SIZES = process.env.WIDTHS?.split(',') ?? [
  ...Object.keys(HEIGHT_BY_WIDTH),
  LARGE_TEXT,
];
const THEMES = (process.env.THEMES ?? 'light,dark').split(',') as (
  'light' | 'dark'
)[];
/** Longer than the app's transitions. */
const SETTLE_MS = 500;

async function applySize(page: Page, size: string) {
  const [width, fontScale = '1'] = size.split('x');
  await page.setViewportSize({
    width: Number(width),
    height: HEIGHT_BY_WIDTH[width] ?? 390,
  });
  await page.evaluate(scale => window.setFontScale(scale), Number(fontScale));
  await page.waitForTimeout(SETTLE_MS);
}

/**
 * Saves what is on screen as `<name>-<size>-<theme>.png` for every size and
 * theme, checks its accessibility, then restores the phone's size. A size is a width in points, or
 * `<width>x<font scale>`; an unlisted width is a phone in landscape.
 * `prepare` runs after each resize, to scroll for example.
 */
export async function captureState(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
) {
  // A sheet must finish opening before the first resize.
  await page.waitForTimeout(SETTLE_MS);
  for (const size of SIZES) {
    await applySize(page, size);
    await prepare?.();
    await expectAccessible(page, `${name}-${size}`);
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => requestAnimationFrame(resolve)),
          ),
      );
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}-${size}-${colorScheme}.png`),
      });
    }
  }
  if (SIZES.at(-1) !== '390') {
    await applySize(page, '390');
  }
}
