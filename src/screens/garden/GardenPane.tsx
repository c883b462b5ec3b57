import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { GardenBoard } from './GardenBoard';
import {
  SCORE_HEADER_HEIGHT,
  SCORE_ICON_SIZE,
  ScoreHeader,
} from './ScoreHeader';
import { useGardenPlayback } from './useGardenPlayback';

const MIN_BOARD_SIZE = 216;
const MIN_LANDSCAPE_BOARD_SIZE = 168;
/** The pane's height changes on every frame of the keyboard's animation; the board follows in steps. */
const HEIGHT_STEP = 24;

interface GardenPaneProps {
  /** Height to keep visible below the board. */
  reservedHeight: number;
  /** When the board and `children` do not both fit: true scrolls to `children`, and false to the board. */
  areChildrenPreferred?: boolean;
  children: ReactNode;
}

/** The score and the largest board that fits, so that the garden stays in view above the keyboard. */
export function GardenPane({
  reservedHeight,
  areChildrenPreferred = false,
  children,
}: GardenPaneProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const playback = useGardenPlayback();
  const { pageMargin, isShort } = useBreakpoint();
  const windowSize = useWindowDimensions();
  const [paneWidth, setPaneWidth] = useState(windowSize.width);
  const [paneHeight, setPaneHeight] = useState(windowSize.height);

  function measurePane({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPaneWidth(layout.width);
    setPaneHeight(Math.floor(layout.height / HEIGHT_STEP) * HEIGHT_STEP);
  }

  function scrollToPreferredPart(): void {
    if (areChildrenPreferred) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  const freeWidth = paneWidth - 2 * pageMargin;
  const freeHeight =
    paneHeight - pageMargin - SCORE_HEADER_HEIGHT - SPACING.md - reservedHeight;
  const boardSize = Math.max(
    isShort ? MIN_LANDSCAPE_BOARD_SIZE : MIN_BOARD_SIZE,
    Math.min(freeWidth, freeHeight),
  );
  const scorePosition = {
    x: (boardSize - freeWidth + SCORE_ICON_SIZE) / 2,
    y: -SPACING.md - SCORE_HEADER_HEIGHT / 2,
  };

  return (
    <ScreenScroll
      ref={scrollRef}
      onLayout={measurePane}
      onContentSizeChange={scrollToPreferredPart}
    >
      <ScoreHeader
        garden={playback.garden}
        pendingPoints={
          playback.step?.move.kind === 'harvest'
            ? playback.step.changes.length
            : 0
        }
      />
      <GardenBoard
        playback={playback}
        size={boardSize}
        scorePosition={scorePosition}
      />
      {children}
    </ScreenScroll>
  );
}
