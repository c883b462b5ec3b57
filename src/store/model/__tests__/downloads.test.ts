import {
  getGeneratedModel,
  getModel,
  getRangeStarts,
  startDownload,
  waitForRetries,
} from '../../../../test/helpers/modelLibrary';
import {
  flushPromises,
  getNoticeError,
  startRuntime,
} from '../../../../test/helpers/testRuntime';

const MODEL_ID = 'qwen-3-0.6b';
const OTHER_ID = 'gemma-3-1b';
const SIZE_BYTES = getGeneratedModel(MODEL_ID).entry.sizeBytes;
const PARTIAL_PATH = 'models/qwen-3-0.6b.weights.gguf.part';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startStalledDownload(fraction = 0.5) {
  const runtime = startRuntime();
  runtime.services.transport.addFault({
    kind: 'stall',
    offsetBytes: Math.round(SIZE_BYTES * fraction),
  });
  await startDownload(runtime, MODEL_ID);
  return runtime;
}

test('launch makes no request', async () => {
  const { services } = startRuntime();
  await flushPromises();

  expect(services.transport.requests).toEqual([]);
});

test('a finished download is ready and leaves only its files', async () => {
  const runtime = startRuntime();

  await startDownload(runtime, 'qwen-3.5-2b');

  expect(getModel(runtime, 'qwen-3.5-2b')).toMatchObject({
    state: 'ready',
    downloadProgress: 1,
  });
  expect(runtime.services.fileSystem.getPaths()).toEqual([
    'models/qwen-3.5-2b.projector.gguf',
    'models/qwen-3.5-2b.weights.gguf',
  ]);
});

test('a download is refused offline', async () => {
  const runtime = startRuntime();
  runtime.services.network.setStatus({ isOnline: false });

  await startDownload(runtime, MODEL_ID);

  expect(getNoticeError(runtime).code).toBe('offline');
  expect(getModel(runtime, MODEL_ID).state).toBe('absent');
});

test('a model that is too large is not downloaded', async () => {
  const runtime = startRuntime();
  runtime.services.device.totalMemoryBytes = 1e9;

  await startDownload(runtime, MODEL_ID);

  expect(getNoticeError(runtime).code).toBe('modelTooLarge');
  expect(runtime.services.transport.requests).toEqual([]);
});

test('a second download waits for the first', async () => {
  const runtime = await startStalledDownload();

  await startDownload(runtime, OTHER_ID);

  expect(getModel(runtime, OTHER_ID)).toMatchObject({
    state: 'downloading',
    downloadProgress: 0,
  });
  expect(runtime.stores.models.getState().transfer.modelId).toBe(MODEL_ID);
});

test('pausing a download lets the next one run', async () => {
  const runtime = await startStalledDownload();
  await startDownload(runtime, OTHER_ID);

  runtime.stores.models.getState().pauseDownload(MODEL_ID);
  await flushPromises();

  expect(getModel(runtime, OTHER_ID).state).toBe('ready');
});

test('a paused download stays paused after a launch', async () => {
  const runtime = await startStalledDownload();
  runtime.stores.models.getState().pauseDownload(MODEL_ID);

  const relaunched = runtime.restart();
  await waitForRetries();

  expect(relaunched.services.transport.requests).toEqual([]);
  expect(getModel(relaunched, MODEL_ID).downloadProgress).toBeGreaterThan(0.3);
});

test('resuming continues from the kept bytes', async () => {
  const runtime = await startStalledDownload();
  runtime.stores.models.getState().pauseDownload(MODEL_ID);
  await flushPromises();
  const keptBytes = await runtime.services.fileSystem.getSize(PARTIAL_PATH);
  runtime.services.transport.requests.length = 0;

  await startDownload(runtime, MODEL_ID);

  expect(getRangeStarts(runtime.services)[0]).toBe(keptBytes);
  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
});

test('cancelling at 10% leaves an absent model, no error and no file', async () => {
  const runtime = await startStalledDownload(0.1);

  await runtime.stores.models.getState().cancelDownload(MODEL_ID);

  expect(getModel(runtime, MODEL_ID).state).toBe('absent');
  expect(getNoticeError(runtime)).toBeUndefined();
  expect(runtime.services.fileSystem.getPaths()).toEqual([]);
});

test('a download that starts right after a cancellation keeps its files', async () => {
  const runtime = await startStalledDownload();

  runtime.stores.models.getState().cancelDownload(MODEL_ID);
  await startDownload(runtime, MODEL_ID);

  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
  expect(runtime.services.fileSystem.getPaths()).toEqual([
    'models/qwen-3-0.6b.weights.gguf',
  ]);
});

test('a download stops when the phone changes to mobile data', async () => {
  const runtime = await startStalledDownload();

  runtime.services.network.setStatus({ isMetered: true });
  await waitForRetries();

  expect(getModel(runtime, MODEL_ID).state).toBe('downloading');
  expect(runtime.stores.models.getState().transfer).toBeNull();
});

test('a download that waits for Wi-Fi starts on Wi-Fi', async () => {
  const runtime = startRuntime();
  runtime.services.network.setStatus({ isMetered: true });
  await startDownload(runtime, MODEL_ID);

  runtime.services.network.setStatus({ isMetered: false });
  await flushPromises();

  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
});

test('a download uses mobile data once it is allowed', async () => {
  const runtime = startRuntime();
  runtime.services.network.setStatus({ isMetered: true });

  await startDownload(runtime, MODEL_ID, true);

  expect(getModel(runtime, MODEL_ID).state).toBe('ready');
});

test('a running download keeps the screen on and shows a notification', async () => {
  const { services } = await startStalledDownload();

  expect(services.display.isKeptAwake).toBe(true);
  expect(services.backgroundTransfer.notification.title).toBe(
    'Downloading Qwen3 0.6B',
  );
});

test('a finished download releases the screen and the notification', async () => {
  const { services } = await startStalledDownload();

  await waitForRetries();

  expect(services.display.isKeptAwake).toBe(false);
  expect(services.backgroundTransfer.notification).toBeNull();
});

test('progress changes neither the model list nor the stored record', async () => {
  const runtime = startRuntime();
  runtime.services.transport.bytesPerSec = 10e6;
  await startDownload(runtime, MODEL_ID);
  const { models } = runtime.stores.models.getState();
  const record = runtime.services.storage.getString(`model/${MODEL_ID}`);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(
    runtime.stores.models.getState().transfer.receivedBytes,
  ).toBeGreaterThan(100e6);
  expect(runtime.stores.models.getState().models).toBe(models);
  expect(runtime.services.storage.getString(`model/${MODEL_ID}`)).toBe(record);
});
