import { DEV_CATALOG } from '../../../../dev/hosts/devCatalog';
import {
  getModel,
  startDownload,
  waitForRetries,
} from '../../../../test/helpers/modelLibrary';
import { startRuntime } from '../../../../test/helpers/testRuntime';
import { createTestServices } from '../../../../test/helpers/testServices';

const MODEL_ID = 'gemma-4-e2b';
const WEIGHTS_PATH = 'models/gemma-4-e2b.weights.gguf';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function downloadWithAlteredManifest() {
  const runtime = startRuntime();
  runtime.services.hosts.unshift(({ url }) =>
    url.pathname.includes('/manifests/')
      ? { status: 200, body: '{"layers": []}' }
      : undefined,
  );
  await startDownload(runtime, MODEL_ID);
  runtime.services.hosts.shift();
  return runtime;
}

function getRoles(runtime) {
  return getModel(runtime, MODEL_ID).files.map(file => file.role);
}

test('downloads the projector and the drafter that the manifest lists', async () => {
  const runtime = startRuntime();

  await startDownload(runtime, MODEL_ID);

  expect(getRoles(runtime)).toEqual(['weights', 'projector', 'drafter']);
  expect(getModel(runtime, MODEL_ID)).toMatchObject({
    state: 'ready',
    supportsVision: true,
    supportsMtp: true,
  });
});

test('tries the next URL when a manifest is missing', async () => {
  const services = createTestServices();
  const entry = DEV_CATALOG.find(({ id }) => id === MODEL_ID);
  const urls = [
    'https://registry.example.com/v2/library/gone/manifests/latest',
    ...entry.manifest.urls,
  ];
  services.config.bundledCatalog = [
    { ...entry, manifest: { ...entry.manifest, urls } },
  ];
  const runtime = startRuntime(services);

  await startDownload(runtime, MODEL_ID);

  expect(getRoles(runtime)).toHaveLength(3);
});

test('a manifest with another digest leaves a model that is ready for text', async () => {
  const runtime = await downloadWithAlteredManifest();

  expect(getModel(runtime, MODEL_ID)).toMatchObject({
    state: 'ready',
    supportsVision: false,
    supportsAudio: false,
    supportsMtp: false,
  });
});

test('trying again adds the missing files without downloading the weights', async () => {
  const runtime = await downloadWithAlteredManifest();
  const { checksum } = getModel(runtime, MODEL_ID);
  runtime.services.transport.requests.length = 0;

  await startDownload(runtime, MODEL_ID);

  expect(getModel(runtime, MODEL_ID).tasks).toContain('image');
  expect(
    runtime.services.transport.requests.filter(({ url }) =>
      url.includes(checksum),
    ),
  ).toEqual([]);
});

test('cancelling the second try keeps the weights', async () => {
  const runtime = await downloadWithAlteredManifest();
  runtime.services.transport.addFault({ kind: 'stall', offsetBytes: 100e6 });
  await startDownload(runtime, MODEL_ID);

  await runtime.stores.models.getState().cancelDownload(MODEL_ID);

  expect(getModel(runtime, MODEL_ID)).toMatchObject({
    state: 'ready',
    supportsVision: false,
  });
  expect(runtime.services.fileSystem.getPaths()).toEqual([WEIGHTS_PATH]);
});

test('a corrupt projector on the second try keeps the model ready for text', async () => {
  const runtime = await downloadWithAlteredManifest();
  runtime.services.transport.addFault({
    kind: 'wrongChecksum',
    offsetBytes: 100e6,
  });

  await startDownload(runtime, MODEL_ID);
  await waitForRetries();

  expect(getModel(runtime, MODEL_ID)).toMatchObject({
    state: 'ready',
    supportsVision: false,
  });
  expect(runtime.services.fileSystem.getPaths()).toEqual([WEIGHTS_PATH]);
});
