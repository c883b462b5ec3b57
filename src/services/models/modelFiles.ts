import { DIRECTORIES } from '../../config/directories';
import { modelFileSchema, type Model, type ModelFile } from '../../types/model';
import type { FileSystem } from '../../types/platform';

const MODEL_FILE_PATTERN =
  /([^/]+)\.(?:weights|projector|drafter)\.gguf(?:\.part)?$/;

/** A file has this path only after its checksum has passed. */
export function getModelFilePath(
  modelId: string,
  role: ModelFile['role'],
): string {
  return `${DIRECTORIES.models}/${modelId}.${role}.gguf`;
}

/** Holds the bytes of an unfinished or unverified download. */
export function getPartialPath(path: string): string {
  return `${path}.part`;
}

export function sumFileSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** Bytes of the model's files that are on disk, verified or not. */
export async function measureStoredBytes(
  fileSystem: FileSystem,
  model: Model,
): Promise<number> {
  let storedBytes = 0;
  for (const { path, sizeBytes } of model.files) {
    const fileBytes =
      (await fileSystem.getSize(path)) ??
      (await fileSystem.getSize(getPartialPath(path))) ??
      0;
    storedBytes += Math.min(fileBytes, sizeBytes);
  }
  return storedBytes;
}

/** Removes the complete and partial files of a model, except `keptFiles`. */
export async function removeModelFiles(
  fileSystem: FileSystem,
  modelId: string,
  keptFiles: ModelFile[] = [],
): Promise<void> {
  for (const role of modelFileSchema.shape.role.options) {
    if (!keptFiles.some(file => file.role === role)) {
      const path = getModelFilePath(modelId, role);
      await fileSystem.remove(path);
      await fileSystem.remove(getPartialPath(path));
    }
  }
}

/** Removes the model files that no record owns. `getRecordIds` must include unreadable records. */
export async function removeOrphanFiles(
  fileSystem: FileSystem,
  getRecordIds: () => string[],
): Promise<void> {
  for (const { path } of await fileSystem.listFiles(DIRECTORIES.models)) {
    const ownerId = MODEL_FILE_PATTERN.exec(path)?.[1];
    if (ownerId !== undefined && !getRecordIds().includes(ownerId)) {
      await fileSystem.remove(path);
    }
  }
}

/** Size on the phone according to the record. A text-only model is smaller than its `sizeBytes`. */
export function getStoredBytes(model: Model): number {
  return model.state === 'ready'
    ? sumFileSizes(model.files)
    : Math.round(model.sizeBytes * model.downloadProgress);
}
