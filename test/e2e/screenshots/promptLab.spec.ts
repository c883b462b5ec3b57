import { captureState } from '../helpers/captureState';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

test('prompt lab editor', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Prompt Lab');
  await captureState(page, 'prompt-lab-empty');
  await getButton(page, 'Saved runs').click();
  await captureState(page, 'prompt-lab-history-empty');
  await getButton(page, 'Close').click();
  await getButton(page, 'Soften a blunt message').click();
  await getButton(page, 'Tone: Friendly').click();
  await captureState(page, 'prompt-lab-options');
  await page.getByRole('radio', { name: 'Formal' }).click();
  await getButton(page, 'Exact prompt').click();
  await captureState(page, 'prompt-lab-exact-prompt');
  await getButton(page, 'Close').click();
  await getButton(page, 'Parameters').click();
  await captureState(page, 'prompt-lab-parameters');
});

test('prompt lab run', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Prompt Lab');
  await getButton(page, 'Soften a blunt message').click();
  await page.evaluate(
    () =>
      void window.standIns.engine
        .queueManualReply()
        .emitTokens(['Could you send ', 'the **report']),
  );
  await getButton(page, 'Run').click();
  await captureState(page, 'prompt-lab-streaming');
  await getButton(page, 'Stop').click();
  await captureState(page, 'prompt-lab-stopped');
  await getButton(page, 'Run').click();
  await captureState(page, 'prompt-lab-done');
  // The menu closes when its pane moves, so it is opened again after a resize.
  await captureState(page, 'prompt-lab-menu', async () => {
    if (await page.getByRole('dialog').isHidden()) {
      await getButton(page, 'More actions').click();
      await getButton(page, 'Delete run').click({ trial: true });
    }
  });
});

test('prompt lab refusal', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Prompt Lab');
  await page
    .getByRole('textbox', { name: 'Your text' })
    .fill('word '.repeat(5000));
  await getButton(page, 'Run').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'prompt-lab-too-long');
});

test('prompt lab comparison', async ({ page }) => {
  await launchApp(page, ['history']);
  await openTask(page, 'Prompt Lab');
  await captureState(page, 'prompt-lab-recent');
  await getButton(page, 'Saved runs').click();
  await captureState(page, 'prompt-lab-history');
  await getButton(page, 'Compare two runs').click();
  await page.getByRole('checkbox', { name: /^Run 3/ }).click();
  await page.getByRole('checkbox', { name: /^Run 4/ }).click();
  await captureState(page, 'prompt-lab-choose-runs');
  await getButton(page, 'Compare').click();
  await captureState(page, 'prompt-lab-comparison', () =>
    page.getByRole('article', { name: 'Run 3' }).scrollIntoViewIfNeeded(),
  );
});
