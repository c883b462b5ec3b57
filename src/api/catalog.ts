import { MAX_CATALOG_BYTES } from '../types/catalog';
import type { NetworkClient } from '../types/network';
import { parseHttpsUrl } from '../utils/url';
import { createHttpError } from './httpError';

const CATALOG_TIMEOUT_MS = 15_000;

/** Resolves with the unvalidated body. */
export async function fetchCatalogText(
  networkClient: NetworkClient,
  address: string,
  signal: AbortSignal,
): Promise<string> {
  const { href } = parseHttpsUrl(address);
  const { status, data } = await networkClient
    .createApiClient({ purpose: 'catalog' })
    .get<string>(href, {
      timeout: CATALOG_TIMEOUT_MS,
      maxContentLength: MAX_CATALOG_BYTES,
      validateStatus: null,
      signal,
    });
  if (status !== 200) {
    throw createHttpError(href, status);
  }
  return data;
}
