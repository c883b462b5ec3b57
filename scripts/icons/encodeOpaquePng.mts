import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_NONE = 0;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** Encodes a square RGBA image as an RGB PNG. The App Store rejects an icon with an alpha channel. */
export function encodeOpaquePng(rgba: Uint8Array, edgePixels: number): Buffer {
  const rgb = rgba.filter((_, index) => index % 4 !== 3);
  const rowBytes = edgePixels * 3;
  const scanlines = Array.from({ length: edgePixels }, (_, row) =>
    Buffer.concat([
      Buffer.of(FILTER_NONE),
      rgb.subarray(row * rowBytes, (row + 1) * rowBytes),
    ]),
  );
  const header = Buffer.concat([
    encodeUint32(edgePixels),
    encodeUint32(edgePixels),
    Buffer.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0),
  ]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
