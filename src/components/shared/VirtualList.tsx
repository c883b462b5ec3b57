import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useContext, type ReactElement, type Ref } from 'react';
import { SheetContext } from './sheetContext';

/** A FlashList for a screen, or for a Sheet with the variant `list`. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const isInSheet = useContext(SheetContext) !== null;
  const SheetScrollView = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise an item that is added at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={isInSheet ? SheetScrollView : undefined}
      {...props}
    />
  );
}
