import { randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Webhook } from 'standardwebhooks';
import type { WebhookEvent } from '../../src/validators/webhook.validator.ts';
import type { WebsiteCheckout } from '../../src/validators/website.validator.ts';

export interface BackendSettings {
  /** Ends in `/api/v1`. */
  apiUrl: string;
  apiKey: string;
  webhookSecret: string;
}

async function assertResponseOk(response: Response): Promise<void> {
  if (response.ok) return;
  throw new Error(`Backend responded with status ${response.status}: ${await response.text()}`);
}

export function buildWebhookRequest(
  webhookSecret: string,
  event: Omit<WebhookEvent, 'timestamp'>,
  webhookId: string,
): { headers: Record<string, string>; body: string } {
  const now = new Date();
  const body = JSON.stringify({ ...event, timestamp: now.toISOString() });
  const headers = {
    'content-type': 'application/json',
    'webhook-id': webhookId,
    'webhook-timestamp': String(getUnixTime(now)),
    'webhook-signature': new Webhook(webhookSecret).sign(webhookId, now, body),
  };
  return { headers, body };
}

/** Pass a stable `webhookId` for an event that a repeated request could send twice. */
export async function sendWebhook(
  backend: BackendSettings,
  event: Omit<WebhookEvent, 'timestamp'>,
  webhookId: string = randomUUID(),
): Promise<void> {
  const response = await fetch(`${backend.apiUrl}/website/webhooks`, {
    method: 'POST',
    ...buildWebhookRequest(backend.webhookSecret, event, webhookId),
  });
  await assertResponseOk(response);
}

/** Returns null unless the token's order is pending. */
export async function fetchCheckout(
  backend: BackendSettings,
  token: string,
): Promise<WebsiteCheckout | null> {
  const response = await fetch(`${backend.apiUrl}/website/checkouts/${encodeURIComponent(token)}`, {
    headers: { authorization: `Bearer ${backend.apiKey}` },
  });
  if (response.status === 404) return null;
  await assertResponseOk(response);
  return (await response.json()) as WebsiteCheckout;
}
