import {
  createImportOptionsSchema,
  estimateMinRamMB,
  suggestImportOptions,
} from '../importDraft';

const GB = 1_000_000_000;
const OPTIONS = { name: 'Mine', tasks: ['chat'], contextLength: 4096 };

function createDraft(changes = {}) {
  const weights = {
    fileName: 'My-Model.GGUF',
    name: '',
    sizeBytes: GB,
    maxContextLength: 131_072,
    kvBytesPerToken: 100_000,
    promptFormat: 'chatTemplate',
  };
  return { weights: { ...weights, ...changes } };
}

function getProblems(options) {
  return createImportOptionsSchema(createDraft(), 8 * GB)
    .safeParse({ ...OPTIONS, ...options })
    .error?.issues.map(issue => issue.message);
}

test('suggests the file name when the header has no name', () => {
  expect(suggestImportOptions(createDraft())).toEqual({
    name: 'My-Model',
    tasks: ['chat', 'promptLab'],
    contextLength: 4096,
  });
});

test('suggests no more context than the model was trained with', () => {
  expect(
    suggestImportOptions(createDraft({ maxContextLength: 2048 })).contextLength,
  ).toBe(2048);
});

test('suggests the command tasks and 1,024 tokens for FunctionGemma', () => {
  expect(
    suggestImportOptions(createDraft({ promptFormat: 'functionGemma' })),
  ).toMatchObject({ tasks: ['actions', 'garden'], contextLength: 1024 });
});

test('estimates memory from the files, the KV cache and the overhead', () => {
  expect(
    estimateMinRamMB(
      { ...createDraft(), projector: { sizeBytes: GB / 2 } },
      10_000,
    ),
  ).toBe(1000 + 500 + 1000 + 400);
});

test.each([
  ['name', { name: '   ' }],
  ['tasks', { tasks: [] }],
  ['tasks', { tasks: ['image'] }],
  ['contextRange', { contextLength: 255 }],
  ['contextRange', { contextLength: NaN }],
  ['contextMemory', { contextLength: 100_000 }],
])('reports the problem %s for %j', (problem, options) => {
  expect(getProblems(options)).toEqual([problem]);
});
