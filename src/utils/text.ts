import { Buffer } from 'buffer';

export function decodeUtf8(bytes: Uint8Array): string {
  return Buffer.from(bytes)
    .toString('utf8')
    .replace(/^\uFEFF/, '');
}

export function encodeUtf8(text: string): Uint8Array {
  return Buffer.from(text, 'utf8');
}

/** Replaces each lone surrogate with U+FFFD. encodeURIComponent and llama.cpp's JSON parser throw on one. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(
    /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g,
    match => (match.length === 2 ? match : '\ufffd'),
  );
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
  // NFC joins Hangul and kana again, so that a match index stays valid in `text`.
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}
