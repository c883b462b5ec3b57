import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../../test/engine/host/hostPaths';
import { runOnEngineHost } from '../../test/engine/host/runOnEngineHost';
import { createComputerServices } from './computerServices';
import { evaluateModel } from './evaluateModel';
import type { EvaluationOptions } from './evaluationSession';

const USAGE =
  'Usage: npm run evaluate -- <catalog id | model.gguf> [--projector <file>] [--context-length <tokens>] [--image <file>] [--audio <file.wav>]';
const EVALUATION_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/evaluation');
const CATALOG_ID_PATTERN = /^\w[\w.-]*$/;

/** npm runs scripts in the project's root; INIT_CWD is where the command was typed. */
function resolveArgument(argument: string): string {
  return resolve(process.env.INIT_CWD ?? '.', argument);
}

function resolveExistingFile(argument: string): string {
  const path = resolveArgument(argument);
  if (!existsSync(path)) {
    throw new Error(`No such file: ${path}`);
  }
  return path;
}

function parseOptions(args: string[]): EvaluationOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      projector: { type: 'string' },
      'context-length': { type: 'string' },
      image: { type: 'string' },
      audio: { type: 'string' },
    },
  });
  const [model] = positionals;
  if (model === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const { projector, image, audio, 'context-length': contextLength } = values;
  const isCatalogId =
    CATALOG_ID_PATTERN.test(model) &&
    !/\.gguf$/i.test(model) &&
    !existsSync(resolveArgument(model));
  if (isCatalogId && (projector ?? contextLength) !== undefined) {
    throw new Error(
      '--projector and --context-length apply to a model file, not to a catalog id',
    );
  }
  return {
    source: isCatalogId
      ? { catalogId: model }
      : { weightsPath: resolveExistingFile(model) },
    projectorPath: projector && resolveExistingFile(projector),
    contextLength:
      contextLength === undefined ? undefined : Number(contextLength),
    imagePath: image && resolveExistingFile(image),
    audioPath: audio && resolveExistingFile(audio),
  };
}

/** A download is kept for the next run; the copy of an imported file is removed. Resolves with the exit code. */
export async function runCommandLine(args: string[]): Promise<number> {
  const options = parseOptions(args);
  const { source } = options;
  mkdirSync(EVALUATION_DIRECTORY, { recursive: true });
  const rootDirectory =
    'catalogId' in source
      ? join(EVALUATION_DIRECTORY, source.catalogId)
      : mkdtempSync(join(EVALUATION_DIRECTORY, 'import-'));
  try {
    return await runOnEngineHost(({ createLlamaEngine }) =>
      evaluateModel(
        createComputerServices(createLlamaEngine(), rootDirectory),
        options,
        console.log,
      ),
    );
  } finally {
    if ('weightsPath' in source) {
      rmSync(rootDirectory, { recursive: true });
    }
  }
}
