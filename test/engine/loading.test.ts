import { readFileSync } from 'node:fs';
import { LlamaContext } from 'llama.rn';
import {
  createChat,
  createLoadOptions,
  createTestEngine,
  generateGreedily,
  loadTestEngine,
  writeTemporaryFile,
} from './harness/testEngine';
import { getTestModelPath } from './models/testModels';

const weightsPath = getTestModelPath('random');

function loadModel(options = {}, onProgress = (_fraction: number) => {}) {
  const loadOptions = createLoadOptions(weightsPath, options);
  return createTestEngine().load(loadOptions, onProgress);
}

afterEach(() => jest.restoreAllMocks());

test('reads a header as strings', async () => {
  expect(await createTestEngine().readModelHeader(weightsPath)).toMatchObject({
    version: '3',
    'general.architecture': 'gemma4',
    'gemma4.context_length': '32768',
  });
});

test('rejects the header of a file that is not GGUF', async () => {
  const path = writeTemporaryFile('<html></html>');

  await expect(createTestEngine().readModelHeader(path)).rejects.toThrow();
});

test('reports progress that rises from 0 to 1, also with a drafter', async () => {
  const fractions: number[] = [];

  await loadModel({ drafterPath: getTestModelPath('drafter') }, fraction =>
    fractions.push(fraction),
  );

  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

test('enables MTP when there is a drafter', async () => {
  expect(await loadModel({ drafterPath: getTestModelPath('drafter') })).toEqual(
    {
      backend: 'cpu',
      isMtpEnabled: true,
    },
  );
});

test('loads without MTP when the drafter is damaged', async () => {
  const { isMtpEnabled } = await loadModel({
    drafterPath: writeTemporaryFile('x'),
  });

  expect(isMtpEnabled).toBe(false);
});

test('reports the CPU when the device has no GPU', async () => {
  expect((await loadModel({ backend: 'gpu' })).backend).toBe('cpu');
});

test('releases a GPU context that cannot decode, and retries on the CPU', async () => {
  jest
    .spyOn(LlamaContext.prototype, 'completion')
    .mockRejectedValueOnce(new Error('Command buffer failed'));
  const release = jest.spyOn(LlamaContext.prototype, 'release');

  expect((await loadModel({ backend: 'gpu' })).backend).toBe('cpu');
  expect(release).toHaveBeenCalledTimes(1);
});

test('rejects truncated weights', async () => {
  const path = writeTemporaryFile(readFileSync(weightsPath).subarray(0, -9999));

  await expect(loadModel({ weightsPath: path })).rejects.toThrow(
    'Failed to load',
  );
});

test('loads weights that are padded with zeros', async () => {
  const paddedPath = getTestModelPath('random', { minSizeBytes: 11e6 });
  const engine = await loadTestEngine(paddedPath);

  expect((await generateGreedily(engine, createChat(['Hi']))).text).not.toBe(
    '',
  );
});

test('rejects a damaged projector and keeps the model usable', async () => {
  const engine = await loadTestEngine(weightsPath);

  await expect(engine.loadProjector(writeTemporaryFile('x'))).rejects.toThrow();

  expect((await generateGreedily(engine, createChat(['Hi']))).text).not.toBe(
    '',
  );
});

test('rejects a call after the model is unloaded', async () => {
  const engine = await loadTestEngine(weightsPath);

  await engine.unload();

  await expect(engine.countTokens(createChat(['Hi']))).rejects.toMatchObject({
    code: 'modelNotLoaded',
  });
});
