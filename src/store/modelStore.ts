import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createCatalogModel,
  validateCatalog,
} from '../services/models/catalog';
import { mergeModels } from '../services/models/modelList';
import { createModelRecords } from '../services/models/modelRecords';
import type { Model } from '../types/model';
import type { StoreContext } from './storeContext';

export interface ModelState {
  models: Model[];
}

export function createModelStore({
  services,
}: StoreContext): StoreApi<ModelState> {
  const addedAt = new Date(services.clock.getTime()).toISOString();
  const catalogModels = validateCatalog(services.config.bundledCatalog).map(
    entry => createCatalogModel(entry, addedAt),
  );
  return createStore<ModelState>(() => ({
    models: mergeModels(
      createModelRecords(services.storage).getAll(),
      catalogModels,
    ),
  }));
}
