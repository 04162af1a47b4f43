import { describe, expect, it } from 'vitest';
import { buildCustomerEvent, buildEvent, buildPointsEvent } from './support/eventFactory.ts';
import { buildWebhookHeaders, startWebsiteServer } from './support/websiteServer.ts';

describe('webhook validation', () => {
  it.each(['', '{"type":', 'null', '[]'])('refuses the signed body %j', async (body) => {
    const { postWebhook, secret } = await startWebsiteServer();

    const response = await postWebhook(body, buildWebhookHeaders(body, { secret }));

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });

  it('reads the body as JSON whatever its content type', async () => {
    const { postWebhook, secret } = await startWebsiteServer();
    const body = JSON.stringify(buildCustomerEvent());
    const headers = buildWebhookHeaders(body, { secret });
    headers['content-type'] = 'application/x-www-form-urlencoded';

    expect((await postWebhook(body, headers)).body.outcome).toBe('processed');
  });

  it('refuses a body over 100 kB', async () => {
    const { sendWebhook } = await startWebsiteServer();

    const response = await sendWebhook(buildPointsEvent({ reason: 'x'.repeat(110_000) }));

    expect(response.status).toBe(413);
  });

  it('lists the known types when it refuses an unknown one', async () => {
    const { sendWebhook } = await startWebsiteServer();

    const response = await sendWebhook(buildEvent('order.refunded', { orderId: 'order-1' }));

    expect(response.body.message).toMatch(/^body\.type.*order\.cancelled/);
  });

  it('refuses a publicFrom whose offset moves it past the year 9999', async () => {
    const { sendWebhook } = await startWebsiteServer();
    const publicFrom = '9999-12-31T23:59:59-05:00';
    const product = { id: 'geode', title: 'Geode', priceMinor: 100, stock: 1, publicFrom };

    const response = await sendWebhook(
      buildEvent('product.upserted', { ...product, earlyAccessFrom: '2020-01-01T00:00:00Z' }),
    );

    expect(response.body.message).toContain(`body.data.publicFrom = "${publicFrom}"`);
  });

  it('names an invalid field and its value', async () => {
    const { sendWebhook } = await startWebsiteServer();

    const response = await sendWebhook(buildPointsEvent({ pointsDelta: 2.5 }));

    expect(response.body.message).toContain('body.data.pointsDelta = 2.5');
  });

  it('refuses a passwordHash that is not bcrypt without echoing it', async () => {
    const { sendWebhook } = await startWebsiteServer();

    const response = await sendWebhook(buildCustomerEvent({ passwordHash: 'plain secret' }));

    expect(response.body.message).toContain('body.data.passwordHash');
    expect(response.body.message).not.toContain('plain secret');
  });

  it('refuses an event dated in the future, which would make later changes look stale', async () => {
    const { sendWebhook } = await startWebsiteServer();

    const response = await sendWebhook(buildCustomerEvent({ ageMinutes: -60 }));

    expect(response.status).toBe(400);
    expect(response.body.message).toContain('body.timestamp = "2027-01-08T13:00:00.000Z"');
  });
});
