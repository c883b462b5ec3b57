import * as fs from 'node:fs';
import { join } from 'node:path';
import {
  CACHE_DIRECTORY,
  hashFiles,
  hashText,
  listFiles,
  PROJECT_DIRECTORY,
} from '../host/hostPaths';
import { TIMING_SHAPE, TINY_SHAPE } from './gemmaLayers';
import {
  createDrafter,
  createRandomModel,
  createScriptedModel,
  createTimingModel,
} from './gemmaModels';
import { type GgufFile, type Metadata, writeGguf } from './gguf';
import { createHybridModel } from './hybridModel';
import { restrictToAlphanumeric, restrictToTwoLetters } from './outputRows';
import { createProjector } from './projector';
import type { ReplyScript } from './replyScript';

const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'test/engine/models');
const MODELS_DIRECTORY = join(CACHE_DIRECTORY, 'models');
const GENERATOR_HASH = hashFiles(listFiles(SOURCE_DIRECTORY));

export interface ModelFileOptions {
  /** Added to the header, replacing generated keys. */
  metadata?: Metadata;
  /** Pads the file with zeros, which the engine ignores. */
  minSizeBytes?: number;
}

function addChatTemplate(
  file: GgufFile,
  templateName: 'gemma4' | 'functionGemma' = 'gemma4',
): GgufFile {
  const templatePath = join(SOURCE_DIRECTORY, `${templateName}.jinja`);
  const template = fs.readFileSync(templatePath, 'utf8');
  return {
    ...file,
    metadata: { ...file.metadata, 'tokenizer.chat_template': template },
  };
}

const TINY_FILES = {
  /** Generates letters and digits that depend on the whole prompt, and never ends its turn. */
  random: () => addChatTemplate(createRandomModel(restrictToAlphanumeric)),
  /** Like `random`, with "a" and "b" only, so that the drafter's tokens are often accepted. */
  twoLetter: () => addChatTemplate(createRandomModel(restrictToTwoLetters)),
  hybrid: () => addChatTemplate(createHybridModel()),
  /** For `random` and `twoLetter`. */
  drafter: () => createDrafter(TINY_SHAPE),
  /** For every tiny model, scripted ones included. */
  projector: () => createProjector(TINY_SHAPE.width),
};

const FILES = {
  ...TINY_FILES,
  timing: () => addChatTemplate(createTimingModel()),
  timingDrafter: () => createDrafter(TIMING_SHAPE),
  timingProjector: () => createProjector(TIMING_SHAPE.width),
};

export type TestModelName = keyof typeof FILES;
export const TINY_MODEL_NAMES = Object.keys(TINY_FILES) as TestModelName[];

function getCachedFile(
  name: string,
  options: ModelFileOptions,
  createFile: () => GgufFile,
): string {
  const key = hashText(GENERATOR_HASH + JSON.stringify(options));
  const path = join(MODELS_DIRECTORY, `${name}-${key}.gguf`);
  if (fs.existsSync(path)) {
    return path;
  }
  const { metadata, tensors } = createFile();
  const temporaryPath = `${path}.${process.pid}.tmp`;
  fs.mkdirSync(MODELS_DIRECTORY, { recursive: true });
  writeGguf(temporaryPath, {
    metadata: { ...metadata, 'general.name': name, ...options.metadata },
    tensors,
  });
  const { size } = fs.statSync(temporaryPath);
  fs.truncateSync(temporaryPath, Math.max(size, options.minSizeBytes ?? 0));
  fs.renameSync(temporaryPath, path);
  return path;
}

/** Generates the file on first use. Other tests share it: copy it before changing it. */
export function getTestModelPath(
  name: TestModelName,
  options: ModelFileOptions = {},
): string {
  return getCachedFile(name, options, FILES[name]);
}

/** A Gemma 4 model that generates `reply` and ends its turn. */
export function getScriptedModelPath(
  options: ReplyScript & ModelFileOptions,
): string {
  return getCachedFile('scripted', options, () =>
    addChatTemplate(createScriptedModel(options, 'gemma4')),
  );
}

/** A scripted model with FunctionGemma's architecture, name and markers. */
export function getFunctionGemmaModelPath(
  options: ReplyScript & ModelFileOptions,
): string {
  return getCachedFile('functiongemma', options, () =>
    addChatTemplate(createScriptedModel(options, 'gemma3'), 'functionGemma'),
  );
}
