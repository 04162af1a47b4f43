import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { orders } from '../../models/order.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { ImportedOrder } from '../../validators/order.validator.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';
import { findOrder } from './order.service.ts';
import { applyOrderEvent } from './orderEvent.service.ts';

function insertOrder(context: AppContext, { status, ...fields }: ImportedOrder): void {
  requireCustomer(context, fields.customerId);
  context.database
    .insert(orders)
    .values({ ...fields, origin: 'website', state: status })
    .run();
}

/** Records an order placed on the website. Importing it again can only advance its status. */
export function importOrder(context: AppContext, importedOrder: ImportedOrder): void {
  const { id, customerId, status } = importedOrder;
  runTransaction(context.database, () => {
    const storedOrder = findOrder(context, id);
    if (!storedOrder) return insertOrder(context, importedOrder);
    if (storedOrder.customerId !== customerId) {
      const message = `Order id "${id}" does not belong to customerId "${customerId}"`;
      throw new ApiError(409, 'ORDER_ID_CONFLICT', message);
    }
    if (status !== 'pending') applyOrderEvent(context, id, status);
  });
}
