// Renders the launcher icons, the notification icon and the splash logo from assets/logo.svg.
import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { encodeOpaquePng } from './icons/encodeOpaquePng.mts';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Cloche/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];
const IOS_ICON_PIXELS = 1024;
const IOS_ICON_BACKGROUND = '#0F1214';
const SPLASH_LOGO_POINTS = 128;

const darkLogo = readFileSync('assets/logo.svg', 'utf8');
const lightLogo = darkLogo
  .replaceAll('#569CD6', '#0051AE')
  .replaceAll('#73C991', '#19693D');
const monochromeLogo = darkLogo.replace(/#[0-9A-F]{6}/g, '#FFFFFF');

/** Sizes in density-independent pixels. The system masks the canvas, so each logo fits its safe circle. */
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    svg: darkLogo,
    canvasSize: 108,
    logoSize: 54,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    svg: monochromeLogo,
    canvasSize: 108,
    logoSize: 54,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    svg: monochromeLogo,
    canvasSize: 24,
    logoSize: 24,
  },
  {
    type: 'drawable',
    name: 'splash_logo',
    svg: lightLogo,
    canvasSize: 288,
    logoSize: SPLASH_LOGO_POINTS,
  },
  {
    type: 'drawable-night',
    name: 'splash_logo',
    svg: darkLogo,
    canvasSize: 288,
    logoSize: SPLASH_LOGO_POINTS,
  },
];

function renderCentered(
  svg: string,
  canvasPixels: number,
  logoPixels: number,
  background?: string,
): RenderedImage {
  const offset = (canvasPixels - logoPixels) / 2;
  const logo = svg.replace(
    '<svg',
    `<svg x="${offset}" y="${offset}" width="${logoPixels}" height="${logoPixels}"`,
  );
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasPixels}" height="${canvasPixels}">${logo}</svg>`;
  return new Resvg(canvas, {
    background,
    font: { loadSystemFonts: false },
  }).render();
}

function writeImage(path: string, png: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, png);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { type, name, svg, canvasSize, logoSize } of ANDROID_IMAGES) {
    const image = renderCentered(svg, canvasSize * scale, logoSize * scale);
    writeImage(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      image.asPng(),
    );
  }
}

for (const scale of IOS_SCALES) {
  const pixels = SPLASH_LOGO_POINTS * scale;
  for (const [theme, svg] of Object.entries({
    light: lightLogo,
    dark: darkLogo,
  })) {
    writeImage(
      `${IOS_ASSETS}/SplashLogo.imageset/${theme}@${scale}x.png`,
      renderCentered(svg, pixels, pixels).asPng(),
    );
  }
}

const icon = renderCentered(
  darkLogo,
  IOS_ICON_PIXELS,
  IOS_ICON_PIXELS * 0.75,
  IOS_ICON_BACKGROUND,
);
writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  encodeOpaquePng(icon.pixels, IOS_ICON_PIXELS),
);
