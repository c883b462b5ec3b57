export const BYTES_PER_MB = 1_000_000;
export const BYTES_PER_GB = 1_000_000_000;

/** Decimal units, as the storage settings of both platforms show them. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 999.5 * BYTES_PER_MB) {
    return `${(byteCount / BYTES_PER_GB).toFixed(1)} GB`;
  }
  if (byteCount >= 999_500) {
    return `${Math.round(byteCount / BYTES_PER_MB)} MB`;
  }
  return byteCount >= 1000
    ? `${Math.round(byteCount / 1000)} KB`
    : `${byteCount} B`;
}

/** For example "0.3 s". */
export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

/** For example "24.6 tok/s". */
export function formatTokenRate(tokensPerSec: number): string {
  return `${tokensPerSec.toFixed(tokensPerSec < 100 ? 1 : 0)} tok/s`;
}
