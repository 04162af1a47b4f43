import { Router } from 'express';
import type { AppContext } from '../../config/context.ts';
import type { OrderFlag, OrderRow } from '../../models/order.model.ts';
import { getCustomerProfile } from '../../services/staff/customerStaff.service.ts';
import { listOrderLines, requireOrder } from '../../services/orders/order.service.ts';
import { resolveFlaggedOrder } from '../../services/orders/orderFlag.service.ts';
import { searchOrders, type OrderFilter } from '../../services/orders/orderSearch.service.ts';
import { requireProduct } from '../../services/products/product.service.ts';
import { findStaffThumbnailUrl } from '../../services/staff/staffThumbnail.service.ts';
import { flagResolutionSchema } from '../../validators/order.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { submitForm } from '../forms/submitForm.ts';
import { formatCount } from '../rendering/filters.ts';

const FILTER_LABELS: Record<OrderFilter, string> = {
  flagged: 'Flagged',
  pending: 'Being paid',
  paid: 'Paid',
  shipped: 'Shipped',
  cancelled: 'Cancelled',
  abandoned: 'Never paid',
};

function describeFlag(context: AppContext, flag: OrderFlag): string {
  switch (flag.reason) {
    case 'missingStock':
      return `${flag.qty} × ${requireProduct(context, flag.productId).title} had gone by the time the payment arrived.`;
    case 'missingPrize':
      return `The free gift, ${requireProduct(context, flag.productId).title}, was no longer theirs when the payment arrived.`;
    case 'missingPoints':
      return `The customer was ${formatCount(flag.pointCount, 'point')} short when the payment arrived.`;
    case 'shippedAfterCancellation':
      return 'The website marked this order as shipped after it was cancelled.';
  }
}

function renderOrder(response: AdminResponse, order: OrderRow, form: FormState): void {
  const { context } = response.locals;
  response.render('orders/order', {
    order,
    form,
    customer: order.customerId && getCustomerProfile(context, order.customerId),
    flagDescriptions: order.flags.map((flag) => describeFlag(context, flag)),
    lines: listOrderLines(context, order.id).map((line) => ({
      ...line,
      thumbnailUrl: findStaffThumbnailUrl(context, line),
    })),
  });
}

function handleListOrders(request: AdminRequest, response: AdminResponse): void {
  const filter = parseFilter(request.query.status, FILTER_LABELS);
  const page = searchOrders(response.locals.context, parseListQuery(request), { filter });
  response.render('orders/list', { page, filterLabels: FILTER_LABELS });
}

function handleShowOrder(request: AdminRequest<'id'>, response: AdminResponse): void {
  renderOrder(response, requireOrder(response.locals.context, request.params.id), createForm());
}

function handleResolveOrder(request: AdminRequest<'id'>, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  const order = requireOrder(context, request.params.id);
  const orderPath = `/admin/orders/${encodeURIComponent(order.id)}`;
  return submitForm(response, {
    schema: flagResolutionSchema,
    save: (resolution) => {
      resolveFlaggedOrder(context, order.id, resolution);
      const method =
        resolution.action === 'collect' ? 'taking what was missing' : 'clearing the flag';
      const description = `Resolved order ${order.number} by ${method}: ${resolution.note}`;
      return {
        redirectPath: orderPath,
        message: 'Order resolved.',
        audit: {
          category: 'order',
          description,
          targetPath: orderPath,
          customerId: order.customerId,
        },
      };
    },
    renderRefusal: (form) => renderOrder(response, order, form),
  });
}

export const ordersRouter = Router()
  .get('/orders', handleListOrders)
  .get('/orders/:id', handleShowOrder)
  .post('/orders/:id', handleResolveOrder);
