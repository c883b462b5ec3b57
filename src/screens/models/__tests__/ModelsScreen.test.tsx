import { screen } from '@testing-library/react-native';
import { DEV_CATALOG, DEV_CATALOG_URL } from '../../../../dev/hosts/devCatalog';
import {
  completeTurn,
  enterText,
  pressButton,
} from '../../../../test/helpers/chatActions';
import { queuePickedFile } from '../../../../test/helpers/modelLibrary';
import {
  actAndFlush,
  pressTile,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

async function openModels(prepare?) {
  const services = createTestServices();
  prepare?.(services);
  const app = await renderApp(services);
  await pressTile(app.user, 'Models');
  await actAndFlush();
  return app;
}

async function openImportForm() {
  const app = await openModels(queuePickedFile);
  await pressButton(app.user, 'Import a model');
  return app;
}

describe('downloads', () => {
  test('the licence is shown before any request', async () => {
    const { user, services } = await openModels(
      ({ config }) => (config.bundledCatalog = [DEV_CATALOG.at(-1)]),
    );

    await pressButton(user, 'Download Gemma 3 1B');

    expect(screen.getByText('Gemma Terms of Use')).toBeOnTheScreen();
    expect(services.transport.requests).toEqual([]);
  });

  test('a download that waits for Wi-Fi can use mobile data after all', async () => {
    const { user } = await openModels(({ network }) =>
      network.setStatus({ isMetered: true }),
    );
    await pressButton(user, 'Download Gemma 4 E2B');
    await pressButton(user, 'Wait for Wi-Fi');

    await pressButton(user, 'Use mobile data');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test('a paused download resumes', async () => {
    const { user } = await openModels(({ transport }) =>
      transport.addFault({ kind: 'stall', offsetBytes: 1e9 }),
    );
    await pressButton(user, 'Download Gemma 4 E2B');
    await pressButton(user, 'Download');
    await pressButton(user, 'Pause Gemma 4 E2B');
    expect(screen.getByText('Paused')).toBeOnTheScreen();

    await pressButton(user, 'Resume Gemma 4 E2B');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test('a cancelled download is deleted only after the confirmation', async () => {
    const { user, services } = await openModels(({ transport }) =>
      transport.addFault({ kind: 'stall', offsetBytes: 1e9 }),
    );
    await pressButton(user, 'Download Gemma 4 E2B');
    await pressButton(user, 'Download');
    await pressButton(user, 'Cancel download of Gemma 4 E2B');
    expect(services.fileSystem.getPaths('models')).not.toEqual([]);

    await pressButton(user, 'Delete download');

    expect(services.fileSystem.getPaths('models')).toEqual([]);
  });

  test('a text-only model says what is missing and can try again', async () => {
    const { user, services } = await openModels(({ hosts }) =>
      hosts.unshift(({ url }) =>
        url.pathname.includes('/manifests/') ? { status: 404 } : undefined,
      ),
    );
    await pressButton(user, 'Download Gemma 4 E2B');
    await pressButton(user, 'Download');
    expect(
      screen.getByText(/Images, audio and faster replies are missing/),
    ).toBeOnTheScreen();
    services.hosts.shift();

    await pressButton(user, 'Retry download of Gemma 4 E2B');

    expect(screen.queryByText(/are missing/)).toBeNull();
  });
});

describe('the library', () => {
  test('a model is deleted only after the confirmation', async () => {
    const { user, services } = await openModels(installModel);
    await pressButton(user, 'Delete Gemma 4 E2B');
    expect(services.fileSystem.getPaths('models')).toHaveLength(3);

    await pressButton(user, 'Delete');

    expect(services.fileSystem.getPaths('models')).toEqual([]);
  });

  test('a deleted model’s conversations stay readable', async () => {
    const app = await renderTask('AI Chat');
    await completeTurn(app, 'Name a fern', 'Bracken');
    await pressButton(app.user, 'Back');
    await pressTile(app.user, 'Models');

    await pressButton(app.user, 'Delete Gemma 4 E2B');
    await pressButton(app.user, 'Delete');
    await pressButton(app.user, 'Back');
    await pressTile(app.user, 'AI Chat');

    expect(await screen.findByText('Bracken')).toBeOnTheScreen();
  });

  test('the details list the files', async () => {
    const { user } = await openModels(installModel);

    await pressButton(user, 'Gemma 4 E2B');

    expect(screen.getAllByText(/^(Weights|Projector|Drafter)$/)).toHaveLength(
      3,
    );
  });

  test('a filter hides the catalog', async () => {
    const { user } = await openModels(installModel);

    await user.press(screen.getByRole('radio', { name: 'On this phone' }));

    expect(screen.queryByRole('button', { name: /^Download/ })).toBeNull();
  });

  test('a search finds the last of 500 entries', async () => {
    const entries = Array.from({ length: 500 }, (_, index) => ({
      ...DEV_CATALOG[4],
      id: `fern-${index}`,
      name: `Fern ${index}`,
    }));
    await openModels(({ config }) => (config.bundledCatalog = entries));
    expect(
      screen.getAllByRole('button', { name: /^Download Fern/ }).length,
    ).toBeLessThan(50);

    await actAndFlush(() => enterText('Search models', 'fern 499'));

    expect(
      screen.getByRole('button', { name: 'Download Fern 499' }),
    ).toBeOnTheScreen();
  });
});

describe('catalog refresh', () => {
  test('says "Needs internet" offline', async () => {
    const { user } = await openModels(({ network }) =>
      network.setStatus({ isOnline: false }),
    );

    await pressButton(user, 'Refresh catalog');

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  });

  test('asks for an address when there is none', async () => {
    const { user } = await openModels(({ config }) => (config.catalogUrl = ''));
    await pressButton(user, 'Refresh catalog');

    enterText('Address', ` ${DEV_CATALOG_URL} `);
    await pressButton(user, 'Save and refresh');

    expect(screen.getByText('The catalog is up to date')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('the form is prefilled from the header', async () => {
    await openImportForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern 1B');
    expect(screen.getByLabelText('Context length')).toHaveDisplayValue('4096');
    expect(screen.getByRole('checkbox', { name: 'AI Chat' })).toBeChecked();
  });

  test('the model is listed under the entered name', async () => {
    const { user } = await openImportForm();

    enterText('Name', '  My fern ');
    await pressButton(user, 'Import');

    expect(
      screen.getByRole('button', { name: 'Benchmark My fern' }),
    ).toBeOnTheScreen();
  });

  test('a context above the model’s limit is explained', async () => {
    await openImportForm();

    enterText('Context length', '16,384');

    expect(
      screen.getByText('Enter a whole number from 256 to 8192.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('closing the form asks first, and keeps the typed text', async () => {
    const { user } = await openImportForm();
    enterText('Name', 'My fern');

    await pressButton(user, 'Close');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My fern');
  });

  test('a file under 10 MB is rejected with its size', async () => {
    const { user } = await openModels(services =>
      queuePickedFile(services, { sizeBytes: 9_999_999 }),
    );

    await pressButton(user, 'Import a model');

    expect(
      screen.getByText('This file is only 9 MB. A model is at least 10 MB.'),
    ).toBeOnTheScreen();
  });
});
