import { useState, type ReactElement } from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

export type { SheetProps };

/**
 * A bottom sheet. Keep it mounted and switch `isOpen`. Its children mount on
 * each opening, so their state starts afresh, and stay as they were while it
 * closes. They render in a portal: call route and focus hooks in the parent.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const [latest, setLatest] = useState({
    isOpen: false,
    openCount: 0,
    openProps: props,
  });
  if (props.isOpen && (!latest.isOpen || latest.openProps !== props)) {
    setLatest({
      isOpen: true,
      openCount: latest.openCount + Number(!latest.isOpen),
      openProps: props,
    });
  } else if (!props.isOpen && latest.isOpen) {
    setLatest({ ...latest, isOpen: false });
  }
  if (latest.openCount === 0) {
    return null;
  }
  // A new modal for each opening: one that is reopened while it closes would stay hidden.
  return (
    <SheetModal
      key={latest.openCount}
      {...latest.openProps}
      isOpen={props.isOpen}
      onAfterClose={props.onAfterClose}
    />
  );
}
