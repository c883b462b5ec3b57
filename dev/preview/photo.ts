import { Buffer } from 'buffer';

const SCENE_WIDTH = 400;
const SCENE_HEIGHT = 300;
const PIXEL_RATIO = 3;
const PETAL_COUNT = 16;

/** Fill colour and SVG path of each shape, from back to front. */
const SHAPES: [string, string][] = [
  ['#e9dfd0', 'M0 0h400v300H0z'],
  ['#b5dcf5', 'M40 14h320v216H40z'],
  [
    '#ffffff',
    'M66 70a13 13 0 0 1 16-15 18 18 0 0 1 34 3 10 10 0 0 1 3 19H74a9 9 0 0 1-8-7z',
  ],
  ['#9cc79a', 'M40 176q70-52 150-10t170-22v86H40z'],
  ['#6faa78', 'M40 204q100-34 180-6t140-8v40H40z'],
  ['#fbf8f2', 'M30 4h340v236H30zM42 16v212h96V16zM146 16v212h212V16z'],
  ['#c79a6b', 'M10 236h380l10 34H0z'],
  ['#a67a4e', 'M0 270h400v10H0z'],
  [
    '#00000026',
    'M168 258a44 6 0 1 0 88 0 44 6 0 1 0-88 0zM276 256a38 5 0 1 0 76 0 38 5 0 1 0-76 0z',
  ],
  ['#3f8a4a', 'M203 100h6v104h-6z'],
  [
    '#4fa35a',
    'M204 178q-38 2-46-32 38-4 46 32zM208 164q4-32 44-30-6 34-44 30z',
  ],
  ['#c9683f', 'M174 208h64l-9 50h-46z'],
  ['#dd7d52', 'M169 196h74v15h-74z'],
  [
    '#3d7fa6',
    'M292 232l-30-30 5-5 27 19zM334 216q26 0 22 18-3 12-20 14v-6q12-2 14-9 1-11-16-11z',
  ],
  ['#4f97c2', 'M292 208h42l4 48h-50z'],
];

/** A sunflower on a windowsill, as a JPEG data URI. */
export function drawPhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = SCENE_WIDTH * PIXEL_RATIO;
  canvas.height = SCENE_HEIGHT * PIXEL_RATIO;
  const context = canvas.getContext('2d')!;

  function fillShape(color: string, path: string): void {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }

  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  SHAPES.forEach(([color, path]) => fillShape(color, path));
  context.translate(206, 88);
  for (let index = 0; index < PETAL_COUNT; index += 1) {
    fillShape(
      index % 2 === 0 ? '#f5b722' : '#fbcf3f',
      'M0-12q-15-20 0-38 15 18 0 38z',
    );
    context.rotate((2 * Math.PI) / PETAL_COUNT);
  }
  fillShape('#5b3a1e', 'M-19 0a19 19 0 1 0 38 0 19 19 0 1 0-38 0z');
  fillShape('#744b27', 'M-11 0a11 11 0 1 0 22 0 11 11 0 1 0-22 0z');
  return canvas.toDataURL('image/jpeg');
}

export function getPhotoBytes(): Uint8Array {
  const dataUri = drawPhoto();
  return Uint8Array.from(
    Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64'),
  );
}
