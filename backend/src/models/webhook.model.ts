import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { WebhookEvent } from '../validators/webhook.validator.ts';

/** Rows never expire, so an event is recognised however late it is repeated. */
export const webhookReceipts = sqliteTable('webhook_receipts', {
  webhookId: text().primaryKey(),
  receivedAt: text().notNull(),
});

export type ResourceKey = `${'customer' | 'product' | 'order'}:${string}`;

/** Accepted events that cannot be applied until another event arrives. */
export const deferredWebhookEvents = sqliteTable(
  'deferred_webhook_events',
  {
    id: integer().primaryKey(),
    /** The resource whose next event may unblock this one. */
    dependencyKey: text().$type<ResourceKey>().notNull(),
    /** The resource that this event would create or replace. */
    resourceKey: text().$type<ResourceKey>(),
    event: text({ mode: 'json' }).$type<WebhookEvent>().notNull(),
  },
  (table) => [
    index('deferred_webhook_events_dependency').on(table.dependencyKey),
    index('deferred_webhook_events_resource').on(table.resourceKey),
  ],
);
