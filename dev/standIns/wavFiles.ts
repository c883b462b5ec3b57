import { Buffer } from 'buffer';

export interface WavFormat {
  sampleRate: number;
  channelCount: number;
  bitsPerSample: number;
}

export interface WavOptions extends Partial<WavFormat> {
  durationSec: number;
  /** Returns a sample from -1 to 1. */
  getSample?(timeSec: number, channelIndex: number): number;
}

export interface WavContent extends WavFormat {
  frameCount: number;
  readSample(frameIndex: number, channelIndex: number): number;
}

const HEADER_BYTES = 44;
const FORMAT_FLOAT = 3;

/** A hum whose loudness rises and falls like syllables and phrases. */
export function getSpeechLikeSample(timeSec: number): number {
  const syllables = Math.abs(
    Math.sin(timeSec * 7.3) * Math.sin(timeSec * 2.9 + 1),
  );
  const phrases = 0.6 + 0.4 * Math.sin(timeSec * 1.1);
  return (
    (0.01 + 0.5 * syllables * phrases) * Math.sin(2 * Math.PI * 180 * timeSec)
  );
}

/** A PCM file as another app would save it; 16 kHz, mono and 16 bits unless `options` differ. */
export function createWavFile(options: WavOptions): Uint8Array {
  const {
    durationSec,
    sampleRate = 16_000,
    channelCount = 1,
    bitsPerSample = 16,
    getSample = getSpeechLikeSample,
  } = options;
  const sampleBytes = bitsPerSample / 8;
  const sampleCount = Math.round(durationSec * sampleRate) * channelCount;
  const file = Buffer.alloc(HEADER_BYTES + sampleCount * sampleBytes);
  file.write('RIFF....WAVEfmt ', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(channelCount, 22);
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * channelCount * sampleBytes, 28);
  file.writeUInt16LE(channelCount * sampleBytes, 32);
  file.writeUInt16LE(bitsPerSample, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);
  const maxValue = 2 ** (bitsPerSample - 1) - 1;
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = getSample(
      Math.floor(index / channelCount) / sampleRate,
      index % channelCount,
    );
    file.writeIntLE(
      Math.round(sample * maxValue),
      HEADER_BYTES + index * sampleBytes,
      sampleBytes,
    );
  }
  return new Uint8Array(file);
}

function findChunk(file: Buffer, chunkId: string): Buffer {
  for (let offset = 12; offset + 8 <= file.length;) {
    const size = file.readUInt32LE(offset + 4);
    if (file.toString('ascii', offset, offset + 4) === chunkId) {
      return file.subarray(offset + 8, offset + 8 + size);
    }
    offset += 8 + size + (size % 2);
  }
  throw new Error(`The file has no WAV chunk with id=${chunkId}`);
}

export function parseWavFile(bytes: Uint8Array): WavContent {
  const file = Buffer.from(bytes);
  const format = findChunk(file, 'fmt ');
  const data = findChunk(file, 'data');
  const isFloat = format.readUInt16LE(0) === FORMAT_FLOAT;
  const channelCount = format.readUInt16LE(2);
  const bitsPerSample = format.readUInt16LE(14);
  const sampleBytes = bitsPerSample / 8;
  const fullScale = 2 ** (bitsPerSample - 1);
  return {
    sampleRate: format.readUInt32LE(4),
    channelCount,
    bitsPerSample,
    frameCount: Math.floor(data.length / sampleBytes / channelCount),
    readSample(frameIndex, channelIndex) {
      const offset = (frameIndex * channelCount + channelIndex) * sampleBytes;
      if (isFloat) {
        return data.readFloatLE(offset);
      }
      // 8-bit PCM is unsigned.
      return (
        (sampleBytes === 1
          ? data.readUInt8(offset) - fullScale
          : data.readIntLE(offset, sampleBytes)) / fullScale
      );
    },
  };
}
