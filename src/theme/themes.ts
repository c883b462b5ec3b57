import type { Task } from '../types/model';
import { applyOpacity, blendColors } from './color';
import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Colors,
  type Palette,
} from './palettes';

/** Every task is also the name of its accent. */
export type AccentName =
  Task | 'primary' | 'neutral' | 'reasoning' | 'success' | 'warning' | 'error';

export interface Accent {
  /** Text and icons. */
  color: string;
  /** Background of a filled control, under `colors.onAccent`. */
  fill: string;
  /** Translucent background of circles and pills. */
  tint: string;
  /** Opaque background of a tinted panel. */
  surface: string;
  border: string;
}

/** A colour of text or of an icon. */
export type Tone = AccentName | 'text' | 'muted' | 'overline' | 'onAccent';

export interface Theme {
  /** For system parts only, such as the keyboard and the status bar. */
  scheme: 'light' | 'dark';
  colors: Colors;
  accents: Record<AccentName, Accent>;
}

const SURFACE_OPACITY = 0.07;
const BORDER_OPACITY = 0.38;

function createTheme(
  scheme: Theme['scheme'],
  { colors, hues, primaryFill, tintOpacity }: Palette,
): Theme {
  const createAccent = (color: string, fill = color): Accent => ({
    color,
    fill,
    tint: applyOpacity(color, tintOpacity),
    surface: blendColors(color, colors.panel, SURFACE_OPACITY),
    border: applyOpacity(color, BORDER_OPACITY),
  });
  return {
    scheme,
    colors,
    accents: {
      primary: createAccent(hues.blue, primaryFill),
      neutral: createAccent(colors.muted),
      reasoning: createAccent(hues.purple),
      success: createAccent(hues.green),
      warning: createAccent(hues.yellow),
      error: createAccent(hues.red),
      skills: createAccent(hues.purple),
      chat: createAccent(hues.blue, primaryFill),
      image: createAccent(hues.orange),
      audio: createAccent(hues.teal),
      promptLab: createAccent(hues.yellow),
      actions: createAccent(hues.cyan),
      garden: createAccent(hues.green),
    },
  };
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: createTheme('light', LIGHT_PALETTE),
  dark: createTheme('dark', DARK_PALETTE),
};

export function getToneColor({ colors, accents }: Theme, tone: Tone): string {
  return tone in accents
    ? accents[tone as AccentName].color
    : colors[tone as keyof Colors];
}
