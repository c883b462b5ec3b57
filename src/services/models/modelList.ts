import type { Model, ModelFile, Task } from '../../types/model';
import { isModelTooLarge } from './memoryFit';

function hasFile(model: Model, role: ModelFile['role']): boolean {
  return model.files.some(file => file.role === role);
}

/** True while the files that the model's manifest lists are unknown. */
export function isManifestPending(model: Model): boolean {
  return (
    model.manifest !== undefined &&
    !hasFile(model, 'projector') &&
    !hasFile(model, 'drafter')
  );
}

/** A ready model whose manifest was unavailable handles text only. Its record keeps the full abilities for a retry. */
function restrictToInstalledFiles(model: Model): Model {
  if (model.state !== 'ready' || !isManifestPending(model)) {
    return model;
  }
  return {
    ...model,
    tasks: model.tasks.filter(task => task !== 'image' && task !== 'audio'),
    supportsVision: false,
    supportsAudio: false,
    supportsMtp: false,
  };
}

/** Every record, then the catalog's other models. A record outlives its catalog entry. */
export function mergeModels(records: Model[], catalogModels: Model[]): Model[] {
  const recordIds = new Set(records.map(model => model.id));
  return [
    ...records.map(restrictToInstalledFiles),
    ...catalogModels.filter(model => !recordIds.has(model.id)),
  ];
}

export function isModelUsable(
  model: Model,
  task: Task,
  totalMemoryBytes: number,
): boolean {
  return (
    model.state === 'ready' &&
    model.tasks.includes(task) &&
    !isModelTooLarge(model, totalMemoryBytes)
  );
}

/** The models tagged for `task`: loaded, ready, downloading, failed, absent, then too large. */
export function listModelsForTask(
  models: Model[],
  task: Task,
  loadedModelId: string | null,
  totalMemoryBytes: number,
): Model[] {
  const stateRanks = { ready: 1, downloading: 2, failed: 3, absent: 4 };
  function getRank(model: Model): number {
    if (model.id === loadedModelId) {
      return 0;
    }
    return isModelTooLarge(model, totalMemoryBytes)
      ? 5
      : stateRanks[model.state];
  }
  return models
    .filter(model => model.tasks.includes(task))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Of the catalog models that fit, the one with the most tasks. The catalog's order breaks a tie. */
export function recommendModel(
  models: Model[],
  totalMemoryBytes: number,
): Model | undefined {
  return models
    .filter(
      model =>
        model.source === 'catalog' && !isModelTooLarge(model, totalMemoryBytes),
    )
    .sort((first, second) => second.tasks.length - first.tasks.length)[0];
}
