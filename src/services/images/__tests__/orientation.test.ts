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

/** A JPEG header whose only segment holds a big-endian TIFF directory with the Orientation tag. */
function createJpegHeader(orientation) {
  const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Uint8Array.from(
    Buffer.from(
      `ffd8 ffe1 0022 457869660000 ${tiff} ffd9`.replaceAll(' ', ''),
      'hex',
    ),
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
  async orientation => {
    const transform = await readUprightTransform(createJpegHeader(orientation));

    expect(applyTransform(STORED_PIXELS[orientation], transform)).toEqual(
      UPRIGHT_PIXELS,
    );
  },
);

test('leaves a file without EXIF data as it is', async () => {
  expect(await readUprightTransform(Uint8Array.of(1, 2, 3))).toEqual({
    isMirrored: false,
    rotationDegrees: 0,
  });
});
