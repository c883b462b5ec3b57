import type { TransportResponse } from '../../src/types/platform';
import type { Connect } from './transport';

/**
 * A browser follows redirects, hides some headers and refuses to send others.
 * The request and the head of the response therefore travel as JSON: the
 * request in the body of a POST, and the head in this header.
 */
export const RESPONSE_HEAD_HEADER = 'x-response-head';

/** Sends every request to the local server at `serverUrl`, whatever its host. */
export function createServerConnect(serverUrl: string): Connect {
  return async (request, signal) => {
    const response = await fetch(serverUrl, {
      method: 'POST',
      body: JSON.stringify(request),
      signal,
    });
    const head: TransportResponse = JSON.parse(
      decodeURIComponent(response.headers.get(RESPONSE_HEAD_HEADER) ?? ''),
    );
    const reader = response.body?.getReader();
    return {
      ...head,
      readChunk: async () => (await reader?.read())?.value ?? null,
    };
  };
}
