import { Buffer } from 'buffer';
import { SAMPLE_RATE } from './chunking';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** A 16 kHz, 16-bit mono WAV file. */
export function encodeWav(samples: Int16Array): Uint8Array {
  const file = Buffer.alloc(HEADER_BYTES + samples.byteLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk.
  file.writeUInt16LE(1, 20); // Integer PCM.
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.byteLength, 40);
  // WAV is little-endian, as is every supported processor.
  file.set(
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
    HEADER_BYTES,
  );
  return file;
}
