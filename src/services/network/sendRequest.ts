import type { FileRequest, FileResponse } from '../../types/network';
import type { AppServices } from '../../types/services';
import { subscribeToAbort } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import { formatBytes } from '../../utils/format';
import type { NetworkLog } from './networkLog';

/** The status is unknown while bytes arrive, and a redirect or an error page may be larger than `maxBytes`. */
const ERROR_PAGE_ALLOWANCE_BYTES = 1_000_000;

export function createOfflineError(): AppError {
  return new AppError('offline', 'The device has no network connection');
}

function createTooLargeError(maxBytes: number, contentType = ''): AppError {
  // A limit such as 65,536 bytes is known to users as 64 KB.
  const limit =
    maxBytes % 1024 === 0 && maxBytes < 1_000_000
      ? `${maxBytes / 1024} KB`
      : formatBytes(maxBytes);
  return new AppError(
    'responseTooLarge',
    `The response exceeds maxBytes=${maxBytes}`,
    { limit, contentType },
  );
}

/** One logged exchange with `host`, ended by a timeout, the size limit, a lost connection or the caller's signal. */
export async function sendRequest(
  { transport, network, lifecycle, device, fileSystem }: AppServices,
  log: NetworkLog,
  host: string,
  request: FileRequest,
): Promise<FileResponse> {
  const { url, destinationPath, maxBytes, timeoutMs, stallTimeoutMs } = request;
  const controller = new AbortController();
  let abortCause: AppError | undefined;
  let receivedBytes = 0;
  let hasFailed = true;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function abortWithCause(cause: AppError): void {
    abortCause ??= cause;
    controller.abort();
  }

  function abortWithTimeout(): void {
    abortWithCause(
      new AppError(
        'requestTimeout',
        `Timeout for host=${host} after receivedBytes=${receivedBytes}`,
        { host },
      ),
    );
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    // iOS suspends JavaScript in the background while the system continues the transfer.
    const isSuspended = device.platform === 'ios' && !lifecycle.isForeground();
    if (stallTimeoutMs !== undefined && !isSuspended) {
      stallTimer = setTimeout(abortWithTimeout, stallTimeoutMs);
    }
  }

  const recordOutcome = log.recordRequest(host, request.purpose);
  const timeoutTimer =
    timeoutMs === undefined
      ? undefined
      : setTimeout(abortWithTimeout, timeoutMs);
  restartStallTimer();
  const subscriptions = [
    subscribeToAbort(request.signal, () =>
      abortWithCause(new AppError('cancelled', 'The request was aborted')),
    ),
    network.subscribe(
      status => !status.isOnline && abortWithCause(createOfflineError()),
    ),
    lifecycle.subscribeToForeground(restartStallTimer),
  ];

  try {
    const response = await transport.send({
      url,
      method: request.method ?? 'GET',
      headers: request.headers ?? {},
      body: request.body,
      destinationPath,
      isBackgroundAllowed: request.purpose === 'modelDownload',
      signal: controller.signal,
      onProgress(byteCount) {
        receivedBytes = byteCount;
        restartStallTimer();
        if (byteCount > maxBytes + ERROR_PAGE_ALLOWANCE_BYTES) {
          abortWithCause(createTooLargeError(maxBytes));
        } else {
          request.onProgress?.(Math.min(byteCount, maxBytes));
        }
      },
    });
    receivedBytes = (await fileSystem.getSize(destinationPath)) ?? 0;
    if (response.status < 300 && receivedBytes > maxBytes) {
      throw createTooLargeError(maxBytes, response.headers['content-type']);
    }
    hasFailed = response.status >= 400;
    return { ...response, url, sizeBytes: receivedBytes };
  } catch (cause) {
    const transportError = new AppError(
      'connectionFailed',
      toAppError(cause).message,
      { host },
    );
    throw abortCause ?? (cause instanceof AppError ? cause : transportError);
  } finally {
    clearTimeout(timeoutTimer);
    clearTimeout(stallTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    recordOutcome(receivedBytes, hasFailed);
  }
}
