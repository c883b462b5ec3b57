import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement } from 'react';
import { SheetContext } from './sheetContext';

/** A FlashList for a screen, or for a Sheet with the variant `list`. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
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
