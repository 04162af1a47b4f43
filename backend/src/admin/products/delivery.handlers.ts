import {
  requireDelivery,
  rescheduleDelivery,
  searchDeliveries,
} from '../../services/products/deliveryStaff.service.ts';
import { searchStaffProducts } from '../../services/products/productStaffList.service.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createEditForm } from '../forms/editForm.ts';
import type { FormState } from '../forms/formState.ts';
import { parseListQuery } from '../forms/listQuery.ts';
import { submitForm } from '../forms/submitForm.ts';
import { formatCount } from '../rendering/filters.ts';
import { createTimesFormSchema, formatTimeValues } from './productForms.ts';
import { STATUS_LABELS } from './productPage.ts';
import { getDeliveryPath } from './productPaths.ts';

function renderDelivery(
  request: AdminRequest<'name'>,
  response: AdminResponse,
  refusedForm?: FormState,
): void {
  const { context } = response.locals;
  const delivery = requireDelivery(context, request.params.name);
  response.render('products/delivery', {
    delivery,
    statusLabels: STATUS_LABELS,
    page: searchStaffProducts(context, parseListQuery(request), { deliveryName: delivery.name }),
    form: refusedForm ?? createEditForm(formatTimeValues(delivery)),
  });
}

export function handleListDeliveries(request: AdminRequest, response: AdminResponse): void {
  const page = searchDeliveries(response.locals.context, parseListQuery(request));
  response.render('products/deliveries', { page });
}

export function handleShowDelivery(request: AdminRequest<'name'>, response: AdminResponse): void {
  renderDelivery(request, response);
}

export function handleRescheduleDelivery(
  request: AdminRequest<'name'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const delivery = requireDelivery(context, request.params.name);
  const targetPath = getDeliveryPath(delivery.name);
  return submitForm(response, {
    schema: createTimesFormSchema(delivery),
    storedValues: formatTimeValues(delivery),
    save: (times) => {
      rescheduleDelivery(context, delivery.name, times);
      return {
        redirectPath: targetPath,
        message: `Times saved for ${formatCount(delivery.productCount, 'piece')}.`,
        audit: { category: 'product', description: `Rescheduled ${delivery.name}`, targetPath },
      };
    },
    renderRefusal: (form) => renderDelivery(request, response, form),
  });
}
