import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { TransportResponse } from './platform';

export const networkLogEntrySchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  host: z.string(),
  purpose: z.enum([
    'modelDownload',
    'catalog',
    'wikipedia',
    'thumbnail',
    'skillManifest',
    'skillTool',
  ]),
  /** Consecutive requests of a model download share one entry. */
  requestCount: z.int().positive(),
  receivedBytes: z.int().nonnegative(),
  hasFailed: z.boolean(),
});
export type NetworkLogEntry = z.infer<typeof networkLogEntrySchema>;
export type RequestPurpose = NetworkLogEntry['purpose'];

export interface RequestPolicy {
  purpose: RequestPurpose;
  /** Awaited before every request, redirects included. Throw to refuse the host. */
  authorizeHost?: (host: string) => Promise<void>;
}

export interface FileRequest extends RequestPolicy {
  url: string;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
  destinationPath: string;
  maxBytes: number;
  /** Limit for each request of a redirect chain. */
  timeoutMs?: number;
  /** Limit for the foreground time without a received byte. */
  stallTimeoutMs?: number;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export interface FileResponse extends TransportResponse {
  /** The URL that answered, after redirects. */
  url: string;
  sizeBytes: number;
}

/**
 * The only way to the network: https only, redirects checked one by one, and
 * every request logged. It rejects with an AppError whose code is `offline`,
 * `invalidUrl`, `insecureUrl`, `urlWithCredentials`, `requestTimeout`, `connectionFailed`,
 * `responseTooLarge`, `tooManyRedirects` or `cancelled`. An HTTP error status
 * is no rejection.
 */
export interface NetworkClient {
  /** Leaves no file behind when it rejects. */
  fetchToFile(request: FileRequest): Promise<FileResponse>;
  /**
   * An axios instance on `fetchToFile` that enforces `timeout` and
   * `maxContentLength`. `response.data` is the body as text, without a byte
   * order mark, and `response.request.responseURL` the URL that answered.
   */
  createApiClient(policy: RequestPolicy): AxiosInstance;
}
