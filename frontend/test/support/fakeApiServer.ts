import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { registerCleanup } from './cleanup';

/** A handler's result when it needs a status or headers. A string body is sent unencoded. */
export class FakeResponse {
  constructor(status, body, headers = {}) {
    Object.assign(this, { status, body, headers });
  }
}

const NOT_FOUND = new FakeResponse(404, { code: 'ROUTE_NOT_FOUND', message: 'No fake handler' });

async function readRequest(incomingMessage) {
  const { method, headers } = incomingMessage;
  const url = new URL(incomingMessage.url, 'http://localhost');
  const bodyText = await text(incomingMessage);
  return {
    route: `${method} ${url.pathname.replace('/api/v1', '')}`,
    query: Object.fromEntries(url.searchParams),
    headers,
    body: bodyText && headers['content-type']?.includes('json') ? JSON.parse(bodyText) : undefined,
  };
}

/**
 * Serves `handlers` on a loopback port until the test ends, and records each request.
 * A key is a route such as 'GET /crystals'. A value is a JSON body, a FakeResponse, or a function
 * of the request that returns either. Set `isReachable` to false to drop connections.
 */
export async function startFakeApiServer(handlers = {}) {
  const fakeApi = {
    handlers: {
      'GET /health': { status: 'ok' },
      'POST /events': new FakeResponse(204),
      ...handlers,
    },
    requests: [],
    isReachable: true,
    getRequests: (route) => fakeApi.requests.filter((request) => request.route === route),
  };

  const server = createServer(async (incomingMessage, response) => {
    const request = await readRequest(incomingMessage).catch(() => null);
    if (!request || !fakeApi.isReachable) return response.destroy();
    fakeApi.requests.push(request);
    const handler = fakeApi.handlers[request.route] ?? NOT_FOUND;
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body, headers } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());

  return Object.assign(fakeApi, { apiBaseUrl: `http://127.0.0.1:${server.address().port}/api/v1` });
}
