import { captureState } from '../helpers/captureState';
import { getButton, launchApp, openTask, test } from '../helpers/preview';
import { sendCommand } from '../helpers/sendCommand';

test('Mobile Actions from the first command to a confirmed one', async ({
  page,
}) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Mobile Actions');
  await captureState(page, 'actions-empty');

  await sendCommand(page, 'Turn on the flashlight');
  await page.getByRole('button', { name: 'Turn on', exact: true }).click();
  await sendCommand(page, 'Lunch with the team tomorrow at 12:30');
  await captureState(page, 'actions-confirm');

  await getButton(page, 'Edit details').click();
  await captureState(page, 'actions-edit');
});

test('Mobile Actions that need the user', async ({ page }) => {
  await launchApp(page, ['library', 'deniedPermissions', 'offline']);
  await openTask(page, 'Mobile Actions');
  await sendCommand(page, 'Dentist tomorrow at 9');
  await getButton(page, 'Create event').click();
  await captureState(page, 'actions-permission-denied');

  await getButton(page, 'Clear commands').click();
  await sendCommand(page, 'Dinner with Ana');
  await getButton(page, 'Add details').click();
  await captureState(page, 'actions-edit-without-time');
  await getButton(page, 'Done').click();
  await sendCommand(
    page,
    'Email sam@example.com that I am running ten minutes late, so please start without me',
  );
  await captureState(page, 'actions-missing-time');

  await getButton(page, 'Edit details').click();
  await captureState(page, 'actions-edit-email');
  await getButton(page, 'Done').click();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Find coffee').click();
  await getButton(page, 'Open map').click();
  await captureState(page, 'actions-offline');
});

test('Mobile Actions that do not run', async ({ page }) => {
  await launchApp(page, ['library']);
  await openTask(page, 'Mobile Actions');
  await page.evaluate(
    () => (window.standIns.deviceControls.result = 'unavailable'),
  );
  await sendCommand(page, 'Open the Bluetooth settings');
  await getButton(page, 'Open page').click();
  await sendCommand(page, 'Order a pizza');
  await page.getByText("That isn't something I can do").waitFor();
  await page.evaluate(() => void window.standIns.engine.holdNext('generate'));
  await sendCommand(page, 'Turn off the flashlight');
  await captureState(page, 'actions-working');

  await getButton(page, 'Stop').click();
  await page.evaluate(() => window.standIns.engine.failNext('generate'));
  await getButton(page, 'Retry').click();
  await captureState(page, 'actions-stopped-and-failed');
});
