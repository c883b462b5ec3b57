import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';
import { useFollowEnd } from '../../components/chat/useFollowEnd';
import { useAppContext, useAppStore } from '../../hooks/useAppContext';

interface ResultScroll {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  onResultLayout: (event: LayoutChangeEvent) => void;
}

/** Follows a run that was just started, and scrolls to the top of a saved run or a comparison when it opens. */
export function useResultScroll(): ResultScroll {
  const { promptLab } = useAppContext().stores;
  const shownRunIds = useAppStore('promptLab', state => state.shownRunIds);
  const ref = useRef<ScrollView>(null);
  const resultTopRef = useRef(0);
  /** Stays true past the end of the run, when its footer appears. */
  const isFollowingRunRef = useRef(false);
  const { listProps, startFollowing } = useFollowEnd(
    useCallback(() => {
      if (isFollowingRunRef.current) {
        ref.current?.scrollToEnd({ animated: false });
      }
    }, []),
  );

  // The editor must stay in view while it is used.
  useEffect(
    () =>
      promptLab.subscribe(
        (state, previous) =>
          (isFollowingRunRef.current &&= state.draft === previous.draft),
      ),
    [promptLab],
  );

  useEffect(() => {
    const { liveRun } = promptLab.getState();
    isFollowingRunRef.current =
      liveRun !== null && shownRunIds.includes(liveRun.id);
    if (isFollowingRunRef.current) {
      startFollowing();
    } else if (shownRunIds.length > 0) {
      ref.current?.scrollTo({ y: resultTopRef.current });
    }
  }, [promptLab, shownRunIds, startFollowing]);

  return {
    // `onLayout` is left out: the keyboard opens for the editor, and must not scroll it away.
    scrollProps: {
      ...listProps,
      onLayout: undefined,
      ref,
      scrollEventThrottle: 32,
    },
    onResultLayout: ({ nativeEvent }) =>
      (resultTopRef.current = nativeEvent.layout.y),
  };
}
