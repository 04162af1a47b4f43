import { receiveWebhook } from '../services/website/webhook.service.ts';
import { releaseWebsiteReservation } from '../services/website/websiteReservation.service.ts';
import {
  getWebsiteCheckout,
  reserveWebsiteStock,
} from '../services/website/websiteSale.service.ts';
import type { IdParams } from '../validators/common.validator.ts';
import { parseInput } from '../validators/parseInput.ts';
import {
  webhookHeadersSchema,
  type WebhookEvent,
  type WebhookResult,
} from '../validators/webhook.validator.ts';
import type {
  CheckoutTokenParams,
  WebsiteCheckout,
  WebsiteReservation,
  WebsiteReservationRequest,
} from '../validators/website.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleReceiveWebhook({
  context,
  request,
  body,
}: ApiRequest<{ body: WebhookEvent }>): WebhookResult {
  const headers = parseInput(webhookHeadersSchema, request.headers, 'headers');
  return receiveWebhook(context, headers['webhook-id'], body);
}

export function handleGetWebsiteCheckout({
  context,
  params,
}: ApiRequest<{ params: CheckoutTokenParams }>): WebsiteCheckout {
  return getWebsiteCheckout(context, params.token);
}

export function handleCreateWebsiteReservation({
  context,
  body,
}: ApiRequest<{ body: WebsiteReservationRequest }>): WebsiteReservation {
  return reserveWebsiteStock(context, body);
}

export function handleReleaseWebsiteReservation({
  context,
  params,
}: ApiRequest<{ params: IdParams }>): void {
  releaseWebsiteReservation(context, params.id);
}
