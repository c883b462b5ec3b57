import { applyOpacity } from './color';

export interface Colors {
  page: string;
  /** App bar and bottom bar. */
  bar: string;
  panel: string;
  /** Text fields, tags and the track of a segmented control. */
  raised: string;
  sheet: string;
  code: string;
  border: string;
  /** Outline of a button. */
  strongBorder: string;
  /** The empty part of a bar, ring, slider or switch. */
  track: string;
  /** The knob of a switch. */
  thumb: string;
  scrim: string;
  shadow: string;
  grid: string;
  text: string;
  /** Overline text and neutral icons. */
  overline: string;
  muted: string;
  /** Text and icons on a filled accent. */
  onAccent: string;
}

export type Hue =
  'blue' | 'purple' | 'orange' | 'teal' | 'yellow' | 'cyan' | 'green' | 'red';

export interface Palette {
  colors: Colors;
  hues: Record<Hue, string>;
  primaryFill: string;
  tintOpacity: number;
}

export const DARK_PALETTE: Palette = {
  colors: {
    page: '#1E1E1E',
    bar: '#0F1214',
    panel: '#272727',
    raised: '#2D2D2D',
    sheet: '#2D2D2D',
    code: '#17191B',
    border: '#3A3A3A',
    strongBorder: '#6B7078',
    track: '#474747',
    thumb: '#F4F6F8',
    scrim: applyOpacity('#020508', 0.74),
    shadow: applyOpacity('#000000', 0.45),
    grid: applyOpacity('#569CD6', 0.07),
    text: '#E4E4E4',
    overline: '#9CDCFE',
    muted: '#A9B0B8',
    onAccent: '#14181C',
  },
  hues: {
    blue: '#8FC3EE',
    purple: '#D7A0D2',
    orange: '#E2A98F',
    teal: '#4EC9B0',
    yellow: '#E5C36B',
    cyan: '#4FC1FF',
    green: '#73C991',
    red: '#FAA595',
  },
  primaryFill: '#569CD6',
  tintOpacity: 0.14,
};

export const LIGHT_PALETTE: Palette = {
  colors: {
    page: '#F7F9FF',
    bar: '#F7F9FF',
    panel: '#FFFFFF',
    raised: '#EBEEF5',
    sheet: '#FFFFFF',
    code: '#F1F4FA',
    border: '#D5D9E5',
    strongBorder: '#9BA2AE',
    track: '#D5D9E5',
    thumb: '#FFFFFF',
    scrim: applyOpacity('#0C121C', 0.4),
    shadow: applyOpacity('#0C121C', 0.16),
    grid: applyOpacity('#0051AE', 0.06),
    text: '#181C21',
    overline: '#424753',
    muted: '#565F69',
    onAccent: '#FFFFFF',
  },
  hues: {
    blue: '#0051AE',
    purple: '#7B3FA0',
    orange: '#A3441B',
    teal: '#0B6B60',
    yellow: '#7A5C00',
    cyan: '#00638F',
    green: '#19693D',
    red: '#BA1A1A',
  },
  primaryFill: '#0051AE',
  tintOpacity: 0.09,
};
