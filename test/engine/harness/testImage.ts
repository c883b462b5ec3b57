import { Resvg } from '@resvg/resvg-js';

/** A 4:3 PNG. A width of 1,024 gives Gemma 4's largest image, about 270 tokens. */
export function createTestImage(color = 'green', width = 384): Uint8Array {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 3">
    <rect width="4" height="3" fill="${color}"/>
    <circle cx="1.5" cy="1.5" r="1" fill="white"/>
  </svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}
