import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Environment } from '../../src/config/environment.ts';
import { createFakeWebsite } from './createFakeWebsite.ts';

/** Listens on the port of `WEBSITE_URL`. Returns null if it has none, as a real website's does not. */
export async function startFakeWebsite(environment: Environment): Promise<Server | null> {
  const { port } = new URL(environment.WEBSITE_URL);
  if (!port) return null;
  const backend = {
    apiUrl: `http://127.0.0.1:${environment.PORT}/api/v1`,
    apiKey: environment.WEBSITE_API_KEY,
    webhookSecret: environment.WEBSITE_WEBHOOK_SECRET,
  };
  const server = createServer(createFakeWebsite(backend, environment.DATA_DIRECTORY));
  await once(server.listen(Number(port)), 'listening');
  return server;
}
