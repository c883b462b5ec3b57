import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import type { NetworkClient } from '../types/network';
import type { Clock } from '../types/platform';
import { waitForTimeout } from '../utils/abort';
import { AppError } from '../utils/appError';
import { parseJson } from '../utils/json';
import { truncateText } from '../utils/text';
import { encodeUrlComponent } from '../utils/url';
import { createHttpError } from './httpError';

export const WIKIPEDIA_HOST = 'en.wikipedia.org';
export const WIKIPEDIA_SEARCH_URL = `https://${WIKIPEDIA_HOST}/w/rest.php/v1/search/page?limit=3&q=`;
const SUMMARY_URL = `https://${WIKIPEDIA_HOST}/api/rest_v1/page/summary/`;
const ARTICLE_URL = `https://${WIKIPEDIA_HOST}/wiki/`;

const WIKIPEDIA_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 256_000;
const MAX_THUMBNAIL_BYTES = 2_000_000;
/** The search endpoint refuses longer queries. */
const MAX_QUERY_LENGTH = 300;
/** A longer `Retry-After` fails the lookup instead of delaying the reply. */
const MAX_RETRY_DELAY_MS = 5000;

const searchSchema = z.object({
  pages: z.array(z.object({ key: z.string(), title: z.string() })),
});

const summarySchema = z.object({
  type: z.string().optional(),
  titles: z.object({ normalized: z.string() }).optional(),
  extract: z.string().trim().default(''),
  thumbnail: z.object({ source: z.string() }).nullish(),
});

export interface WikipediaArticle {
  title: string;
  extract: string;
  url: string;
  thumbnailUrl?: string;
}

export interface WikipediaClient {
  /** The best search result that has an extract and is no disambiguation page, or null. */
  findArticle(
    query: string,
    signal: AbortSignal,
  ): Promise<WikipediaArticle | null>;
}

async function authorizeWikimediaHost(host: string): Promise<void> {
  if (!/\.wiki[pm]edia\.org$/.test(host)) {
    throw new AppError(
      'toolDomainDenied',
      `host=${host} does not belong to Wikimedia`,
      { host },
    );
  }
}

function parseBody<Body>(text: string, schema: z.ZodType<Body>): Body {
  const body = parseJson(text, schema);
  if (body === undefined) {
    throw new AppError(
      'wikipediaResponseInvalid',
      'The Wikipedia response does not match its schema',
    );
  }
  return body;
}

/** `Retry-After` holds seconds or an HTTP date. */
function getRetryTimeMs(response: AxiosResponse, nowMs: number): number {
  const header = String(response.headers['retry-after']);
  return /^\d+$/.test(header)
    ? nowMs + Number(header) * 1000
    : Date.parse(header) || nowMs + MAX_RETRY_DELAY_MS;
}

export function createWikipediaClient(
  networkClient: NetworkClient,
  clock: Clock,
): WikipediaClient {
  let retryTimeMs = 0;

  async function sendRequest(
    url: string,
    signal: AbortSignal,
  ): Promise<AxiosResponse<string>> {
    const delayMs = retryTimeMs - clock.getTime();
    if (delayMs > MAX_RETRY_DELAY_MS) {
      throw new AppError(
        'wikipediaRateLimited',
        `Rate limited for delayMs=${delayMs}`,
      );
    }
    if (delayMs > 0) {
      await waitForTimeout(delayMs, signal);
    }
    const response = await networkClient
      .createApiClient({
        purpose: 'wikipedia',
        authorizeHost: authorizeWikimediaHost,
      })
      .get<string>(url, {
        timeout: WIKIPEDIA_TIMEOUT_MS,
        maxContentLength: MAX_RESPONSE_BYTES,
        validateStatus: null,
        signal,
      });
    retryTimeMs =
      response.status === 429 ? getRetryTimeMs(response, clock.getTime()) : 0;
    return response;
  }

  async function fetchJson<Body>(
    url: string,
    schema: z.ZodType<Body>,
    signal: AbortSignal,
  ): Promise<Body> {
    const firstResponse = await sendRequest(url, signal);
    const { status, data } =
      firstResponse.status === 429
        ? await sendRequest(url, signal)
        : firstResponse;
    if (status !== 200) {
      throw createHttpError(url, status);
    }
    return parseBody(data, schema);
  }

  return {
    async findArticle(query, signal) {
      const searchUrl =
        WIKIPEDIA_SEARCH_URL +
        encodeUrlComponent(truncateText(query, MAX_QUERY_LENGTH));
      const { pages } = await fetchJson(searchUrl, searchSchema, signal);
      for (const page of pages) {
        const encodedKey = encodeUrlComponent(page.key);
        const { type, titles, extract, thumbnail } = await fetchJson(
          SUMMARY_URL + encodedKey,
          summarySchema,
          signal,
        );
        if (type !== 'disambiguation' && extract !== '') {
          const title = titles?.normalized ?? page.title;
          return {
            title,
            extract,
            url: ARTICLE_URL + encodedKey,
            thumbnailUrl: thumbnail?.source,
          };
        }
      }
      return null;
    },
  };
}

/** After a rejection, `destinationPath` may hold an error page. */
export async function fetchThumbnail(
  networkClient: NetworkClient,
  url: string,
  destinationPath: string,
  signal: AbortSignal,
): Promise<void> {
  const { status } = await networkClient.fetchToFile({
    purpose: 'thumbnail',
    authorizeHost: authorizeWikimediaHost,
    url,
    destinationPath,
    maxBytes: MAX_THUMBNAIL_BYTES,
    timeoutMs: WIKIPEDIA_TIMEOUT_MS,
    signal,
  });
  if (status !== 200) {
    throw createHttpError(url, status);
  }
}
