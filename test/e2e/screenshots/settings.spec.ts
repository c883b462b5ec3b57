import { captureState } from '../helpers/captureState';
import { getButton, launchApp, test } from '../helpers/preview';

test('Settings', async ({ page }) => {
  await launchApp(page, ['library', 'history']);
  await getButton(page, 'Settings').click();
  await captureState(page, 'settings');
  await captureState(page, 'settings-end', () =>
    getButton(page, 'Licences').scrollIntoViewIfNeeded(),
  );

  await getButton(page, 'Delete all data').click();
  await captureState(page, 'settings-delete-all');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Licences').click();
  await captureState(page, 'settings-licences');
  await getButton(page, '@babel/runtime').click();
  await captureState(page, 'settings-licence-text');
});

test('Network activity', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Network activity').click();
  await captureState(page, 'network-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Catalog address').click();
  await getButton(page, 'Save and refresh').click();
  await getButton(page, 'Network activity').click();
  await captureState(page, 'network-entries');
});
