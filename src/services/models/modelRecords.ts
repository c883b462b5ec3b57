import { modelSchema, type Model } from '../../types/model';
import type { KeyValueStorage, Unsubscribe } from '../../types/platform';
import { createEmitter } from '../../utils/emitter';
import { createRecordCollection } from '../storage/recordCollection';

/** The models that are on the phone, whole or in part. An absent model has no record. */
export interface ModelRecords {
  getAll(): Model[];
  get(id: string): Model | undefined;
  /** Includes the ids of unreadable records. */
  getIds(): string[];
  save(model: Model): void;
  /** No effect when the record has been removed. */
  update(id: string, changes: Partial<Model>): void;
  remove(id: string): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createModelRecords(storage: KeyValueStorage): ModelRecords {
  const collection = createRecordCollection(storage, 'model', modelSchema);
  const models = new Map(collection.readMany().map(model => [model.id, model]));
  const changeEmitter = createEmitter();

  function save(model: Model): void {
    // Memory changes first, so that a download still pauses when the disk is too full for the write.
    models.set(model.id, model);
    changeEmitter.emit();
    collection.save(model);
  }

  return {
    getAll: () => [...models.values()],
    get: id => models.get(id),
    getIds: collection.getIds,
    save,
    update(id, changes) {
      const model = models.get(id);
      if (model !== undefined) {
        save({ ...model, ...changes });
      }
    },
    remove(id) {
      collection.remove(id);
      models.delete(id);
      changeEmitter.emit();
    },
    subscribe: changeEmitter.subscribe,
  };
}
