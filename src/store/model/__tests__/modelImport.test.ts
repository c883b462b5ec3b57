import { createGgufBytes } from '../../../../dev/standIns/gguf';
import {
  IMPORT_METADATA,
  PROJECTOR_METADATA,
  queuePickedFile,
} from '../../../../test/helpers/modelLibrary';
import {
  flushPromises,
  startRuntime,
} from '../../../../test/helpers/testRuntime';

const OPTIONS = { name: 'Fern', tasks: ['chat'], contextLength: 2048 };

async function pickWeights(file, runtime = startRuntime()) {
  queuePickedFile(runtime.services, file);
  await runtime.stores.models.getState().pickImportWeights();
  return runtime;
}

async function pickProjector(runtime, metadata) {
  queuePickedFile(runtime.services, {
    name: 'mmproj.gguf',
    bytes: createGgufBytes(metadata),
    sizeBytes: 100e6,
  });
  await runtime.stores.models.getState().pickImportProjector();
}

function getImport({ stores }) {
  return stores.models.getState().modelImport;
}

function getImportedModel({ stores }) {
  return stores.models
    .getState()
    .models.find(model => model.source === 'imported');
}

function createFileWith(changes) {
  return { bytes: createGgufBytes({ ...IMPORT_METADATA, ...changes }) };
}

test('an imported model is ready after a launch', async () => {
  const runtime = await pickWeights();

  await runtime.stores.models.getState().finishImport(OPTIONS);

  expect(getImportedModel(runtime.restart())).toMatchObject({
    ...OPTIONS,
    state: 'ready',
    sizeBytes: 700e6,
    supportsThinking: true,
  });
});

test.each(['FERN.GGUF', 'fern.bin', 'fern'])(
  'the content of %s decides its type',
  async name => {
    expect(getImport(await pickWeights({ name })).draft.weights.name).toBe(
      'Fern 1B',
    );
  },
);

test('a file of exactly 10 MB is accepted', async () => {
  expect(getImport(await pickWeights({ sizeBytes: 10e6 })).error).toBeNull();
});

test.each([
  ['importTooSmall', { sizeBytes: 10e6 - 1 }],
  ['importNotGguf', { bytes: 'PK\u0003\u0004 an archive' }],
  ['importUnsupportedVersion', { bytes: createGgufBytes(IMPORT_METADATA, 1) }],
  ['importDamaged', { bytes: createGgufBytes(IMPORT_METADATA).slice(0, 40) }],
  ['importIsProjector', createFileWith(PROJECTOR_METADATA)],
  ['importIsSplit', createFileWith({ 'split.count': 2 })],
  ['modelTooLarge', { sizeBytes: 20e9 }],
])('a rejection with %s leaves nothing on disk', async (code, file) => {
  const runtime = await pickWeights(file);

  expect(getImport(runtime).error.code).toBe(code);
  expect(runtime.services.fileSystem.getPaths()).toEqual([]);
});

test('a small file whose provider reports no size is rejected', async () => {
  const runtime = startRuntime();
  const { pickers, fileSystem } = runtime.services;
  pickers.queueResult({
    ...fileSystem.addExternalFile(
      'fern.gguf',
      createGgufBytes(IMPORT_METADATA),
    ),
    sizeBytes: null,
  });

  await runtime.stores.models.getState().pickImportWeights();

  expect(getImport(runtime).error.code).toBe('importTooSmall');
});

test('free space is checked before the copy', async () => {
  const runtime = startRuntime();
  runtime.services.fileSystem.setFreeBytes(1e9);
  const copyFile = jest.spyOn(runtime.services.fileSystem, 'copyExternalFile');

  await pickWeights({}, runtime);

  expect(getImport(runtime).error.values).toEqual({ missing: '200 MB' });
  expect(copyFile).not.toHaveBeenCalled();
});

test('cancelling the file chooser opens no import', async () => {
  const runtime = startRuntime();

  await runtime.stores.models.getState().pickImportWeights();

  expect(getImport(runtime)).toBeNull();
});

test('a projector adds its file and its abilities', async () => {
  const runtime = await pickWeights();
  await pickProjector(runtime, PROJECTOR_METADATA);

  await runtime.stores.models.getState().finishImport(OPTIONS);

  const model = getImportedModel(runtime);
  expect(model).toMatchObject({
    supportsVision: true,
    supportsAudio: false,
    sizeBytes: 800e6,
  });
  expect(runtime.services.fileSystem.getPaths()).toEqual(
    model.files.map(file => file.path).sort(),
  );
});

test('a rejected projector keeps the weights', async () => {
  const runtime = await pickWeights();

  await pickProjector(runtime, IMPORT_METADATA);

  expect(getImport(runtime).error.code).toBe('importNotProjector');
  expect(runtime.services.fileSystem.getPaths()).toEqual([
    getImport(runtime).draft.weights.path,
  ]);
});

test('discarding an import deletes its copies', async () => {
  const runtime = await pickWeights();
  await pickProjector(runtime, PROJECTOR_METADATA);

  runtime.stores.models.getState().discardImport();
  await flushPromises();

  expect(runtime.services.fileSystem.getPaths()).toEqual([]);
});

test('discarding during the copy deletes the copy when it ends', async () => {
  const runtime = startRuntime();
  runtime.stores.models.subscribe(
    state => state.modelImport?.copyingFileName && state.discardImport(),
  );

  await pickWeights({}, runtime);

  expect(getImport(runtime)).toBeNull();
  expect(runtime.services.fileSystem.getPaths()).toEqual([]);
});

test('an import that was killed leaves no file after the launch', async () => {
  const relaunched = (await pickWeights()).restart();
  await flushPromises();

  expect(relaunched.services.fileSystem.getPaths()).toEqual([]);
});

test('a record that cannot be saved leaves no model and no file', async () => {
  const runtime = await pickWeights();
  runtime.services.storage.isWriteFailing = true;

  await runtime.stores.models.getState().finishImport(OPTIONS);

  expect(getImport(runtime).error.code).toBe('saveFailed');
  expect(getImportedModel(runtime)).toBeUndefined();
  expect(runtime.services.fileSystem.getPaths()).toEqual([]);
});

test('opens the file chooser once on a double tap', async () => {
  const { stores, services } = startRuntime();
  const pickModelFile = jest.spyOn(services.pickers, 'pickModelFile');
  const { pickImportWeights } = stores.models.getState();

  await Promise.all([pickImportWeights(), pickImportWeights()]);

  expect(pickModelFile).toHaveBeenCalledTimes(1);
});
