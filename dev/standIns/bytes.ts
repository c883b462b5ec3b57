import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export { concatBytes } from '@noble/hashes/utils.js';

/** A string is encoded as UTF-8. */
export function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : content;
}

export function computeSha256(content: string | Uint8Array): string {
  return bytesToHex(sha256(toBytes(content)));
}
