import { createHash } from 'node:crypto';
import { mkdirSync, statSync, symlinkSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { createCatalogModel } from '../../../src/services/models/catalog';
import { createModelRecords } from '../../../src/services/models/modelRecords';
import type { CatalogEntry } from '../../../src/types/catalog';
import { type Model, type ModelFile, TASKS } from '../../../src/types/model';
import type { AppServices } from '../../../src/types/services';

/** Absolute paths by role. */
export type ModelFilePaths = { weights: string } & Partial<
  Record<ModelFile['role'], string>
>;

export const TEST_MODEL_NAME = 'Gemma 4 Test';

/** An entry that offers every task. A file's URL ends with its role. */
export function createTestCatalogEntry(
  paths: ModelFilePaths,
  getSha256: (path: string) => string,
): CatalogEntry {
  const files = Object.entries(paths)
    .filter(([, path]) => path !== undefined)
    .map(([role, path]) => ({
      role: role as ModelFile['role'],
      url: `https://models.example.com/${role}`,
      sizeBytes: statSync(path).size,
      sha256: getSha256(path),
    }));
  return {
    id: 'gemma-4-test',
    name: TEST_MODEL_NAME,
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    minRamMB: 500,
    contextLength: 4096,
    tasks: [...TASKS],
    supportsThinking: true,
    supportsVision: paths.projector !== undefined,
    supportsAudio: paths.projector !== undefined,
    supportsMtp: paths.drafter !== undefined,
    promptFormat: 'chatTemplate',
    recommendedParams: { temperature: 0, maxTokens: 64 },
    files,
  };
}

export function computeSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Links the files into the app's directory and stores a ready model. Call it before the app starts. */
export function installModelFiles(
  { storage, fileSystem }: Pick<AppServices, 'storage' | 'fileSystem'>,
  paths: ModelFilePaths,
  changes: Partial<Model> = {},
): Model {
  // An installed file is never verified again, so the digest of its path serves as its identity.
  const entry = createTestCatalogEntry(paths, computeSha256);
  const model: Model = {
    ...createCatalogModel(
      { ...entry, id: changes.id ?? entry.id },
      new Date().toISOString(),
    ),
    state: 'ready',
    downloadProgress: 1,
    ...changes,
  };
  for (const { role, path } of model.files) {
    const linkPath = fileSystem.getAbsolutePath(path);
    mkdirSync(dirname(linkPath), { recursive: true });
    symlinkSync(resolve(paths[role] ?? ''), linkPath);
  }
  createModelRecords(storage).save(model);
  return model;
}
