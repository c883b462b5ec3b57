import bundledCatalog from '../../../data/catalog.json';
import { createCatalogModel, validateCatalog } from '../catalog';
import { isModelTooLarge } from '../memoryFit';
import { listModelsForTask, mergeModels, recommendModel } from '../modelList';

const GB = 1_000_000_000;
const catalogModels = validateCatalog(bundledCatalog).map(entry =>
  createCatalogModel(entry, '2026-01-01T00:00:00.000Z'),
);

function createRecord(id, state = 'ready') {
  return { ...catalogModels.find(model => model.id === id), state };
}

test('a model that needs exactly 70% of the memory fits', () => {
  expect(isModelTooLarge({ minRamMB: 2800 }, 4 * GB)).toBe(false);
});

test('a model that needs more than 70% of the memory is too large', () => {
  expect(isModelTooLarge({ minRamMB: 2801 }, 4 * GB)).toBe(true);
});

test.each([
  [12, 'gemma-4-e2b'],
  [8, 'gemma-4-e2b'],
  [6, 'qwen-3-1.7b'],
  [3, 'qwen-3-0.6b'],
  [1, undefined],
])('recommends for %d GB of memory: %s', (memoryGB, expectedId) => {
  expect(recommendModel(catalogModels, memoryGB * GB)?.id).toBe(expectedId);
});

test('lists only the models that are tagged for the task', () => {
  expect(
    listModelsForTask(catalogModels, 'audio', null, 12 * GB).map(
      model => model.id,
    ),
  ).toEqual(['gemma-4-e2b', 'gemma-4-e4b']);
});

test('orders a task’s models: loaded, ready, downloading, absent, too large', () => {
  const models = mergeModels(
    [
      createRecord('qwen-3-0.6b', 'downloading'),
      createRecord('qwen-3-1.7b'),
      createRecord('gemma-3-1b'),
    ],
    catalogModels,
  );

  expect(
    listModelsForTask(models, 'chat', 'gemma-3-1b', 8 * GB).map(
      model => model.id,
    ),
  ).toEqual([
    'gemma-3-1b',
    'qwen-3-1.7b',
    'qwen-3-0.6b',
    'gemma-4-e2b',
    'qwen-3.5-2b',
    'gemma-4-e4b',
  ]);
});

test('a ready model without its manifest’s files offers text only', () => {
  const [model] = mergeModels([createRecord('gemma-4-e2b')], catalogModels);

  expect(model).toMatchObject({
    tasks: ['chat', 'promptLab', 'skills', 'actions', 'garden'],
    supportsVision: false,
    supportsAudio: false,
    supportsMtp: false,
  });
});
