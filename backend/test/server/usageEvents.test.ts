import { expect, it } from 'vitest';
import { usageCounts } from '../../src/models/usageCount.model.ts';
import { startTestServer } from '../support/testServer.ts';

it('stores only a daily count for each event name', async () => {
  const { context, guestClient } = await startTestServer();

  await guestClient.post('/events').send({ name: 'app_opened' }).expect(204);
  await guestClient.post('/events').send({ name: 'app_opened' }).expect(204);

  expect(context.database.select().from(usageCounts).all()).toEqual([
    { date: '2027-01-08', eventName: 'app_opened', eventCount: 2 },
  ]);
});

it('counts an event on its London date', async () => {
  const { context, guestClient } = await startTestServer();
  context.setNow('2027-06-30T23:30:00Z');

  await guestClient.post('/events').send({ name: 'app_opened' });

  expect(context.database.select().from(usageCounts).get().date).toBe('2027-07-01');
});

it('rejects an unknown event name and reports its value', async () => {
  const { guestClient } = await startTestServer();

  const response = await guestClient.post('/events').send({ name: 'searched_for_opal' });

  expect(response.status).toBe(400);
  expect(response.body.message).toContain('body.name = "searched_for_opal"');
});

it('rejects an event that carries an identifier', async () => {
  const { guestClient } = await startTestServer();

  const response = await guestClient.post('/events').send({ name: 'app_opened', deviceId: 'abc' });

  expect(response.status).toBe(400);
});
