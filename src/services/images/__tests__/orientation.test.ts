import { readUprightTransform } from '../orientation';

const UPRIGHT_PIXELS = ['abc', 'def'];

/** How a camera stores UPRIGHT_PIXELS for each value of the Orientation tag, from the EXIF standard's table. */
const STORED_PIXELS = {
  1: ['abc', 'def'],
  2: ['cba', 'fed'],
  3: ['fed', 'cba'],
  4: ['def', 'abc'],
  5: ['ad', 'be', 'cf'],
  6: ['cf', 'be', 'ad'],
  7: ['fc', 'eb', 'da'],
  8: ['da', 'eb', 'fc'],
};

/** The bytes, in hexadecimal, that precede the EXIF block in each format. */
const PREFIXES = {
  JPEG: 'ffd8 ffe1 0022 457869660000',
  PNG: '89504e470d0a1a0a 0000001a 65584966',
  WebP: '52494646 26000000 57454250 45584946 1a000000',
  HEIC: '0000000c 66747970 68656963 457869660000',
};

/** The start of a file whose EXIF block is a big-endian TIFF directory with the Orientation tag. */
function createFileStart(format, orientation) {
  const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Uint8Array.from(
    Buffer.from(`${PREFIXES[format]} ${tiff}`.replaceAll(' ', ''), 'hex'),
  );
}

function applyTransform(rows, { isMirrored, rotationDegrees }) {
  let pixels = rows.map(row => (isMirrored ? [...row].reverse() : [...row]));
  for (let degrees = 0; degrees < rotationDegrees; degrees += 90) {
    pixels = pixels[0].map((_pixel, column) =>
      pixels.map(row => row[column]).reverse(),
    );
  }
  return pixels.map(row => row.join(''));
}

test.each(Object.keys(STORED_PIXELS))(
  'turns a photo with orientation %s upright',
  orientation => {
    const transform = readUprightTransform(
      createFileStart('JPEG', orientation),
    );

    expect(applyTransform(STORED_PIXELS[orientation], transform)).toEqual(
      UPRIGHT_PIXELS,
    );
  },
);

test('leaves a file without EXIF data as it is', () => {
  expect(readUprightTransform(Uint8Array.of(1, 2, 3))).toEqual({
    isMirrored: false,
    rotationDegrees: 0,
  });
});

test.each(['PNG', 'WebP'])('reads the orientation of a %s file', format => {
  expect(readUprightTransform(createFileStart(format, 6)).rotationDegrees).toBe(
    90,
  );
});

test('leaves the rotation of a HEIC file to the decoder', () => {
  expect(readUprightTransform(createFileStart('HEIC', 6)).rotationDegrees).toBe(
    0,
  );
});

test('leaves a file with a truncated EXIF block as it is', () => {
  const fileStart = createFileStart('JPEG', 6).slice(0, 16);

  expect(readUprightTransform(fileStart).rotationDegrees).toBe(0);
});
