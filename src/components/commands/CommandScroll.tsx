import {
  useCallback,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ScrollView } from 'react-native';
import { useFollowEnd } from '../chat/useFollowEnd';
import { ScreenScroll } from '../layout/ScreenScroll';

interface CommandScrollProps {
  /** A change scrolls to the end, even after the user has scrolled up. */
  latestEntryId: string | undefined;
  children: ReactNode;
}

export function CommandScroll({
  latestEntryId,
  children,
}: CommandScrollProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollToEnd = useCallback(
    () => scrollRef.current?.scrollToEnd({ animated: false }),
    [],
  );
  const { listProps, startFollowing } = useFollowEnd(scrollToEnd);
  useEffect(startFollowing, [latestEntryId, startFollowing]);

  return (
    <ScreenScroll ref={scrollRef} {...listProps}>
      {children}
    </ScreenScroll>
  );
}
