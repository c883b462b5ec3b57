import { MAX_CATALOG_BYTES } from '../types/catalog';
import type { NetworkClient } from '../types/network';
import { AppError } from '../utils/appError';
import { parseHttpsUrl } from '../utils/url';

const CATALOG_TIMEOUT_MS = 15_000;

/** Resolves with the unvalidated body. */
export async function fetchCatalogText(
  networkClient: NetworkClient,
  address: string,
  signal: AbortSignal,
): Promise<string> {
  const { href, host } = parseHttpsUrl(address);
  const { status, data } = await networkClient
    .createApiClient({ purpose: 'catalog' })
    .get<string>(href, {
      timeout: CATALOG_TIMEOUT_MS,
      maxContentLength: MAX_CATALOG_BYTES,
      validateStatus: null,
      signal,
    });
  if (status !== 200) {
    throw new AppError(
      'httpError',
      `Catalog request: expected status=200, actual=${status}`,
      { host, status },
    );
  }
  return data;
}
