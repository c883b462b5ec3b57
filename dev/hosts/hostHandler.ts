export interface HostRequest {
  url: URL;
  method: string;
  /** Lower-case names. */
  headers: Record<string, string>;
  body?: string;
  /** What goes wrong with this request. `serveFile` applies it. */
  fault?: Fault;
}

export interface Fault {
  kind: 'drop' | 'stall' | 'wrongChecksum';
  /** The position in the file at which it happens. */
  offsetBytes: number;
}

export interface HostResponse {
  status: number;
  /** Lower-case names. */
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** After the body, `drop` closes the connection without ending the response, and `stall` keeps it open. */
  ending?: 'drop' | 'stall';
}

/** Stands for a remote host. Returns undefined for a request that is not its own. */
export type HostHandler = (request: HostRequest) => HostResponse | undefined;

/** The number of bytes that a shortened body stands for; see `serveFile`. */
export const REPRESENTED_LENGTH_HEADER = 'x-represented-length';

export function routeRequest(
  handlers: HostHandler[],
  request: HostRequest,
): HostResponse {
  for (const handler of handlers) {
    const response = handler(request);
    if (response !== undefined) {
      return response;
    }
  }
  return {
    status: 404,
    headers: { 'content-type': 'text/plain' },
    body: 'Not found',
  };
}

export function createJsonResponse(value: unknown, status = 200): HostResponse {
  return {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8' },
    body: JSON.stringify(value),
  };
}

export function createRedirect(location: string, status = 302): HostResponse {
  return { status, headers: { location } };
}
