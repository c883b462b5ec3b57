import type {
  HttpTransport,
  NetworkMonitor,
  TransportRequest,
  TransportResponse,
} from '../../src/types/platform';
import { subscribeToAbort, waitForTimeout } from '../../src/utils/abort';
import {
  REPRESENTED_LENGTH_HEADER,
  routeRequest,
  type Fault,
  type HostHandler,
  type HostRequest,
} from '../hosts/hostHandler';
import { parseRange } from '../hosts/serveFile';
import { concatBytes, toBytes } from './bytes';
import type { MemoryFileSystem } from './memoryFileSystem';

export interface Connection extends TransportResponse {
  /** Resolves with null at the end of the body; rejects when the connection is lost. */
  readChunk(): Promise<Uint8Array | null>;
}

export type Connect = (
  request: HostRequest,
  signal: AbortSignal,
) => Promise<Connection>;

export interface TransportStandIn extends HttpTransport {
  requests: TransportRequest[];
  /** Infinite by default; assign to slow the transfer down. */
  bytesPerSec: number;
  /** Applies `fault` to the next `count` file responses whose range holds its offset. */
  addFault(fault: Fault, count?: number): void;
}

/** The device's side of a request. `connect` reaches the hosts, in the process or through the local server. */
export function createTransport(
  connect: Connect,
  fileSystem: Pick<MemoryFileSystem, 'writeBytes'>,
  network: NetworkMonitor,
): TransportStandIn {
  const faults: { fault: Fault; remainingCount: number }[] = [];

  async function receiveResponse(
    request: TransportRequest,
  ): Promise<TransportResponse> {
    const { method, body, signal } = request;
    const headers = Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    );
    const range = parseRange(headers.range);
    const scheduledFault = faults.find(
      ({ fault, remainingCount }) =>
        remainingCount > 0 &&
        range !== null &&
        range.start <= fault.offsetBytes &&
        fault.offsetBytes <= range.last,
    );
    const { readChunk, ...response } = await connect(
      {
        url: new URL(request.url),
        method,
        headers,
        body,
        fault: scheduledFault?.fault,
      },
      signal,
    );
    if (scheduledFault !== undefined && response.status === 206) {
      scheduledFault.remainingCount -= 1;
    }

    const chunks: Uint8Array[] = [];
    const representedLength = response.headers[REPRESENTED_LENGTH_HEADER];
    let receivedBytes = Number(representedLength ?? 0);
    try {
      for (
        let chunk = await readChunk();
        chunk !== null;
        chunk = await readChunk()
      ) {
        chunks.push(chunk);
        receivedBytes = Number(
          representedLength ?? receivedBytes + chunk.length,
        );
        request.onProgress(receivedBytes);
      }
    } finally {
      await fileSystem.writeBytes(
        request.destinationPath,
        concatBytes(...chunks),
        receivedBytes,
      );
    }
    if (Number.isFinite(transport.bytesPerSec)) {
      await waitForTimeout(
        (receivedBytes / transport.bytesPerSec) * 1000,
        signal,
      );
    }
    return response;
  }

  const transport: TransportStandIn = {
    requests: [],
    bytesPerSec: Infinity,
    addFault: (fault, count = 1) =>
      faults.push({ fault, remainingCount: count }),
    async send(request) {
      transport.requests.push(request);
      if (!network.getStatus().isOnline) {
        throw new Error(`Unable to resolve the host of url=${request.url}`);
      }
      const response = await receiveResponse(request);
      if (request.signal.aborted) {
        throw new Error('The request was aborted');
      }
      return response;
    },
  };
  return transport;
}

/** Calls `handlers` directly, without a socket or a timer. */
export function createInProcessConnect(handlers: HostHandler[]): Connect {
  return async (request, signal) => {
    const {
      status,
      headers = {},
      body = '',
      ending,
    } = routeRequest(handlers, request);
    const chunks = [toBytes(body)];
    return {
      status,
      headers,
      async readChunk() {
        if (chunks.length > 0 || ending === undefined) {
          return chunks.shift() ?? null;
        }
        if (ending === 'stall') {
          await new Promise<void>(resolve => subscribeToAbort(signal, resolve));
        }
        throw new Error('The connection was closed before the end of the body');
      },
    };
  };
}
