import { useCallback, useMemo, useRef, useState } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewProps,
} from 'react-native';

/** Scrolling down to within this distance of the end resumes following. */
const END_DISTANCE = 48;
/** Absorbs the rounding of scroll offsets. */
const OFFSET_TOLERANCE = 2;
const FRAME_MS = 16;

interface FollowEnd {
  /** Spread into the list. */
  listProps: Pick<
    ScrollViewProps,
    | 'scrollEventThrottle'
    | 'onScroll'
    | 'onScrollBeginDrag'
    | 'onScrollEndDrag'
    | 'onContentSizeChange'
    | 'onLayout'
  >;
  /** The list is not following, and content lies below the viewport. */
  isAwayFromEnd: boolean;
  startFollowing(): void;
  stopFollowing(): void;
}

/** Keeps a list at its end while its content grows or the keyboard opens, until the user scrolls up. */
export function useFollowEnd(scrollToEnd: () => void): FollowEnd {
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const scroll = useRef({
    isFollowing: true,
    isDragging: false,
    offset: 0,
    contentHeight: 0,
    viewportHeight: 0,
    viewportWidth: 0,
  }).current;

  const updateAwayState = useCallback(() => {
    const distance =
      scroll.contentHeight - scroll.viewportHeight - scroll.offset;
    setIsAwayFromEnd(!scroll.isFollowing && distance > END_DISTANCE);
  }, [scroll]);

  const followResize = useCallback(() => {
    if (scroll.isFollowing && !scroll.isDragging) {
      scrollToEnd();
    }
    updateAwayState();
  }, [scroll, scrollToEnd, updateAwayState]);

  const listProps = useMemo<FollowEnd['listProps']>(
    () => ({
      // A scroll upwards is found by comparing consecutive offsets, so none may be skipped.
      scrollEventThrottle: FRAME_MS,
      onScroll({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }: NativeSyntheticEvent<NativeScrollEvent>) {
        const distance =
          contentSize.height - layoutMeasurement.height - contentOffset.y;
        // After a rotation the list corrects its own offset while the rows are measured again.
        const isScrolledUp =
          contentOffset.y < scroll.offset &&
          layoutMeasurement.width === scroll.viewportWidth;
        // Shrinking content also lowers the offset, but leaves the list at its end.
        if (isScrolledUp && distance > OFFSET_TOLERANCE) {
          scroll.isFollowing = false;
        } else if (distance <= END_DISTANCE) {
          scroll.isFollowing = true;
        }
        scroll.offset = contentOffset.y;
        scroll.contentHeight = contentSize.height;
        scroll.viewportHeight = layoutMeasurement.height;
        scroll.viewportWidth = layoutMeasurement.width;
        updateAwayState();
      },
      onScrollBeginDrag() {
        scroll.isDragging = true;
      },
      onScrollEndDrag() {
        scroll.isDragging = false;
      },
      onContentSizeChange(_width, height) {
        // Without this, an offset that shrinking content clamped would later read as a scroll upwards.
        scroll.offset = Math.min(
          scroll.offset,
          Math.max(0, height - scroll.viewportHeight),
        );
        scroll.contentHeight = height;
        followResize();
      },
      onLayout(event) {
        scroll.viewportHeight = event.nativeEvent.layout.height;
        followResize();
      },
    }),
    [scroll, followResize, updateAwayState],
  );

  const startFollowing = useCallback(() => {
    scroll.isFollowing = true;
    followResize();
  }, [scroll, followResize]);

  const stopFollowing = useCallback(() => {
    scroll.isFollowing = false;
  }, [scroll]);

  return { listProps, isAwayFromEnd, startFollowing, stopFollowing };
}
