import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ScrollView } from 'react-native';
import type { CommandEntry } from '../../store/commandLog';
import { ScreenScroll } from '../layout/ScreenScroll';

interface CommandScrollProps {
  latestEntry: CommandEntry<unknown> | undefined;
  children: ReactNode;
}

/** Follows a new command and its outcome. It stays in place when the user works on an earlier card. */
export function CommandScroll({
  latestEntry,
  children,
}: CommandScrollProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const followedEntryRef = useRef<CommandEntry<unknown>>(undefined);
  const isAtEndRef = useRef(true);

  function followLatestEntry(): void {
    if (isAtEndRef.current || followedEntryRef.current !== latestEntry) {
      followedEntryRef.current = latestEntry;
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScreenScroll
      ref={scrollRef}
      onContentSizeChange={followLatestEntry}
      onLayout={followLatestEntry}
      scrollEventThrottle={16}
      onScroll={({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }) => {
        isAtEndRef.current =
          contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      }}
    >
      {children}
    </ScreenScroll>
  );
}
