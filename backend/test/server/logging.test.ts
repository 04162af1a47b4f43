import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createTestContext, startTestServer } from '../support/testServer.ts';

it('logs a request without its token, query or client address', async () => {
  const logLines = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const { guestClient } = await startTestServer(createTestContext({ logger }));

  await guestClient.get('/health?email=rowan@example.com').auth('secret-token', { type: 'bearer' });

  expect(logLines.join()).toContain('"route":"/health"');
  expect(logLines.join()).not.toMatch(/secret-token|rowan|127\.0\.0\.1/);
});
