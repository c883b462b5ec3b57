import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { RESPONSE_HEAD_HEADER } from '../standIns/serverConnect';
import {
  routeRequest,
  type HostHandler,
  type HostRequest,
} from './hostHandler';

// The preview's page has another port. Everything served here is generated sample data.
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': RESPONSE_HEAD_HEADER,
};

export interface HostServer {
  /** For `createServerConnect`. */
  url: string;
  close(): Promise<void>;
}

function createRequestListener(handlers: HostHandler[]): RequestListener {
  return async (incoming, outgoing) => {
    try {
      const request: HostRequest = JSON.parse(await text(incoming));
      const {
        status,
        headers = {},
        body = '',
        ending,
      } = routeRequest(handlers, { ...request, url: new URL(request.url) });
      outgoing.writeHead(200, {
        ...CORS_HEADERS,
        [RESPONSE_HEAD_HEADER]: encodeURIComponent(
          JSON.stringify({ status, headers }),
        ),
      });
      outgoing.flushHeaders();
      outgoing.write(body);
      if (ending === undefined) {
        outgoing.end();
      } else if (ending === 'drop') {
        outgoing.socket?.end();
      }
    } catch (error) {
      outgoing.writeHead(400).end(String(error));
    }
  };
}

/** Serves `handlers` over HTTP on a free port of 127.0.0.1. */
export async function startHostServer(
  handlers: HostHandler[],
): Promise<HostServer> {
  const server = createServer(createRequestListener(handlers)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
