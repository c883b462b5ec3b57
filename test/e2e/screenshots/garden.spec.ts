import { PLANT_SPECIES } from '../../../src/services/garden/plantNames';
import { captureState } from '../helpers/captureState';
import { getButton, launchApp, openTask, test } from '../helpers/preview';
import { sendCommand } from '../helpers/sendCommand';

const PLANTS = [...PLANT_SPECIES, 'orchid'];
/** Longer than the effects of one move. */
const MOVE_MS = 1200;
const FRAME_INTERVAL_MS = 140;
const MOVE_COMMANDS = {
  plant: 'Plant daisies in 8 and 9',
  water: 'Water the middle row',
  harvest: 'Harvest the top row',
};

test('a new garden', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Tiny Garden');
  await captureState(page, 'garden-empty');

  await sendCommand(page, 'Sing me a song');
  await captureState(page, 'garden-hint');
});

test('a garden in play', async ({ page }) => {
  await launchApp(page, ['history']);
  await openTask(page, 'Tiny Garden');
  await sendCommand(page, 'Water the middle row');
  await page.waitForTimeout(MOVE_MS);
  await captureState(page, 'garden-watered');

  await sendCommand(page, 'Harvest the bottom row');
  await captureState(page, 'garden-refused');

  await getButton(page, 'How to play').click();
  await captureState(page, 'garden-help');

  await getButton(page, 'Close').click();
  await getButton(page, 'Start over').click();
  await captureState(page, 'garden-reset');
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`frames of each move, motion: ${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await launchApp(page, ['history']);
    await openTask(page, 'Tiny Garden');
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    for (const [kind, command] of Object.entries(MOVE_COMMANDS)) {
      await sendCommand(page, command);
      for (const frameIndex of [0, 1, 2, 3, 4]) {
        await page.clock.runFor(FRAME_INTERVAL_MS);
        await page.screenshot({
          path: `output/screenshots/garden-frames-${reducedMotion}-${kind}-${frameIndex}.png`,
        });
      }
      await page.clock.runFor(MOVE_MS);
    }
  });
}

test('every plant at every stage', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Tiny Garden');
  for (const [index, plant] of PLANTS.entries()) {
    await sendCommand(page, `Plant ${plant} in plot ${index + 1}`);
    await page.getByText(`Planted ${plant} in`).waitFor();
  }
  for (const stage of [0, 1, 2, 3]) {
    await page.waitForTimeout(MOVE_MS);
    await captureState(page, `garden-stage-${stage}`);
    await sendCommand(page, 'Water everything');
  }
});
