import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { startHostServer } from '../../dev/hosts/hostServer';
import { serveFile } from '../../dev/hosts/serveFile';
import { createServerConnect } from '../../dev/standIns/serverConnect';
import { createComputerServices } from '../../scripts/evaluation/computerServices';
import { evaluateModel } from '../../scripts/evaluation/evaluateModel';
import { renderCalls } from '../helpers/commandReplies';
import { createEngineServices } from './harness/engineApp';
import {
  addCleanup,
  createTemporaryDirectory,
  createTestEngine,
  writeTemporaryFile,
} from './harness/testEngine';
import { getScriptedModelPath, getTestModelPath } from './models/testModels';

const IMPORTABLE = { minSizeBytes: 11e6 };
const FLASHLIGHT_MODEL = {
  reply: renderCalls(['turn_on_flashlight']),
  ...IMPORTABLE,
};

async function runEvaluation(services, options) {
  const lines: string[] = [];
  const exitCode = await evaluateModel(services, options, line =>
    lines.push(line),
  );
  return { exitCode, output: lines.join('\n') };
}

/** A catalog of one model on the local server. Each run is a new process on the same directory. */
async function serveCatalogModel(fileChanges = {}) {
  const bytes = readFileSync(getScriptedModelPath(FLASHLIGHT_MODEL));
  const server = await startHostServer([request => serveFile(request, bytes)]);
  addCleanup(server.close);
  const sizeBytes = bytes.length;
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const files = [
    {
      role: 'weights',
      url: 'https://models.example/tiny.gguf',
      sizeBytes,
      sha256,
      ...fileChanges,
    },
  ];
  const bundledCatalog = [
    {
      id: 'tiny',
      name: 'Tiny',
      sizeBytes,
      minRamMB: 100,
      contextLength: 4096,
      tasks: ['actions'],
      files,
    },
  ];
  const directory = createTemporaryDirectory();
  return async (catalogId = 'tiny') => {
    const services = createComputerServices(
      createTestEngine(),
      directory,
      createServerConnect(server.url),
    );
    services.device.processorCount = 1;
    const result = await runEvaluation(
      { ...services, config: { ...services.config, bundledCatalog } },
      { source: { catalogId } },
    );
    return { ...result, requestCount: services.transport.requests.length };
  };
}

test('downloads a catalog model and scores its commands', async () => {
  const evaluate = await serveCatalogModel();

  const { exitCode, output } = await evaluate();

  // The model answers every command with the flashlight, which four commands ask for.
  expect(output).toContain('4 of 40 commands correct');
  expect(exitCode).toBe(0);
});

test('reuses a finished download', async () => {
  const evaluate = await serveCatalogModel();
  await evaluate();

  expect(await evaluate()).toMatchObject({ exitCode: 0, requestCount: 0 });
});

test('rejects a download with a wrong checksum', async () => {
  const evaluate = await serveCatalogModel({ sha256: '0'.repeat(64) });

  expect(await evaluate()).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('checksumMismatch'),
  });
});

test('lists the catalog ids for an unknown one', async () => {
  const evaluate = await serveCatalogModel();

  expect(await evaluate('huge')).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('Catalog ids: tiny'),
  });
});

test('runs all seven tasks on an imported model with a projector', async () => {
  const { exitCode, output } = await runEvaluation(createEngineServices(), {
    source: {
      weightsPath: getScriptedModelPath({ reply: '[]', ...IMPORTABLE }),
    },
    projectorPath: getTestModelPath('projector', IMPORTABLE),
  });

  expect(output).toContain('7 of 7 tasks ran without an error');
  expect(exitCode).toBe(0);
});

test('exits with 1 when a task fails', async () => {
  const { exitCode, output } = await runEvaluation(createEngineServices(), {
    source: { weightsPath: getScriptedModelPath(FLASHLIGHT_MODEL) },
    contextLength: 256,
  });

  expect(output).toMatch(/Mobile Actions\n {2}FAILED: This is too long/);
  expect(exitCode).toBe(1);
});

test('the command prints why a file is rejected and exits with 1', () => {
  const path = writeTemporaryFile(new Uint8Array(IMPORTABLE.minSizeBytes));

  const { status, stdout } = spawnSync(
    'npm',
    ['run', '--silent', 'evaluate', '--', path],
    { encoding: 'utf8' },
  );

  expect(stdout).toContain('Expected magic=GGUF');
  expect(status).toBe(1);
});
