import { Router } from 'express';
import { z } from 'zod';
import { requireCustomer } from '../../services/account/customerLookup.service.ts';
import {
  addCustomerChatHandle,
  adjustCustomerPoints,
  getCustomerProfile,
  removeCustomerChatHandle,
  searchCustomers,
} from '../../services/staff/customerStaff.service.ts';
import { searchLiveReservations } from '../../services/live/liveReservationSearch.service.ts';
import { searchOrders } from '../../services/orders/orderSearch.service.ts';
import { listPointsEntries } from '../../services/basket/points.service.ts';
import { DEFAULT_LIST_QUERY } from '../../utils/numberedPage.ts';
import { pageQuerySchema } from '../../validators/cursor.validator.ts';
import { chatHandleSchema } from '../../validators/liveReservation.validator.ts';
import { pointsDeltaSchema, pointsReasonSchema } from '../../validators/points.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createIntegerField } from '../forms/fields.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseListQuery } from '../forms/listQuery.ts';
import { submitAction, submitForm } from '../forms/submitForm.ts';
import { formatCount } from '../rendering/filters.ts';

const pointsFormSchema = z.object({
  // A mobile device's numeric keypad has no minus sign.
  direction: z.enum(['add', 'subtract']),
  pointCount: createIntegerField(pointsDeltaSchema.min(1)),
  reason: pointsReasonSchema,
});

const chatHandleFormSchema = z.object({ chatHandle: chatHandleSchema });

function getCustomerPath(customerId: string): string {
  return `/admin/customers/${encodeURIComponent(customerId)}`;
}

function renderCustomer(
  request: AdminRequest<'id'>,
  response: AdminResponse,
  refusedForms: { pointsForm?: FormState; chatHandleForm?: FormState },
): void {
  const { context } = response.locals;
  const customerId = request.params.id;
  const cursor = pageQuerySchema.safeParse(request.query).data?.cursor;
  response.render('customers/customer', {
    currentUrl: getCustomerPath(customerId),
    customer: getCustomerProfile(context, customerId),
    reservations: searchLiveReservations(context, DEFAULT_LIST_QUERY, {
      customerId,
      filter: 'active',
    }),
    orders: searchOrders(context, DEFAULT_LIST_QUERY, { customerId }),
    pointsEntries: listPointsEntries(context, customerId, cursor),
    pointsForm: createForm({ direction: 'add' }),
    chatHandleForm: createForm(),
    ...refusedForms,
  });
}

function handleListCustomers(request: AdminRequest, response: AdminResponse): void {
  const page = searchCustomers(response.locals.context, parseListQuery(request));
  response.render('customers/list', { page });
}

function handleShowCustomer(request: AdminRequest<'id'>, response: AdminResponse): void {
  renderCustomer(request, response, {});
}

function handleAdjustPoints(request: AdminRequest<'id'>, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  const { id: customerId } = requireCustomer(context, request.params.id);
  return submitForm(response, {
    schema: pointsFormSchema,
    save: ({ direction, pointCount, reason }) => {
      const pointsDelta = direction === 'add' ? pointCount : -pointCount;
      adjustCustomerPoints(context, { customerId, pointsDelta, reason });
      const summary = `${direction === 'add' ? 'Added' : 'Took away'} ${formatCount(pointCount, 'point')}`;
      return {
        redirectPath: getCustomerPath(customerId),
        message: `${summary}.`,
        audit: { category: 'points', description: `${summary}: ${reason}`, customerId },
      };
    },
    fieldsByErrorCode: { INSUFFICIENT_POINTS: 'pointCount' },
    renderRefusal: (pointsForm) => renderCustomer(request, response, { pointsForm }),
  });
}

function handleLinkChatHandle(request: AdminRequest<'id'>, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  const { id: customerId } = requireCustomer(context, request.params.id);
  return submitForm(response, {
    schema: chatHandleFormSchema,
    save: ({ chatHandle }) => {
      const movedCount = addCustomerChatHandle(context, customerId, chatHandle);
      const basketNote = movedCount
        ? ` and moved ${formatCount(movedCount, 'claim')} to their basket`
        : '';
      const description = `Linked a chat handle${basketNote}`;
      return {
        redirectPath: getCustomerPath(customerId),
        message: `Linked @${chatHandle}${basketNote}.`,
        audit: { category: 'liveReservation', description, customerId },
      };
    },
    fieldsByErrorCode: { CHAT_HANDLE_IN_USE: 'chatHandle' },
    renderRefusal: (chatHandleForm) => renderCustomer(request, response, { chatHandleForm }),
  });
}

function handleUnlinkChatHandle(request: AdminRequest<'id'>, response: AdminResponse): void {
  const customerId = request.params.id;
  const chatHandle = String(request.body.linkedHandle);
  submitAction(response, {
    redirectPath: getCustomerPath(customerId),
    save: () => {
      removeCustomerChatHandle(response.locals.context, customerId, chatHandle);
      return {
        message: `Unlinked @${chatHandle}.`,
        audit: { category: 'liveReservation', description: 'Unlinked a chat handle', customerId },
      };
    },
  });
}

export const customersRouter = Router()
  .get('/customers', handleListCustomers)
  .get('/customers/:id', handleShowCustomer)
  .post('/customers/:id/points', handleAdjustPoints)
  .post('/customers/:id/link-handle', handleLinkChatHandle)
  .post('/customers/:id/unlink-handle', handleUnlinkChatHandle);
