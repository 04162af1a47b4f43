import { once } from 'node:events';
import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createDevEnvironment } from '../../dev/environment.ts';
import { InMemoryMediaStorage } from '../../dev/InMemoryMediaStorage.ts';
import { createApp } from '../../src/app.ts';
import { openDatabase } from '../../src/config/database.ts';
import { createHttpServer } from '../../src/httpServer.ts';
import { createAccessToken } from '../../src/services/account/accessToken.service.ts';

export const TEST_START_TIME = '2027-01-08T12:00:00.000Z';

/** Returns an AppContext with an empty in-memory database and a clock that only `setNow` changes. */
export function createTestContext(overrides = {}) {
  let now = new Date(TEST_START_TIME);
  return {
    environment: createDevEnvironment({ PHOTO_DIRECTORY: undefined }),
    database: openDatabase(':memory:'),
    mediaStorage: new InMemoryMediaStorage(),
    logger: pino({ level: 'error' }),
    getNow: () => now,
    setNow: (time) => {
      now = new Date(time);
    },
    ...overrides,
  };
}

/** Serves the app on a loopback port until the test ends. Client paths are relative to /api/v1. */
export async function startTestServer(context = createTestContext()) {
  const server = createHttpServer(createApp(context)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const origin = `http://127.0.0.1:${server.address().port}`;
  const createClient = () => supertest.agent(`${origin}/api/v1`);
  return {
    context,
    origin,
    guestClient: createClient(),
    /** The access token is issued at the context's current time and lasts 15 minutes. */
    createCustomerClient: (customer) =>
      createClient().auth(createAccessToken(context, customer.id), { type: 'bearer' }),
  };
}
