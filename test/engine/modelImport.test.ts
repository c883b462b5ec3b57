import { copyFileSync, statSync, truncateSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createI18n } from '../../src/i18n/createI18n';
import { createGreedyParams } from '../../src/services/inference/generationParams';
import { suggestImportOptions } from '../../src/services/models/importDraft';
import { createAppStores } from '../../src/store/createAppStores';
import { createEngineServices } from './harness/engineApp';
import { addCleanup, createTemporaryDirectory } from './harness/testEngine';
import {
  getFunctionGemmaModelPath,
  getScriptedModelPath,
  getTestModelPath,
} from './models/testModels';

const minSizeBytes = 10_000_000;

function queueFile({ services }, path) {
  services.pickers.queueResult({
    uri: pathToFileURL(path).href,
    name: basename(path),
    sizeBytes: statSync(path).size,
  });
}

async function pickWeights(path) {
  const services = createEngineServices();
  const runtime = createAppStores(services, createI18n());
  addCleanup(runtime.dispose);
  queueFile({ services }, path);
  await runtime.stores.models.getState().pickImportWeights();
  return {
    ...runtime,
    services,
    getImport: () => runtime.stores.models.getState().modelImport,
  };
}

async function finishImport({ stores, getImport }) {
  await stores.models
    .getState()
    .finishImport(suggestImportOptions(getImport().draft));
  return stores.models
    .getState()
    .models.find(model => model.source === 'imported');
}

test('an imported model loads and replies', async () => {
  const runtime = await pickWeights(
    getScriptedModelPath({ reply: 'Hello there.', minSizeBytes }),
  );
  await runtime.stores.session
    .getState()
    .loadModel(await finishImport(runtime));

  const { text } = await runtime.context.inference.generate({
    prompt: {
      kind: 'chat',
      messages: [{ role: 'user', text: 'Hi' }],
      isThinkingEnabled: false,
    },
    params: createGreedyParams(32),
  });

  expect(text).toBe('Hello there.');
});

test('the header of a Gemma 4 file gives its abilities and its KV cache size', async () => {
  const { getImport } = await pickWeights(
    getTestModelPath('random', { minSizeBytes }),
  );

  const { weights } = getImport().draft;
  expect(weights).toMatchObject({
    name: 'random',
    architecture: 'gemma4',
    supportsThinking: true,
    supportsTools: true,
  });
  expect(weights.kvBytesPerToken).toBeGreaterThan(0);
});

test('a FunctionGemma file is detected', async () => {
  const runtime = await pickWeights(
    getFunctionGemmaModelPath({ reply: 'Done', minSizeBytes }),
  );

  expect(await finishImport(runtime)).toMatchObject({
    promptFormat: 'functionGemma',
    tasks: ['actions', 'garden'],
  });
});

test('a projector adds images and audio', async () => {
  const runtime = await pickWeights(
    getTestModelPath('random', { minSizeBytes }),
  );
  queueFile(runtime, getTestModelPath('projector', { minSizeBytes }));

  await runtime.stores.models.getState().pickImportProjector();

  expect((await finishImport(runtime)).tasks).toEqual(
    expect.arrayContaining(['image', 'audio']),
  );
});

test.each([
  ['importIsProjector', 'projector', {}],
  ['importIsDrafter', 'drafter', {}],
  ['importIsSplit', 'random', { 'split.count': 2 }],
  ['importIsAdapter', 'random', { 'general.type': 'adapter' }],
  ['importIsEmbedding', 'random', { 'gemma4.attention.causal': false }],
  ['importUnknownArchitecture', 'random', { 'general.architecture': 'flux' }],
])('%s leaves nothing on disk', async (code, modelName, metadata) => {
  const { getImport, services } = await pickWeights(
    getTestModelPath(modelName, { minSizeBytes, metadata }),
  );

  expect(getImport().error.code).toBe(code);
  expect(await services.fileSystem.listFiles('temporary')).toEqual([]);
});

test('a file whose header is cut off is rejected as damaged', async () => {
  const path = join(createTemporaryDirectory(), 'damaged.gguf');
  copyFileSync(getTestModelPath('random'), path);
  truncateSync(path, 100);
  truncateSync(path, minSizeBytes);

  const { getImport } = await pickWeights(path);

  expect(getImport().error.code).toBe('importDamaged');
});
