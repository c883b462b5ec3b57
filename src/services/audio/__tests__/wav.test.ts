import { encodeWav } from '../wav';

test('writes the header of 16 kHz, 16-bit mono PCM before little-endian samples', () => {
  const hex = Buffer.from(encodeWav(Int16Array.of(1, -2))).toString('hex');

  expect(hex).toBe(
    [
      '52494646',
      '28000000',
      '57415645',
      '666d7420',
      '10000000',
      '0100',
      '0100',
      '803e0000',
      '007d0000',
      '0200',
      '1000',
      '64617461',
      '04000000',
      '0100',
      'feff',
    ].join(''),
  );
});

test('writes only the samples of a view into a larger buffer', () => {
  const file = encodeWav(Int16Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...file.subarray(44)]).toEqual([2, 0, 3, 0]);
});
