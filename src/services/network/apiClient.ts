import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { NetworkClient, RequestPolicy } from '../../types/network';
import type { FileSystem } from '../../types/platform';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/text';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BYTES = 1_000_000;

interface ApiClientDependencies {
  fetchToFile: NetworkClient['fetchToFile'];
  fileSystem: FileSystem;
  createTemporaryPath(): string;
}

/** axios's own adapter ignores `maxContentLength` on React Native and follows every redirect, so this one replaces it. */
export function createApiClient(
  { fetchToFile, fileSystem, createTemporaryPath }: ApiClientDependencies,
  policy: RequestPolicy,
): AxiosInstance {
  const adapter: AxiosAdapter = async config => {
    const destinationPath = createTemporaryPath();
    const maxBytes = config.maxContentLength ?? DEFAULT_MAX_BYTES;
    const { status, headers, url, sizeBytes } = await fetchToFile({
      ...policy,
      url: axios.getUri(config),
      method: config.method === 'post' ? 'POST' : 'GET',
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      destinationPath,
      maxBytes,
      timeoutMs: config.timeout,
      signal: config.signal as AbortSignal | undefined,
    });
    try {
      const data =
        sizeBytes === 0
          ? ''
          : decodeUtf8(await fileSystem.readBytes(destinationPath));
      return {
        data,
        status,
        statusText: '',
        headers,
        config,
        request: { responseURL: url },
      };
    } finally {
      await fileSystem.remove(destinationPath);
    }
  };

  const client = axios.create({
    adapter,
    timeout: DEFAULT_TIMEOUT_MS,
    maxContentLength: DEFAULT_MAX_BYTES,
    transformResponse: [],
  });
  client.interceptors.response.use(undefined, error => {
    throw axios.isCancel(error)
      ? new AppError('cancelled', 'The request was aborted')
      : error;
  });
  return client;
}
