import { blendColors, parseHexColor } from '../color';
import { DARK_PALETTE, LIGHT_PALETTE } from '../palettes';
import { THEMES } from '../themes';

const MIN_CONTRAST = 4.5;
const SURFACE_NAMES = ['page', 'bar', 'panel', 'raised', 'sheet', 'code'];

function getLuminance(color) {
  const [red, green, blue] = parseHexColor(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

function findLowContrastPairs(textColors, backgrounds) {
  return textColors
    .flatMap(text =>
      backgrounds.map(background => ({
        text,
        background,
        contrast: getContrast(text, background),
      })),
    )
    .filter(pair => !(pair.contrast >= MIN_CONTRAST));
}

test('black on white has the contrast that WCAG defines', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s theme has a contrast of 4.5', (scheme, { tintOpacity }) => {
  const { colors } = THEMES[scheme];
  const accents = Object.values(THEMES[scheme].accents);
  const surfaces = SURFACE_NAMES.map(name => colors[name]);
  const textColors = [
    colors.text,
    colors.muted,
    colors.overline,
    ...accents.map(accent => accent.color),
  ];

  test('for every text colour on every surface', () => {
    expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  test('for every text colour on every tinted panel', () => {
    expect(
      findLowContrastPairs(
        textColors,
        accents.map(accent => accent.surface),
      ),
    ).toEqual([]);
  });

  test('for every accent on its own tint', () => {
    const pairs = accents.flatMap(({ color }) =>
      findLowContrastPairs(
        [color],
        surfaces.map(surface => blendColors(color, surface, tintOpacity)),
      ),
    );
    expect(pairs).toEqual([]);
  });

  test('for text on every filled accent', () => {
    expect(
      findLowContrastPairs(
        [colors.onAccent],
        accents.map(accent => accent.fill),
      ),
    ).toEqual([]);
  });
});
