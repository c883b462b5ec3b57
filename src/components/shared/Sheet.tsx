import { useState, type ReactElement } from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

export type { SheetProps };

/**
 * A bottom sheet. Keep it mounted and switch `isOpen`. Its children mount on
 * each opening, so their state starts afresh. They render in a portal outside
 * the screen: call navigation hooks in the parent and pass callbacks down.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const [presentation, setPresentation] = useState({ isOpen: false, count: 0 });
  if (presentation.isOpen !== props.isOpen) {
    setPresentation({
      isOpen: props.isOpen,
      count: presentation.count + Number(props.isOpen),
    });
  }
  // A new modal for each opening: one that is reopened while it closes would stay hidden.
  return presentation.count === 0 ? null : (
    <SheetModal key={presentation.count} {...props} />
  );
}
