import type { AppContext } from '../../config/context.ts';
import type { ResourceKey } from '../../models/webhook.model.ts';
import type { WebsiteCustomer } from '../../validators/customer.validator.ts';
import type { WebhookEvent } from '../../validators/webhook.validator.ts';
import { findCustomer } from '../account/customerLookup.service.ts';
import { findOrder } from '../orders/order.service.ts';
import { findProduct } from '../products/product.service.ts';
import {
  findConflictingCustomerId,
  isCustomerDeleted,
  isCustomerUpsertStale,
} from './websiteCustomer.service.ts';

function findCustomerDependency(context: AppContext, customerId: string): ResourceKey | null {
  const isKnown = findCustomer(context, customerId) || isCustomerDeleted(context, customerId);
  return isKnown ? null : `customer:${customerId}`;
}

/** An email can move between accounts before its previous owner's change or deletion arrives. */
function findEmailDependency(
  context: AppContext,
  customer: WebsiteCustomer,
  timestamp: string,
): ResourceKey | null {
  if (isCustomerUpsertStale(context, customer.id, timestamp)) return null;
  const ownerId = findConflictingCustomerId(context, customer);
  return ownerId === null ? null : `customer:${ownerId}`;
}

/** Returns the resource that must be created or changed before `event` can be applied, or null. */
export function findDependencyKey(
  context: AppContext,
  { type, timestamp, data }: WebhookEvent,
): ResourceKey | null {
  switch (type) {
    case 'customer.upserted':
      return findEmailDependency(context, data, timestamp);
    case 'points.adjusted':
    case 'order.imported':
      return findCustomerDependency(context, data.customerId);
    case 'stock.adjusted':
      return findProduct(context, data.productId) ? null : `product:${data.productId}`;
    case 'order.paid':
    case 'order.shipped':
    case 'order.cancelled':
      return findOrder(context, data.orderId) ? null : `order:${data.orderId}`;
    case 'customer.deleted':
    case 'product.upserted':
      return null;
  }
}

/** Returns the resource that `event` creates, replaces or deletes, or null. */
export function getResourceKey({ type, data }: WebhookEvent): ResourceKey | null {
  switch (type) {
    case 'customer.upserted':
    case 'customer.deleted':
      return `customer:${data.id}`;
    case 'product.upserted':
      return `product:${data.id}`;
    case 'order.imported':
      return `order:${data.id}`;
    default:
      return null;
  }
}
