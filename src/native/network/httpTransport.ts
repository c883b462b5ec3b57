import BlobUtil from 'react-native-blob-util';
import type {
  HttpTransport,
  TransportRequest,
  TransportResponse,
} from '../../types/platform';
import { subscribeToAbort } from '../../utils/abort';
import { getAbsolutePath } from '../files/appDirectory';

const PROGRESS_INTERVAL_MS = 100;
const CANCEL_INTERVAL_MS = 100;
/** blob-util reads a body with this prefix as a file reference, and uploads the file. */
const FILE_REFERENCE_PREFIX = 'ReactNativeBlobUtil-';

function toLowerCaseNames(
  headers: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The request was aborted');
  }
}

/** Settles only after the native writer has closed the file, also when `signal` aborts. */
async function sendRequest(
  request: TransportRequest,
): Promise<TransportResponse> {
  const { method, url, headers, body, signal } = request;
  throwIfAborted(signal);
  if (body?.startsWith(FILE_REFERENCE_PREFIX)) {
    throw new Error(
      `The request body must not start with ${FILE_REFERENCE_PREFIX}`,
    );
  }

  const task = BlobUtil.config({
    path: getAbsolutePath(request.destinationPath),
    overwrite: true,
    // An iOS background task follows redirects regardless; App Transport Security keeps them on https.
    followRedirect: false,
    IOSBackgroundTask: request.isBackgroundAllowed,
  }).fetch(method, url, headers, body);
  task.progress({ interval: PROGRESS_INTERVAL_MS }, receivedBytes =>
    request.onProgress(receivedBytes),
  );

  let cancelTimer: ReturnType<typeof setInterval> | undefined;
  const unsubscribe = subscribeToAbort(signal, () => {
    task.cancel();
    // iOS registers a task asynchronously, and ignores a cancellation that arrives earlier.
    cancelTimer = setInterval(() => task.cancel(), CANCEL_INTERVAL_MS);
  });

  try {
    const response = (await task).info();
    throwIfAborted(signal);
    return {
      status: response.status,
      headers: toLowerCaseNames(response.headers),
    };
  } finally {
    unsubscribe();
    clearInterval(cancelTimer);
  }
}

export const nativeTransport: HttpTransport = { send: sendRequest };
