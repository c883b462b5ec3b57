/** Red, green and blue of a `#RRGGBB` colour, from 0 to 255. */
export function parseHexColor(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** A translucent version of a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/** The opaque colour that results from drawing `foreground` at `opacity` over `background`. */
export function blendColors(
  foreground: string,
  background: string,
  opacity: number,
): string {
  const backgroundChannels = parseHexColor(background);
  const channels = parseHexColor(foreground).map(
    (value, index) =>
      value * opacity + backgroundChannels[index]! * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
