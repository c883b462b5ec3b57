import { IMPORTED_ID_PREFIX } from '../../types/catalog';
import type { ExternalFile } from '../../types/media';
import type { Model } from '../../types/model';
import type { AppServices } from '../../types/services';
import { AppError, toAppError } from '../../utils/appError';
import { BYTES_PER_MB } from '../../utils/format';
import { createId } from '../../utils/id';
import { getTimestamp } from '../../utils/timestamp';
import { assertFreeSpace, measureQueuedBytes } from './freeSpace';
import {
  createImportedModel,
  estimateMinRamMB,
  getMinContextLength,
  type ImportDraft,
  type ImportOptions,
  type StagedFile,
} from './importDraft';
import { assertImportSize, readGgufFile } from './importValidation';
import { assertMemoryFit } from './memoryFit';
import { getModelFilePath, removeModelFiles } from './modelFiles';
import {
  describeProjector,
  describeWeights,
  type GgufHeader,
} from './modelHeader';
import type { ModelRecords } from './modelRecords';

export interface ImportContext {
  services: Pick<AppServices, 'fileSystem' | 'engine' | 'device' | 'clock'>;
  records: ModelRecords;
  createTemporaryPath(): string;
}

/** Copies a picked file to the temporary directory and validates the copy. Leaves no file behind when it rejects. */
async function stageFile<Description>(
  context: ImportContext,
  file: ExternalFile,
  describe: (header: GgufHeader, stagedFile: StagedFile) => Description,
): Promise<StagedFile & Description> {
  const { fileSystem, device } = context.services;
  // The copy can take minutes, so everything that the size decides is checked before it.
  if (file.sizeBytes !== null) {
    assertImportSize(file.sizeBytes);
    assertMemoryFit(
      { minRamMB: file.sizeBytes / BYTES_PER_MB },
      device.totalMemoryBytes,
    );
  }
  await assertFreeSpace(
    device,
    (file.sizeBytes ?? 0) +
      (await measureQueuedBytes(fileSystem, context.records.getAll())),
  );

  const path = context.createTemporaryPath();
  try {
    await fileSystem.copyExternalFile(file.uri, path);
    const { header, sizeBytes } = await readGgufFile(context.services, path);
    if (sizeBytes < (file.sizeBytes ?? 0)) {
      throw new AppError(
        'importCopyFailed',
        `Size of the copy: expected=${file.sizeBytes}, actual=${sizeBytes}`,
      );
    }
    const stagedFile = { path, fileName: file.name, sizeBytes };
    return { ...stagedFile, ...describe(header, stagedFile) };
  } catch (error) {
    await fileSystem.remove(path);
    throw toAppError(error, 'importCopyFailed');
  }
}

export function stageWeights(
  context: ImportContext,
  file: ExternalFile,
): Promise<ImportDraft['weights']> {
  return stageFile(context, file, (header, stagedFile) => {
    const description = describeWeights(header);
    const draft = { weights: { ...stagedFile, ...description } };
    assertMemoryFit(
      { minRamMB: estimateMinRamMB(draft, getMinContextLength(draft)) },
      context.services.device.totalMemoryBytes,
    );
    return description;
  });
}

export function stageProjector(
  context: ImportContext,
  file: ExternalFile,
): Promise<NonNullable<ImportDraft['projector']>> {
  return stageFile(context, file, describeProjector);
}

/** Moves the staged files into the library. The record is saved last, so a killed process leaves only orphan files. */
export async function saveImportedModel(
  { services, records }: ImportContext,
  draft: ImportDraft,
  options: ImportOptions,
): Promise<Model> {
  const { fileSystem, clock } = services;
  const id = IMPORTED_ID_PREFIX + createId(clock.getTime());
  const model = createImportedModel(id, draft, options, getTimestamp(clock));
  try {
    await fileSystem.move(draft.weights.path, model.fileUri);
    if (draft.projector !== undefined) {
      await fileSystem.move(
        draft.projector.path,
        getModelFilePath(id, 'projector'),
      );
    }
    records.save(model);
    return model;
  } catch (error) {
    await removeModelFiles(fileSystem, id);
    records.remove(id);
    throw toAppError(error, 'saveFailed');
  }
}
