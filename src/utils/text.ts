import { Buffer } from 'buffer';

export function decodeUtf8(bytes: Uint8Array): string {
  return Buffer.from(bytes)
    .toString('utf8')
    .replace(/^\uFEFF/, '');
}

export function encodeUtf8(text: string): Uint8Array {
  return Buffer.from(text, 'utf8');
}

/** Cuts `text` to `maxLength` code points, never inside a surrogate pair, and marks the cut. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  if (codePoints.length <= maxLength) {
    return text;
  }
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

/** Folds letter case and accents, so that a search for "cafe" finds "Café". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
