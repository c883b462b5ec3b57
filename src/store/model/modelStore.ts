import { createStore, type StoreApi } from 'zustand/vanilla';
import { removeOrphanFiles } from '../../services/models/modelFiles';
import { mergeModels } from '../../services/models/modelList';
import { createModelRecords } from '../../services/models/modelRecords';
import type { StoreContext } from '../storeContext';
import { createCatalogSlice } from './catalogSlice';
import { createDownloadSlice } from './downloadSlice';
import { createImportSlice } from './importSlice';
import type { ModelState } from './modelState';

export function createModelStore(context: StoreContext): StoreApi<ModelState> {
  const { storage, fileSystem } = context.services;
  const records = createModelRecords(storage);
  const store = createStore<ModelState>((set, _get, api) => {
    const catalog = createCatalogSlice(context, set);
    return {
      ...catalog,
      ...createDownloadSlice(context, records, api),
      ...createImportSlice(context, records, api),
      models: mergeModels(records.getAll(), catalog.catalogModels),
    };
  });

  function updateModels(): void {
    store.setState(({ catalogModels }) => ({
      models: mergeModels(records.getAll(), catalogModels),
    }));
  }

  records.subscribe(updateModels);
  store.subscribe((state, previousState) => {
    if (state.catalogModels !== previousState.catalogModels) {
      updateModels();
    }
  });
  removeOrphanFiles(fileSystem, records.getIds).catch(
    context.notices.getState().showError,
  );
  return store;
}
