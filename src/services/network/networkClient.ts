import type {
  FileRequest,
  FileResponse,
  NetworkClient,
} from '../../types/network';
import type { AppServices } from '../../types/services';
import { throwIfAborted } from '../../utils/abort';
import { AppError } from '../../utils/appError';
import { parseHttpsUrl } from '../../utils/url';
import { createApiClient } from './apiClient';
import type { NetworkLog } from './networkLog';
import { createOfflineError, sendRequest } from './sendRequest';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];
/** Any other header may be a credential that is meant for the first host only. */
const CROSS_HOST_HEADERS = [
  'accept',
  'accept-encoding',
  'content-type',
  'range',
  'user-agent',
];

function createRedirectRequest(
  request: FileRequest,
  status: number,
  location: string,
): FileRequest {
  const url = parseHttpsUrl(location, request.url);
  const isSameHost = url.host === parseHttpsUrl(request.url).host;
  const headers = Object.entries(request.headers ?? {}).filter(
    ([name]) => isSameHost || CROSS_HOST_HEADERS.includes(name.toLowerCase()),
  );
  const redirected = {
    ...request,
    url: url.href,
    headers: Object.fromEntries(headers),
  };
  return METHOD_PRESERVING_STATUSES.includes(status)
    ? redirected
    : { ...redirected, method: 'GET', body: undefined };
}

export function createNetworkClient(
  services: AppServices,
  log: NetworkLog,
  createTemporaryPath: () => string,
): NetworkClient {
  const { fileSystem, network, device, config } = services;
  const userAgent = `Cloche/${device.appVersion}${config.contactUrl && ` (${config.contactUrl})`}`;

  async function followRedirects(
    request: FileRequest,
    redirectCount: number,
  ): Promise<FileResponse> {
    const { host, href } = parseHttpsUrl(request.url);
    if (redirectCount > MAX_REDIRECT_COUNT) {
      throw new AppError(
        'tooManyRedirects',
        `More than ${MAX_REDIRECT_COUNT} redirects, last host=${host}`,
        { host },
      );
    }
    if (!network.getStatus().isOnline) {
      throw createOfflineError();
    }
    await request.authorizeHost?.(host);
    throwIfAborted(request.signal);
    // The transport gets the serialized URL, so that its parser cannot read another host than the one checked.
    const response = await sendRequest(services, log, host, {
      ...request,
      url: href,
    });
    const { location } = response.headers;
    if (
      location === undefined ||
      !REDIRECT_STATUSES.includes(response.status)
    ) {
      return response;
    }
    await fileSystem.remove(request.destinationPath);
    return followRedirects(
      createRedirectRequest(request, response.status, location),
      redirectCount + 1,
    );
  }

  async function fetchToFile(request: FileRequest): Promise<FileResponse> {
    try {
      return await followRedirects(
        {
          ...request,
          headers: { ...request.headers, 'User-Agent': userAgent },
        },
        0,
      );
    } catch (error) {
      await fileSystem.remove(request.destinationPath);
      throw error;
    }
  }

  return {
    fetchToFile,
    createApiClient: policy =>
      createApiClient({ fetchToFile, fileSystem, createTemporaryPath }, policy),
  };
}
