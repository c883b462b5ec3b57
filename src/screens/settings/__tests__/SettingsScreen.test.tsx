import { screen } from '@testing-library/react-native';
import {
  completeTurn,
  enterText,
  pressButton,
} from '../../../../test/helpers/chatActions';
import {
  openTask,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';

async function renderSettingsAfterChat() {
  const app = await renderTask('AI Chat');
  await completeTurn(app, 'Hello', 'Hi');
  await pressButton(app.user, 'Back');
  await pressButton(app.user, 'Settings');
  return app;
}

test('keeps the chosen theme across a restart', async () => {
  const app = await renderApp();
  await pressButton(app.user, 'Settings');
  await app.user.press(screen.getByRole('radio', { name: 'Dark' }));

  const { user } = await app.restart();
  await pressButton(user, 'Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('applies the chosen theme to the parts that the system draws', async () => {
  const { user, services } = await renderApp();
  await pressButton(user, 'Settings');

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.display.themeMode).toBe('dark');
});

test('reports a setting that cannot be saved', async () => {
  const { user, services } = await renderApp();
  await pressButton(user, 'Settings');
  services.storage.isWriteFailing = true;

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
});

test('loads the next model with the chosen processor and threads', async () => {
  const { user, engine } = await renderSettingsAfterChat();
  await user.press(screen.getByRole('radio', { name: 'GPU' }));
  enterText('Threads value', '6');

  await pressButton(user, 'Back');
  await openTask(user, 'AI Chat');

  expect(engine.loadedOptions).toMatchObject({
    backend: 'gpu',
    threadCount: 6,
  });
});

test('deletes all conversations after a confirmation', async () => {
  const { user, services } = await renderSettingsAfterChat();

  await pressButton(user, 'Delete all conversations');
  await pressButton(user, 'Delete');

  expect(
    services.storage
      .getAllKeys()
      .filter(key => /conversation|message/.test(key)),
  ).toEqual([]);
});

test('deleting all data leaves no record, file or loaded model', async () => {
  const { user, services, engine } = await renderSettingsAfterChat();

  await pressButton(user, 'Delete all data');
  await pressButton(user, 'Delete everything');

  expect(services.storage.getAllKeys()).toEqual(['schemaVersion']);
  expect(services.fileSystem.getPaths()).toEqual([]);
  expect(engine.loadedOptions).toBeNull();
});

test('shows no network activity after a chat', async () => {
  const { user } = await renderSettingsAfterChat();

  await pressButton(user, 'Network activity');

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
});

test('lists a catalog refresh with its host', async () => {
  const { user, services } = await renderApp();
  await pressButton(user, 'Settings');
  await pressButton(user, 'Catalog address');
  await pressButton(user, 'Save and refresh');

  await pressButton(user, 'Network activity');

  expect(screen.getByText('Catalog refresh')).toBeOnTheScreen();
  expect(
    screen.getByText(new URL(services.config.catalogUrl).host),
  ).toBeOnTheScreen();
});

test('shows the text of a licence', async () => {
  const { user } = await renderApp();
  await pressButton(user, 'Settings');
  await pressButton(user, 'Licences');

  await pressButton(user, '@babel/runtime');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
