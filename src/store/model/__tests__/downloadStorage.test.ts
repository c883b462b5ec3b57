import {
  getGeneratedModel,
  getModel,
  startDownload,
  waitForRetries,
} from '../../../../test/helpers/modelLibrary';
import {
  flushPromises,
  getNoticeError,
  startRuntime,
  startRuntimeWithModel,
} from '../../../../test/helpers/testRuntime';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';
import { CACHE_SAVE_DELAY_MS } from '../../../services/inference/inferenceRunner';

const MODEL_ID = 'qwen-3-0.6b';
const SIZE_BYTES = getGeneratedModel(MODEL_ID).entry.sizeBytes;
const WEIGHTS_PATH = 'models/qwen-3-0.6b.weights.gguf';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startWithFreeBytes(freeBytes) {
  const runtime = startRuntime();
  runtime.services.fileSystem.setFreeBytes(freeBytes);
  return runtime;
}

describe('free space', () => {
  test('the size plus 500 MB is enough', async () => {
    const runtime = startWithFreeBytes(SIZE_BYTES + 500e6);

    await startDownload(runtime, MODEL_ID);

    expect(getModel(runtime, MODEL_ID).state).toBe('ready');
  });

  test('one byte less is refused', async () => {
    const runtime = startWithFreeBytes(SIZE_BYTES + 500e6 - 1);

    await startDownload(runtime, MODEL_ID);

    expect(getModel(runtime, MODEL_ID).state).toBe('absent');
  });

  test('every file counts, and the refusal names the missing amount', async () => {
    const runtime = startWithFreeBytes(4.1e9);

    await startDownload(runtime, 'gemma-4-e2b');

    expect(getNoticeError(runtime)).toMatchObject({
      code: 'insufficientStorage',
      values: { missing: '987 MB' },
    });
  });

  test('of two simultaneous downloads that fit only one at a time, the second is refused', async () => {
    const runtime = startWithFreeBytes(1.5e9);
    runtime.services.transport.addFault({ kind: 'stall', offsetBytes: 1 });

    await Promise.all([
      startDownload(runtime, MODEL_ID),
      startDownload(runtime, 'gemma-3-1b'),
    ]);

    expect(getModel(runtime, 'gemma-3-1b').state).toBe('absent');
    expect(getNoticeError(runtime).values).toEqual({ missing: '329 MB' });
  });

  test('a disk that fills midway pauses the download with the missing amount', async () => {
    const runtime = startRuntime();
    runtime.services.transport.addFault({ kind: 'drop', offsetBytes: 16e6 });
    await startDownload(runtime, MODEL_ID);

    runtime.services.fileSystem.setFreeBytes(0);
    await waitForRetries();

    expect(getModel(runtime, MODEL_ID)).toMatchObject({
      download: { phase: 'paused' },
      error: { code: 'insufficientStorage', values: { missing: '1.0 GB' } },
    });
  });
});

describe('launch', () => {
  function launchWithUnreadableRecord() {
    const services = createTestServices();
    installModel(services, MODEL_ID);
    installModel(services, 'gemma-3-1b');
    services.storage.setString(`model/${MODEL_ID}`, '{"id": ');
    return startRuntime(services);
  }

  test('files without a record are deleted', async () => {
    const services = createTestServices();
    installModel(services, MODEL_ID);
    services.fileSystem.putFile('models/imported-1.weights.gguf', 'orphan');
    services.fileSystem.putFile(
      'models/qwen-3.5-2b.projector.gguf.part',
      'orphan',
    );

    startRuntime(services);
    await flushPromises();

    expect(services.fileSystem.getPaths()).toEqual([WEIGHTS_PATH]);
  });

  test('the other models open when one record is unreadable', () => {
    expect(getModel(launchWithUnreadableRecord(), 'gemma-3-1b').state).toBe(
      'ready',
    );
  });

  test('the files of an unreadable record are kept', async () => {
    const { services } = launchWithUnreadableRecord();
    await flushPromises();

    expect(services.fileSystem.getPaths()).toContain(WEIGHTS_PATH);
  });

  test('a new download reuses the files of an unreadable record', async () => {
    const runtime = launchWithUnreadableRecord();

    await startDownload(runtime, MODEL_ID);

    expect(getModel(runtime, MODEL_ID).state).toBe('ready');
    expect(runtime.services.transport.requests).toEqual([]);
  });

  test('a reused file is verified', async () => {
    const runtime = launchWithUnreadableRecord();
    runtime.services.fileSystem.putFile(WEIGHTS_PATH, 'corrupt', SIZE_BYTES);

    await startDownload(runtime, MODEL_ID);

    expect(getModel(runtime, MODEL_ID).error.code).toBe('checksumMismatch');
  });

  test('a downloaded model loads after the app’s directory has moved', async () => {
    const runtime = startRuntime();
    await startDownload(runtime, MODEL_ID);

    const relaunched = runtime.restart(({ fileSystem }) =>
      fileSystem.moveRoot('/containers/new'),
    );

    expect(
      await relaunched.stores.session
        .getState()
        .loadModel(getModel(relaunched, MODEL_ID)),
    ).toBe(true);
  });
});

describe('deleting a model', () => {
  test('removes every file and returns it to the catalog', async () => {
    const runtime = await startRuntimeWithModel();

    await runtime.stores.models.getState().deleteModel(runtime.model.id);

    expect(runtime.services.fileSystem.getPaths()).toEqual([]);
    expect(getModel(runtime, runtime.model.id).state).toBe('absent');
  });

  test('keeps the files until the engine has released them', async () => {
    const { stores, services, engine, model } = await startRuntimeWithModel({
      catalogId: MODEL_ID,
    });
    engine.holdNext('unload');

    stores.models.getState().deleteModel(model.id);
    await flushPromises();

    expect(services.fileSystem.getPaths()).toEqual([WEIGHTS_PATH]);
  });

  test('cannot be selected again while the engine releases it', async () => {
    const runtime = await startRuntimeWithModel();
    runtime.engine.holdNext('unload');

    runtime.stores.models.getState().deleteModel(runtime.model.id);
    await flushPromises();

    expect(getModel(runtime, runtime.model.id).state).toBe('absent');
  });

  test('frees its files although no record can be written', async () => {
    const { stores, services, model } = await startRuntimeWithModel();
    await stores.chatConversation.getState().sendMessage('Hello');
    await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
    services.storage.isWriteFailing = true;

    await stores.models.getState().deleteModel(model.id);

    expect(services.fileSystem.getPaths()).toEqual([]);
  });

  test('leaves another loaded model in memory', async () => {
    const services = createTestServices();
    installModel(services, MODEL_ID);
    const { stores } = await startRuntimeWithModel({ services });

    await stores.models.getState().deleteModel(MODEL_ID);

    expect(stores.session.getState().session.status).toBe('ready');
  });

  test('removes its engine overrides', async () => {
    const { stores, model } = await startRuntimeWithModel();
    stores.settings
      .getState()
      .setEngineOverrides(model.id, { contextLength: 512 });

    await stores.models.getState().deleteModel(model.id);

    expect(stores.settings.getState().engineOverridesByModel).toEqual({});
  });
});
