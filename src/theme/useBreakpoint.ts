import { useWindowDimensions } from 'react-native';
import { SPACING } from './tokens';

const WIDE_MIN_WIDTH = 700;
const EXTRA_WIDE_MIN_WIDTH = 1100;
const NARROW_MAX_WIDTH = 300;
const SHORT_MAX_HEIGHT = 480;

export interface Breakpoint {
  width: number;
  /** From 700 points: there is room for two panes. */
  isWide: boolean;
  /** Large text on a small window: stack what would stand side by side. */
  isNarrow: boolean;
  /** A phone in landscape: leave out what is not essential. */
  isShort: boolean;
  isLandscape: boolean;
  tileColumnCount: 2 | 3 | 4;
  pageMargin: number;
}

export function useBreakpoint(): Breakpoint {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH;
  const wideColumnCount = width >= EXTRA_WIDE_MIN_WIDTH ? 4 : 3;
  return {
    width,
    isWide,
    isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
    isLandscape: width > height,
    tileColumnCount: isWide ? wideColumnCount : 2,
    pageMargin: isWide ? SPACING.xl : SPACING.lg,
  };
}
