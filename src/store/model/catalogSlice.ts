import type { StoreApi } from 'zustand/vanilla';
import { fetchCatalogText } from '../../api/catalog';
import {
  createCatalogCache,
  createCatalogModel,
  parseCatalog,
  validateCatalog,
  type CachedCatalog,
} from '../../services/models/catalog';
import { getTimestamp } from '../../utils/timestamp';
import type { StoreContext } from '../storeContext';
import type { CatalogSlice, ModelState } from './modelState';

export function createCatalogSlice(
  { services, networkClient, settings, disposeSignal }: StoreContext,
  set: StoreApi<ModelState>['setState'],
): CatalogSlice {
  const cache = createCatalogCache(services.storage);

  function createCatalogState(
    cached: CachedCatalog | undefined,
  ): Pick<CatalogSlice, 'catalogModels' | 'catalogRefreshedAt'> {
    const entries =
      cached?.entries ?? validateCatalog(services.config.bundledCatalog);
    const addedAt = getTimestamp(services.clock);
    return {
      catalogModels: entries.map(entry => createCatalogModel(entry, addedAt)),
      catalogRefreshedAt: cached?.refreshedAt ?? null,
    };
  }

  return {
    ...createCatalogState(cache.read()),
    isRefreshingCatalog: false,
    async refreshCatalog(address) {
      set({ isRefreshingCatalog: true });
      try {
        const entries = parseCatalog(
          await fetchCatalogText(networkClient, address, disposeSignal),
        );
        const cached = { entries, refreshedAt: getTimestamp(services.clock) };
        cache.write(cached);
        settings.getState().updateSettings({
          catalogUrl: address === services.config.catalogUrl ? null : address,
        });
        set(createCatalogState(cached));
      } finally {
        set({ isRefreshingCatalog: false });
      }
    },
    restoreBundledCatalog() {
      cache.remove();
      settings.getState().updateSettings({ catalogUrl: null });
      set(createCatalogState(undefined));
    },
  };
}
