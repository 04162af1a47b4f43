import express, { type RequestHandler } from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import type { AppContext } from '../config/context.ts';
import { ApiError } from '../utils/ApiError.ts';

function convertVerificationError(error: unknown): unknown {
  if (error instanceof WebhookVerificationError) {
    const message = `headers webhook-id, webhook-timestamp, webhook-signature: ${error.message}`;
    return new ApiError(401, 'INVALID_SIGNATURE', message);
  }
  return error instanceof SyntaxError
    ? new ApiError(400, 'INVALID_REQUEST', `body: ${error.message}`)
    : error;
}

/** Verifies a Standard Webhooks signature over the raw bytes, then parses them into `request.body`. */
export function createWebhookMiddleware(context: AppContext): RequestHandler[] {
  const webhook = new Webhook(context.environment.WEBSITE_WEBHOOK_SECRET);
  const verifySignature: RequestHandler = (request, _response, next) => {
    try {
      request.body = webhook.verify(request.body ?? '', request.headers as Record<string, string>);
    } catch (error) {
      throw convertVerificationError(error);
    }
    next();
  };
  return [express.raw({ type: () => true }), verifySignature];
}
