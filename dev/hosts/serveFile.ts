import {
  REPRESENTED_LENGTH_HEADER,
  type HostRequest,
  type HostResponse,
} from './hostHandler';

export function parseRange(
  header = '',
): { start: number; last: number } | null {
  const match = /^bytes=(\d+)-(\d*)$/.exec(header);
  return (
    match && {
      start: Number(match[1]),
      last: match[2] ? Number(match[2]) : Infinity,
    }
  );
}

/**
 * Answers with `bytes`, honouring `Range` and the request's fault. With a
 * `sizeBytes` above `bytes.length`, offsets and lengths are those of the larger
 * file, and each range maps to its share of `bytes`. Consecutive ranges still
 * join into exactly `bytes`, so the digest holds.
 */
export function serveFile(
  { headers, fault }: HostRequest,
  bytes: Uint8Array,
  sizeBytes = bytes.length,
): HostResponse {
  const range = parseRange(headers.range);
  const start = range?.start ?? 0;
  const end = Math.min((range?.last ?? Infinity) + 1, sizeBytes);
  if (range !== null && start >= sizeBytes) {
    return {
      status: 416,
      headers: { 'content-range': `bytes */${sizeBytes}` },
    };
  }

  const ending = fault?.kind === 'wrongChecksum' ? undefined : fault?.kind;
  const sentEnd = fault && ending ? Math.min(fault.offsetBytes, end) : end;
  const getIndex = (offset: number): number =>
    Math.round((offset / sizeBytes) * bytes.length);
  const body = bytes.subarray(getIndex(start), getIndex(sentEnd));
  return {
    status: range === null ? 200 : 206,
    headers: {
      'content-type': 'application/octet-stream',
      'accept-ranges': 'bytes',
      ...(range && {
        'content-range': `bytes ${start}-${end - 1}/${sizeBytes}`,
      }),
      ...(sizeBytes !== bytes.length && {
        [REPRESENTED_LENGTH_HEADER]: String(sentEnd - start),
      }),
    },
    body: fault?.kind === 'wrongChecksum' ? body.map(byte => ~byte) : body,
    ending,
  };
}
