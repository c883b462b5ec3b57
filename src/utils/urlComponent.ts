import { Buffer } from 'buffer';

/** Like encodeURIComponent, which throws on a lone surrogate; the UTF-8 round trip replaces it with U+FFFD. */
export function encodeUrlComponent(text: string): string {
  return encodeURIComponent(Buffer.from(text, 'utf8').toString('utf8'));
}
