const WIDTH = 240;
const HEIGHT = 300;
const HEADER_BYTES = 54;
const BYTES_PER_PIXEL = 3;

/** Blue, green and red, as BMP stores them. `x` is measured from the centre and `y` from the ground, in heights. */
function getPixel(x: number, y: number): number[] {
  const isPlatform = [0.2, 0.38].some(level => Math.abs(y - level) < 0.009);
  const halfWidth = 0.3 * Math.exp(-4.2 * y) + (isPlatform ? 0.018 : 0);
  const isUnderArch = Math.hypot(x, y) < 0.15;
  const isTower = y < 0.92 && Math.abs(x) < halfWidth && !isUnderArch;
  return isTower ? [68, 52, 58] : [160 + 60 * y, 205 - 40 * y, 243 - 130 * y];
}

/** A tower against an evening sky, as a 24-bit BMP file. */
export function createTowerPicture(): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + WIDTH * HEIGHT * BYTES_PER_PIXEL);
  const header = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('BM'));
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER.
  header.setUint32(18, WIDTH, true);
  header.setUint32(22, HEIGHT, true);
  header.setUint16(26, 1, true); // Colour planes.
  header.setUint16(28, 8 * BYTES_PER_PIXEL, true);
  for (let index = 0; index < WIDTH * HEIGHT; index += 1) {
    const pixel = getPixel(
      ((index % WIDTH) - WIDTH / 2) / HEIGHT,
      Math.floor(index / WIDTH) / HEIGHT,
    );
    bytes.set(pixel, HEADER_BYTES + index * BYTES_PER_PIXEL);
  }
  return bytes;
}
