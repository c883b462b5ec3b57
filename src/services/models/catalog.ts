import { z } from 'zod';
import {
  catalogSchema,
  MAX_CATALOG_ENTRIES,
  type CatalogEntry,
} from '../../types/catalog';
import type { Model } from '../../types/model';
import type { KeyValueStorage } from '../../types/platform';
import { AppError } from '../../utils/appError';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { getModelFilePath } from './modelFiles';

const cachedCatalogSchema = z.object({
  entries: catalogSchema,
  refreshedAt: z.iso.datetime(),
});
export type CachedCatalog = z.infer<typeof cachedCatalogSchema>;

export function createCatalogCache(
  storage: KeyValueStorage,
): StoredValue<CachedCatalog> {
  return createStoredValue(storage, 'catalog', cachedCatalogSchema);
}

/** Validates parsed JSON. The error names the first failing entry and field. */
export function validateCatalog(value: unknown): CatalogEntry[] {
  if (!Array.isArray(value) || value.length === 0) {
    throw new AppError(
      'catalogNotList',
      'Expected the catalog to be a non-empty JSON array',
    );
  }
  if (value.length > MAX_CATALOG_ENTRIES) {
    throw new AppError(
      'catalogTooLong',
      `entryCount=${value.length} exceeds limit=${MAX_CATALOG_ENTRIES}`,
      {
        entryCount: value.length,
        limit: MAX_CATALOG_ENTRIES,
      },
    );
  }
  const result = catalogSchema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [entryIndex, ...fieldPath] = result.error.issues[0]?.path ?? [];
  throw new AppError('catalogInvalidEntry', z.prettifyError(result.error), {
    position: Number(entryIndex) + 1,
    field: fieldPath.join('.') || 'id',
  });
}

export function parseCatalog(text: string): CatalogEntry[] {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new AppError(
      /^\s*</.test(text) ? 'catalogIsWebPage' : 'catalogNotJson',
      String(error),
    );
  }
  return validateCatalog(value);
}

/** The model that `entry` describes, in the state `absent`. */
export function createCatalogModel(
  entry: CatalogEntry,
  addedAt: string,
): Model {
  return {
    ...entry,
    source: 'catalog',
    fileUri: getModelFilePath(entry.id, 'weights'),
    checksum: entry.files.find(file => file.role === 'weights')?.sha256,
    files: entry.files.map(file => ({
      ...file,
      path: getModelFilePath(entry.id, file.role),
    })),
    state: 'absent',
    downloadProgress: 0,
    addedAt,
  };
}
