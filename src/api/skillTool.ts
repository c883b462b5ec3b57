import type { NetworkClient } from '../types/network';
import { AppError } from '../utils/appError';
import { parseHttpsUrl } from '../utils/url';
import { createHttpError } from './httpError';

const TOOL_TIMEOUT_MS = 15_000;
const MAX_TOOL_RESPONSE_BYTES = 256_000;

export interface SkillToolRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/** Removes the indentation of JSON, which costs tokens. Parsing it instead would round long numbers. */
function compactJson(text: string): string {
  return text.replace(/\n\s*/g, '');
}

/** `authorizeHost` is awaited before the request and before each redirect. */
export async function sendToolRequest(
  networkClient: NetworkClient,
  { method, url, headers, body }: SkillToolRequest,
  authorizeHost: (host: string) => Promise<void>,
  signal: AbortSignal,
): Promise<{ host: string; text: string }> {
  const response = await networkClient
    .createApiClient({ purpose: 'skillTool', authorizeHost })
    .request<string>({
      method,
      url,
      headers,
      data: body,
      timeout: TOOL_TIMEOUT_MS,
      maxContentLength: MAX_TOOL_RESPONSE_BYTES,
      validateStatus: null,
      signal,
    });
  const { host, href } = parseHttpsUrl(response.request.responseURL);
  if (response.status < 200 || response.status >= 300) {
    throw createHttpError(href, response.status);
  }
  if (response.data.includes('\0')) {
    throw new AppError(
      'toolResponseNotText',
      `The response of host=${host} is binary`,
      { host },
    );
  }
  const isJson = String(response.headers['content-type']).includes('json');
  return {
    host,
    text: (isJson ? compactJson(response.data) : response.data).trim(),
  };
}
