import { addMinutes } from 'date-fns/addMinutes';
import { eq, or } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import {
  deferredWebhookEvents,
  webhookReceipts,
  type ResourceKey,
} from '../../models/webhook.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { WebhookEvent, WebhookResult } from '../../validators/webhook.validator.ts';
import { findDependencyKey, getResourceKey } from './webhookDependency.service.ts';
import { applyWebhookEvent } from './webhookEvent.service.ts';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** An upsert dated in the future would make every real change until then look stale. */
function assertTimestampNotInFuture(context: AppContext, timestamp: string): void {
  const now = context.getNow();
  if (timestamp <= addMinutes(now, MAX_CLOCK_SKEW_MINUTES).toISOString()) return;
  const message = `body.timestamp = "${timestamp}": Later than the server time ${now.toISOString()}`;
  throw new ApiError(400, 'INVALID_REQUEST', message);
}

/** Returns false if `webhookId` already has a receipt. */
function insertReceipt(context: AppContext, webhookId: string): boolean {
  const { changes } = context.database
    .insert(webhookReceipts)
    .values({ webhookId, receivedAt: context.getNow().toISOString() })
    .onConflictDoNothing()
    .run();
  return changes > 0;
}

/** A refusal is logged and not thrown, because it must not roll back the event that unblocked it. */
function retryEvent(context: AppContext, event: WebhookEvent): void {
  try {
    runTransaction(context.database, () => processEvent(context, event));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    context.logger.warn({ type: event.type, code: error.code }, 'deferred webhook refused');
  }
}

/** Also retries the resource's own deferred upserts, which discards those that are now stale. */
function retryDeferredEvents(context: AppContext, key: ResourceKey): void {
  const { dependencyKey, resourceKey } = deferredWebhookEvents;
  const events = context.database
    .delete(deferredWebhookEvents)
    .where(or(eq(dependencyKey, key), eq(resourceKey, key)))
    .returning()
    .all()
    .map((row) => row.event)
    .sort((first, second) => first.timestamp.localeCompare(second.timestamp));
  for (const event of events) retryEvent(context, event);
}

function processEvent(context: AppContext, event: WebhookEvent): WebhookResult {
  const dependencyKey = findDependencyKey(context, event);
  const resourceKey = getResourceKey(event);
  if (dependencyKey) {
    const row = { dependencyKey, resourceKey, event };
    context.database.insert(deferredWebhookEvents).values(row).run();
    return { outcome: 'deferred', dependencyKey };
  }
  applyWebhookEvent(context, event);
  if (resourceKey) retryDeferredEvents(context, resourceKey);
  return { outcome: 'processed', dependencyKey: null };
}

/**
 * Applies `event` once for each `webhookId`, or stores it until the event that it depends on
 * arrives. A refused event leaves no receipt, so the website can send it again.
 */
export function receiveWebhook(
  context: AppContext,
  webhookId: string,
  event: WebhookEvent,
): WebhookResult {
  assertTimestampNotInFuture(context, event.timestamp);
  return runTransaction(context.database, () =>
    insertReceipt(context, webhookId)
      ? processEvent(context, event)
      : { outcome: 'duplicate', dependencyKey: null },
  );
}
