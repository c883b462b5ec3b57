import {
  expectAccessible,
  getAccessibilityViolations,
} from '../helpers/accessibility';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

const TASK_NAMES = [
  'Agent Skills',
  'AI Chat',
  'Ask Image',
  'Audio Scribe',
  'Prompt Lab',
  'Mobile Actions',
  'Tiny Garden',
];

// Chromium applies the font scale only as a mobile browser.
test.use({ isMobile: true, viewport: { width: 320, height: 640 } });

for (const fontScale of [1, 2]) {
  test(`the main screens are accessible on a small phone at font scale ${fontScale}`, async ({
    page,
  }) => {
    await launchApp(page, ['history']);
    await page.evaluate(scale => window.setFontScale(scale), fontScale);
    await expectAccessible(page, 'Home');

    for (const name of TASK_NAMES) {
      await openTask(page, name);
      await expectAccessible(page, name);
      await getButton(page, 'Back').click();
    }
    for (const name of ['Models', 'Settings']) {
      await getButton(page, name).click();
      await expect(
        page.getByRole('heading', { name, exact: true }),
      ).toBeVisible();
      await expectAccessible(page, name);
      await getButton(page, 'Back').click();
    }
  });
}

test('the check reports each defect of a control', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() =>
    document
      .getElementById('root')!
      .insertAdjacentHTML(
        'beforeend',
        '<div id="defective" role="switch" style="position: fixed; left: 310px; width: 20px; height: 20px"></div>',
      ),
  );

  expect(await getAccessibilityViolations(page)).toEqual([
    'switch "" has no name',
    'switch "" has no state',
    'switch "" has a target of 20x20',
    'switch "" overflows the window',
  ]);
  await page.locator('#defective').evaluate(element => element.remove());
});
