import { createCatalogModel } from '../../src/services/models/catalog';
import { getModelFilePath } from '../../src/services/models/modelFiles';
import { createModelRecords } from '../../src/services/models/modelRecords';
import type { Model } from '../../src/types/model';
import { getTimestamp } from '../../src/utils/timestamp';
import { GENERATED_MODELS } from '../hosts/devCatalog';
import type { StandIns } from '../standIns/createStandIns';

/** Supports every task, thinking and multi-token prediction. */
export const DEFAULT_MODEL_ID = 'gemma-4-e2b';

/** Stores the record and the files that a finished download of `catalogId` leaves. Call it before the app starts. */
export function installModel(
  {
    storage,
    fileSystem,
    clock,
  }: Pick<StandIns, 'storage' | 'fileSystem' | 'clock'>,
  catalogId = DEFAULT_MODEL_ID,
  changes: Partial<Model> = {},
): Model {
  const generatedModel = GENERATED_MODELS.find(
    ({ entry }) => entry.id === catalogId,
  );
  if (generatedModel === undefined) {
    throw new Error(`The catalog has no model with id=${catalogId}`);
  }
  const id = changes.id ?? catalogId;
  const files = generatedModel.files.map(({ bytes, ...file }) => {
    fileSystem.putFile(getModelFilePath(id, file.role), bytes, file.sizeBytes);
    return file;
  });
  const model: Model = {
    ...createCatalogModel(
      { ...generatedModel.entry, id, files },
      getTimestamp(clock),
    ),
    state: 'ready',
    downloadProgress: 1,
    ...changes,
  };
  createModelRecords(storage).save(model);
  return model;
}
