import { DEV_CATALOG } from '../../../../dev/hosts/devCatalog';
import { createJsonResponse } from '../../../../dev/hosts/hostHandler';
import {
  getModel,
  waitForRetries,
} from '../../../../test/helpers/modelLibrary';
import { startRuntime } from '../../../../test/helpers/testRuntime';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

const ADDRESS = 'https://team.example.com/catalog.json';
const NEW_CATALOG = [{ ...DEV_CATALOG.at(-1), id: 'fern', name: 'Fern' }];
const BUNDLED_IDS = DEV_CATALOG.map(entry => entry.id);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getModelIds({ stores }) {
  return stores.models.getState().models.map(model => model.id);
}

/** Resolves with the runtime and the refresh's error, if any. */
async function refreshFrom(response, services = createTestServices()) {
  services.hosts.unshift(({ url }) =>
    url.href === ADDRESS ? response : undefined,
  );
  const runtime = startRuntime(services);
  const result = runtime.stores.models
    .getState()
    .refreshCatalog(ADDRESS)
    .catch(error => error);
  await waitForRetries();
  return { runtime, error: await result };
}

test('a first launch offline shows the bundled catalog at once', () => {
  const services = createTestServices();
  services.network.setStatus({ isOnline: false });

  expect(getModelIds(startRuntime(services))).toEqual(BUNDLED_IDS);
});

test('a refreshed catalog is shown after a launch offline', async () => {
  const { runtime } = await refreshFrom(createJsonResponse(NEW_CATALOG));

  const relaunched = runtime.restart(({ network }) =>
    network.setStatus({ isOnline: false }),
  );

  expect(getModelIds(relaunched)).toEqual(['fern']);
});

test('a refresh that drops an installed model keeps that model', async () => {
  const services = createTestServices();
  installModel(services, 'qwen-3-0.6b');

  const { runtime } = await refreshFrom(
    createJsonResponse(NEW_CATALOG),
    services,
  );

  expect(getModelIds(runtime)).toEqual(['qwen-3-0.6b', 'fern']);
  expect(getModel(runtime, 'qwen-3-0.6b').state).toBe('ready');
});

test.each([
  ['requestTimeout', { status: 200, ending: 'stall' }],
  ['catalogNotJson', { status: 200, body: '[{"id"' }],
  ['httpError', { status: 404 }],
  [
    'responseTooLarge',
    { status: 200, body: JSON.stringify(NEW_CATALOG).padEnd(1_000_001) },
  ],
])(
  'a refresh that fails with %s changes neither the catalog nor the address',
  async (code, response) => {
    const { runtime, error } = await refreshFrom(response);

    expect(error.code).toBe(code);
    expect(getModelIds(runtime)).toEqual(BUNDLED_IDS);
    expect(runtime.stores.settings.getState().catalogUrl).toBeNull();
  },
);

test('an http address is refused without a request', async () => {
  const { stores, services } = startRuntime();

  await expect(
    stores.models
      .getState()
      .refreshCatalog('http://team.example.com/catalog.json'),
  ).rejects.toMatchObject({ code: 'insecureUrl' });
  expect(services.transport.requests).toEqual([]);
});

test('an unreadable cached catalog gives way to the bundled one', () => {
  const services = createTestServices();
  services.storage.setString('catalog', '{"entries": [');

  expect(getModelIds(startRuntime(services))).toEqual(BUNDLED_IDS);
});

test('the bundled catalog can be restored', async () => {
  const { runtime } = await refreshFrom(createJsonResponse(NEW_CATALOG));

  runtime.stores.models.getState().restoreBundledCatalog();

  expect(getModelIds(runtime.restart())).toEqual(BUNDLED_IDS);
});
