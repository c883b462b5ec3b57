import type { NetworkClient } from '../types/network';
import { MAX_SKILL_BYTES } from '../types/skill';
import { AppError, toAppError } from '../utils/appError';
import { parseHttpsUrl } from '../utils/url';
import { createHttpError } from './httpError';

const SKILL_TIMEOUT_MS = 15_000;
/** Far above any error page, for hosts that ignore `Range`. */
const MAX_PROBE_BYTES = 1_000_000;
// Object stores answer 403 for a missing key.
const MISSING_FILE_STATUSES = [403, 404, 410];

export interface SkillFileClient {
  /** Resolves with the unvalidated body and the URL that answered. */
  fetchFile(url: string): Promise<{ url: string; text: string }>;
  hasFile(url: string): Promise<boolean>;
}

/** Web pages often exceed the size limit, which is then not the cause worth naming. */
function convertFileError(cause: unknown): AppError {
  const error = toAppError(cause);
  if (!isTooLarge(error)) {
    return error;
  }
  const isHtml = String(error.values.contentType).includes('html');
  return new AppError(
    isHtml ? 'skillFileIsHtml' : 'skillTooLarge',
    error.message,
  );
}

function isTooLarge(error: unknown): boolean {
  return toAppError(error).code === 'responseTooLarge';
}

export function createSkillFileClient(
  networkClient: NetworkClient,
  allowedHosts: string[],
  signal: AbortSignal,
): SkillFileClient {
  const client = networkClient.createApiClient({
    purpose: 'skillManifest',
    async authorizeHost(host) {
      if (!allowedHosts.includes(host)) {
        throw new AppError(
          'skillLinkRedirects',
          `The link redirects to host=${host}`,
          { host },
        );
      }
    },
  });
  const config = { timeout: SKILL_TIMEOUT_MS, validateStatus: null, signal };

  return {
    async fetchFile(url) {
      const { status, data, request } = await client
        .get<string>(url, { ...config, maxContentLength: MAX_SKILL_BYTES })
        .catch(error => {
          throw convertFileError(error);
        });
      if (status === 404) {
        const { host } = parseHttpsUrl(request.responseURL);
        throw new AppError('skillNotFound', `No file at host=${host}`, {
          host,
        });
      }
      if (status !== 200) {
        throw createHttpError(request.responseURL, status);
      }
      return { url: request.responseURL, text: data };
    },
    async hasFile(url) {
      const status = await client
        .get(url, {
          ...config,
          maxContentLength: MAX_PROBE_BYTES,
          headers: { Range: 'bytes=0-0' },
        })
        .then(
          response => response.status,
          error => (isTooLarge(error) ? 200 : Promise.reject(error)),
        );
      if (status >= 400 && !MISSING_FILE_STATUSES.includes(status)) {
        throw createHttpError(url, status);
      }
      return status < 400;
    },
  };
}
