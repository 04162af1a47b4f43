import type { AppContext } from '../../config/context.ts';
import type { WebhookEvent } from '../../validators/webhook.validator.ts';
import { applyOrderEvent } from '../orders/orderEvent.service.ts';
import { importOrder } from '../orders/orderImport.service.ts';
import { appendPointsEntry, type NewPointsEntry } from '../basket/points.service.ts';
import { upsertProduct } from '../products/product.service.ts';
import { adjustStock } from '../stock/stockAdjustment.service.ts';
import { deleteCustomer, isCustomerDeleted, upsertCustomer } from './websiteCustomer.service.ts';

/** Dates the entry at `timestamp`, so a late or backfilled one sorts correctly in the history. */
function adjustPoints(
  context: AppContext,
  adjustment: Omit<NewPointsEntry, 'kind'>,
  timestamp: string,
): void {
  const eventContext: AppContext = { ...context, getNow: () => new Date(timestamp) };
  appendPointsEntry(eventContext, { ...adjustment, kind: 'websiteAdjustment' });
}

/** Requires that `findDependencyKey` returns null for `event`. Call it inside a transaction. */
export function applyWebhookEvent(context: AppContext, event: WebhookEvent): void {
  const { type, timestamp, data } = event;
  if ('customerId' in data && isCustomerDeleted(context, data.customerId)) return;
  switch (type) {
    case 'customer.upserted':
      upsertCustomer(context, data, timestamp);
      break;
    case 'customer.deleted':
      deleteCustomer(context, data.id);
      break;
    case 'points.adjusted':
      adjustPoints(context, data, timestamp);
      break;
    case 'product.upserted':
      upsertProduct(context, data, timestamp);
      break;
    case 'stock.adjusted':
      adjustStock(context, { ...data, type: 'websiteAdjustment' });
      break;
    case 'order.paid':
      applyOrderEvent(context, data.orderId, 'paid');
      break;
    case 'order.shipped':
      applyOrderEvent(context, data.orderId, 'shipped');
      break;
    case 'order.cancelled':
      applyOrderEvent(context, data.orderId, 'cancelled');
      break;
    case 'order.imported':
      importOrder(context, data);
      break;
  }
}
