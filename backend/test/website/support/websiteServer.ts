import { randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Webhook } from 'standardwebhooks';
import supertest from 'supertest';
import { startTestServer } from '../../support/testServer.ts';
import { PASSWORD } from './eventFactory.ts';

/** `sentAt` follows the system clock, because standardwebhooks verifies against it. */
export function buildWebhookHeaders(
  body,
  { secret, webhookId = randomUUID(), sentAt = new Date() },
) {
  return {
    'content-type': 'application/json',
    'webhook-id': webhookId,
    'webhook-timestamp': String(getUnixTime(sentAt)),
    'webhook-signature': new Webhook(secret).sign(webhookId, sentAt, body),
  };
}

/** Starts a backend, and returns the calls that a website makes and the app calls that observe them. */
export async function startWebsiteServer(context) {
  const server = await startTestServer(context);
  const { guestClient, createCustomerClient, origin } = server;
  const { WEBSITE_WEBHOOK_SECRET: secret, WEBSITE_API_KEY: apiKey } = server.context.environment;

  const postWebhook = (body, headers) =>
    guestClient.post('/website/webhooks').set(headers).send(body);
  const sendWebhook = (event, options) => {
    const body = JSON.stringify(event);
    return postWebhook(body, buildWebhookHeaders(body, { secret, ...options }));
  };
  return {
    ...server,
    secret,
    postWebhook,
    sendWebhook,
    deliverEvents: async (...events) => {
      for (const event of events) await sendWebhook(event).expect(200);
    },
    websiteClient: supertest.agent(`${origin}/api/v1`).auth(apiKey, { type: 'bearer' }),
    signIn: (email = 'wren@example.com', password = PASSWORD) =>
      guestClient.post('/auth/login').send({ email, password }),
    fetchAsCustomer: async (path, id = 'wren') =>
      (await createCustomerClient({ id }).get(path)).body,
    fetchProduct: async (id = 'geode') => (await guestClient.get(`/products/${id}`)).body,
  };
}
