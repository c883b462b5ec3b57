import type { RecordCollection } from './recordCollection';

export interface RecordPage<Item> {
  /** Newest first. */
  records: Item[];
  hasMore: boolean;
}

/** The newest `count` records that are not among `loadedRecords`. An invalid record does not count. */
export function readOlderRecords<Item extends { id: string }>(
  collection: RecordCollection<Item>,
  loadedRecords: Item[],
  count: number,
): RecordPage<Item> {
  const loadedIds = new Set(loadedRecords.map(record => record.id));
  const unreadIds = collection.getIds().filter(id => !loadedIds.has(id));
  const records: Item[] = [];
  while (records.length < count && unreadIds.length > 0) {
    const ids = unreadIds.splice(-(count - records.length));
    records.push(...collection.readMany(ids).reverse());
  }
  return { records, hasMore: unreadIds.length > 0 };
}
