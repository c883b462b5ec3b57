import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { Model } from '../../types/model';
import type { ModelRow } from './modelRows';

function listStoredIds(models: Model[]): string[] {
  return models
    .filter(model => model.state !== 'absent')
    .map(model => model.id);
}

/** Returns the ref for the list. A new download or import enters a section that may be off screen, so the list scrolls to it. */
export function useRevealAddedModel(
  models: Model[],
  rows: ModelRow[],
): RefObject<FlashListRef<ModelRow> | null> {
  const listRef = useRef<FlashListRef<ModelRow>>(null);
  const knownIdsRef = useRef(listStoredIds(models));

  useEffect(() => {
    const storedIds = listStoredIds(models);
    const addedId = storedIds.find(id => !knownIdsRef.current.includes(id));
    knownIdsRef.current = storedIds;
    const index = rows.findIndex(
      row =>
        row.kind === 'models' && row.models.some(model => model.id === addedId),
    );
    if (index >= 0) {
      void listRef.current?.scrollToIndex({
        index,
        animated: true,
        viewPosition: 0.5,
      });
    }
  }, [models, rows]);

  return listRef;
}
