export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = {
  tag: 6,
  button: 8,
  panel: 12,
  message: 14,
  composer: 16,
  sheet: 20,
  full: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
/** Below the status bar, at font scale 1. */
export const APP_BAR_HEIGHT = 60;
export const ICON_STROKE_WIDTH = 1.9;
export const DISABLED_OPACITY = 0.45;

export const MOTION = {
  pressScale: 0.97,
  pressMs: 110,
  fadeMs: 180,
  /** Delay between the entrances of neighbouring tiles. */
  staggerMs: 40,
  sheetOpenMs: 300,
  sheetCloseMs: 240,
  /** A bar or ring moving to its value. */
  progressMs: 320,
  pulseMs: 520,
} as const;
