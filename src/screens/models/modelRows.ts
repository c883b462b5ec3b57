import { isModelTooLarge } from '../../services/models/memoryFit';
import type { Model } from '../../types/model';
import { chunkItems } from '../../utils/chunkItems';
import { normalizeForSearch } from '../../utils/text';

export const MODEL_FILTERS = ['all', 'installed', 'imported'] as const;
export type ModelFilter = (typeof MODEL_FILTERS)[number];

const SECTION_NAMES = ['installed', 'downloading', 'catalog'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

const SECTION_BY_STATE: Record<Model['state'], SectionName> = {
  ready: 'installed',
  downloading: 'downloading',
  failed: 'downloading',
  absent: 'catalog',
};

export type ModelRow =
  | { kind: 'heading'; key: SectionName }
  | { kind: 'models'; key: string; models: Model[] };

interface RowOptions {
  filter: ModelFilter;
  query: string;
  columnCount: number;
  totalMemoryBytes: number;
}

function matchesFilter(model: Model, filter: ModelFilter): boolean {
  return {
    all: true,
    installed: model.state !== 'absent',
    imported: model.source === 'imported',
  }[filter];
}

/** The list's rows: a heading for each section that has models, then its models with the too large ones last. */
export function buildModelRows(
  models: Model[],
  { filter, query, columnCount, totalMemoryBytes }: RowOptions,
): ModelRow[] {
  const searchText = normalizeForSearch(query.trim());
  const getRank = (model: Model): number =>
    Number(isModelTooLarge(model, totalMemoryBytes));
  const visibleModels = models
    .filter(
      model =>
        matchesFilter(model, filter) &&
        (searchText === '' ||
          normalizeForSearch(model.name).includes(searchText)),
    )
    .sort((first, second) => getRank(first) - getRank(second));

  return SECTION_NAMES.flatMap((sectionName): ModelRow[] => {
    const sectionModels = visibleModels.filter(
      model => SECTION_BY_STATE[model.state] === sectionName,
    );
    const rows = chunkItems(sectionModels, columnCount).map(
      (rowModels): ModelRow => ({
        kind: 'models',
        key: `model/${rowModels[0]?.id}`,
        models: rowModels,
      }),
    );
    return rows.length === 0
      ? []
      : [{ kind: 'heading', key: sectionName }, ...rows];
  });
}
