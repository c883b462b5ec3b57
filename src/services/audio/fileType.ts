import { Buffer } from 'buffer';
import type { FileSystem } from '../../types/platform';

export type AudioExtension = 'wav' | 'm4a' | 'aac' | 'mp3' | 'flac' | 'ogg';

const SIGNATURE_BYTES = 12;
const ID3_HEADER_BYTES = 10;

/** Matched against the first bytes as Latin-1. An AAC frame header differs from MP3's only in its layer bits. */
const SIGNATURES: [AudioExtension, RegExp][] = [
  ['wav', /^(RIFF|RF64).{4}WAVE/s],
  ['m4a', /^.{4}ftyp(?!hei|mif1|avif)/s],
  ['flac', /^fLaC/],
  ['ogg', /^OggS/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['mp3', /^\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd]/],
];

async function readSignature(
  fileSystem: FileSystem,
  path: string,
  offset: number,
): Promise<string> {
  const bytes = await fileSystem.readBytes(path, offset + SIGNATURE_BYTES);
  return Buffer.from(bytes.subarray(offset)).toString('latin1');
}

function matchSignature(signature: string): AudioExtension | undefined {
  return SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0];
}

/** The extension that selects the right decoder, judged by content: a picked file's name may be wrong or missing. */
export async function detectAudioExtension(
  fileSystem: FileSystem,
  path: string,
): Promise<AudioExtension | undefined> {
  const signature = await readSignature(fileSystem, path, 0);
  if (!signature.startsWith('ID3')) {
    return matchSignature(signature);
  }
  // The audio follows the tag, whose size is stored as four bytes of seven bits.
  const tagBytes = [...signature.slice(6, ID3_HEADER_BYTES)].reduce(
    (size, byte) => size * 128 + (byte.charCodeAt(0) % 128),
    0,
  );
  return (
    matchSignature(
      await readSignature(fileSystem, path, ID3_HEADER_BYTES + tagBytes),
    ) ?? 'mp3'
  );
}
