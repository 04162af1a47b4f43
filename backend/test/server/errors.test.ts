import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createTestContext, startTestServer } from '../support/testServer.ts';

it('answers an unknown route with a JSON 404', async () => {
  const { guestClient } = await startTestServer();

  const response = await guestClient.get('/unknown');

  expect([response.status, response.body.code]).toEqual([404, 'ROUTE_NOT_FOUND']);
});

it('answers malformed JSON with a 400', async () => {
  const { guestClient } = await startTestServer();

  const response = await guestClient.post('/events').type('json').send('{"name":');

  expect([response.status, response.body.code]).toEqual([400, 'INVALID_REQUEST']);
});

it('answers a body over the limit with a 413', async () => {
  const { guestClient } = await startTestServer();

  const response = await guestClient.post('/events').send({ name: 'x'.repeat(200_000) });

  expect([response.status, response.body.code]).toEqual([413, 'BODY_TOO_LARGE']);
});

it('hides the cause of an unexpected error from the client', async () => {
  const context = createTestContext({ logger: pino({ level: 'silent' }) });
  const { guestClient } = await startTestServer(context);
  context.database.$client.close();

  const response = await guestClient.post('/events').send({ name: 'app_opened' });

  expect(response.status).toBe(500);
  expect(response.body.message).not.toContain('database');
});
