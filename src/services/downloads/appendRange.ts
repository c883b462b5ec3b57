import { createHttpError } from '../../api/httpError';
import type { FileResponse } from '../../types/network';
import { AppError } from '../../utils/appError';
import { parseHttpsUrl } from '../../utils/url';
import type { DownloadContext } from './downloadContext';

const STALL_TIMEOUT_MS = 30_000;
/** The body of a redirect or an error page can be longer than the last range of a file. */
const MIN_RESPONSE_LIMIT_BYTES = 64_000;

export interface RangeRequest {
  url: string;
  partialPath: string;
  /** Equals the size of the partial file. */
  startByte: number;
  byteCount: number;
  fileSizeBytes: number;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

function createRangeError(url: string, detail: string): AppError {
  return new AppError('unexpectedRange', detail, {
    host: parseHttpsUrl(url).host,
  });
}

/** Throws unless the body holds the file's bytes from `startByte` on. */
function assertRangeResponse(
  { status, headers, sizeBytes, url }: FileResponse,
  { startByte, fileSizeBytes }: RangeRequest,
): void {
  if (status >= 400) {
    throw createHttpError(url, status);
  }
  if (status === 200 && startByte === 0 && sizeBytes === fileSizeBytes) {
    return;
  }
  const expectedRange = `bytes ${startByte}-${startByte + sizeBytes - 1}/${fileSizeBytes}`;
  const actualRange = headers['content-range'];
  if (status !== 206 || actualRange !== expectedRange) {
    throw createRangeError(
      url,
      `Expected 206 with Content-Range="${expectedRange}", actual: ${status} with "${actualRange}"`,
    );
  }
}

/**
 * Downloads one range to a temporary file and appends it only after it has
 * been checked, because a file cannot be truncated after a wrong body.
 */
export async function appendRange(
  context: DownloadContext,
  request: RangeRequest,
): Promise<void> {
  const { fileSystem } = context.services;
  const { url, partialPath, startByte, byteCount } = request;
  const rangePath = context.createTemporaryPath();
  try {
    const response = await context.networkClient.fetchToFile({
      purpose: 'modelDownload',
      url,
      headers: {
        Range: `bytes=${startByte}-${startByte + byteCount - 1}`,
        'Accept-Encoding': 'identity',
      },
      destinationPath: rangePath,
      maxBytes: Math.max(byteCount, MIN_RESPONSE_LIMIT_BYTES),
      stallTimeoutMs: STALL_TIMEOUT_MS,
      signal: request.signal,
      onProgress: request.onProgress,
    });
    assertRangeResponse(response, request);
    await fileSystem.appendFile(rangePath, partialPath);

    // iOS reports no write error. A short write leaves a valid prefix, from which the retry continues.
    const expectedSize = startByte + response.sizeBytes;
    const actualSize = await fileSystem.getSize(partialPath);
    if (actualSize !== expectedSize) {
      throw new AppError(
        'saveFailed',
        `Size after append: expected=${expectedSize}, actual=${actualSize}`,
      );
    }
  } catch (error) {
    const isRangeIgnored =
      error instanceof AppError && error.code === 'responseTooLarge';
    throw isRangeIgnored
      ? createRangeError(url, `The response exceeds byteCount=${byteCount}`)
      : error;
  } finally {
    await fileSystem.remove(rangePath);
  }
}
