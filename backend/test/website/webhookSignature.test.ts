import { createHmac } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { buildCustomerEvent, buildPointsEvent } from './support/eventFactory.ts';
import { buildWebhookHeaders, startWebsiteServer } from './support/websiteServer.ts';

const OTHER_SECRET = btoa('another webhook secret');

describe('webhook signature', () => {
  it('accepts an HMAC-SHA256 of the id, timestamp and body bytes', async () => {
    const { postWebhook, secret } = await startWebsiteServer();
    const body = JSON.stringify(buildCustomerEvent({ displayName: 'Siân' }), null, 2);
    const headers = buildWebhookHeaders(body, { secret: OTHER_SECRET });
    const signature = createHmac('sha256', Buffer.from(secret.replace('whsec_', ''), 'base64'))
      .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`)
      .digest('base64');

    const response = await postWebhook(body, {
      ...headers,
      'webhook-signature': `v1,${signature}`,
    });

    expect(response.body.outcome).toBe('processed');
  });

  it('refuses an event signed with another secret, and changes nothing', async () => {
    const { deliverEvents, sendWebhook, fetchAsCustomer } = await startWebsiteServer();
    await deliverEvents(buildCustomerEvent());

    const response = await sendWebhook(buildPointsEvent(), { secret: OTHER_SECRET });

    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_SIGNATURE' } });
    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(0);
  });

  it('refuses a body that changed after signing', async () => {
    const { postWebhook, secret } = await startWebsiteServer();
    const signedBody = JSON.stringify(buildPointsEvent({ pointsDelta: 1 }));
    const changedBody = JSON.stringify(buildPointsEvent({ pointsDelta: 9 }));

    const response = await postWebhook(changedBody, buildWebhookHeaders(signedBody, { secret }));

    expect(response.status).toBe(401);
  });

  it('refuses a signed request that is replayed with a new webhook-id', async () => {
    const { postWebhook, secret } = await startWebsiteServer();
    const body = JSON.stringify(buildPointsEvent());
    const headers = { ...buildWebhookHeaders(body, { secret }), 'webhook-id': 'another-id' };

    expect((await postWebhook(body, headers)).status).toBe(401);
  });

  it.each(['webhook-id', 'webhook-timestamp', 'webhook-signature'])(
    'refuses a request without %s',
    async (headerName) => {
      const { postWebhook, secret } = await startWebsiteServer();
      const body = JSON.stringify(buildPointsEvent());
      const headers = buildWebhookHeaders(body, { secret });
      delete headers[headerName];

      expect((await postWebhook(body, headers)).status).toBe(401);
    },
  );

  it.each([
    [-6, 'too old'],
    [10, 'too new'],
  ])('refuses a request signed %i minutes from now as %s', async (minuteOffset, reason) => {
    const { sendWebhook } = await startWebsiteServer();
    const sentAt = addMinutes(new Date(), minuteOffset);

    const response = await sendWebhook(buildCustomerEvent(), { sentAt });

    expect(response.status).toBe(401);
    expect(response.body.message).toContain(reason);
  });

  it('does not let a forged request use up a webhook-id', async () => {
    const { sendWebhook } = await startWebsiteServer();
    await sendWebhook(buildCustomerEvent(), { webhookId: 'event-1', secret: OTHER_SECRET });

    const response = await sendWebhook(buildCustomerEvent(), { webhookId: 'event-1' });

    expect(response.body.outcome).toBe('processed');
  });
});
