import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import type { NewAuditEntry } from '../../services/staff/audit.service.ts';
import {
  getLiveReservationDetail,
  searchLiveReservations,
  type LiveReservationDetail,
  type LiveReservationFilter,
} from '../../services/live/liveReservationSearch.service.ts';
import {
  cancelLiveReservation,
  extendLiveReservation,
} from '../../services/live/liveReservationStaff.service.ts';
import { requireLiveSession } from '../../services/live/liveSessionLookup.service.ts';
import { IN_SHOP_TIME_ZONE } from '../../utils/shopTime.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { createShopTimeField, formatShopTimeInput } from '../forms/shopTimeField.ts';
import { submitAction, submitForm } from '../forms/submitForm.ts';
import { formatDateTime } from '../rendering/filters.ts';
import { getReservationPath, getSessionPath } from './livePaths.ts';

const FILTER_LABELS: Record<LiveReservationFilter, string> = {
  active: 'Held',
  unassigned: 'Code not used',
  purchased: 'Paid',
  released: 'Released',
};

const extensionFormSchema = z.object({ expiresAt: createShopTimeField() });

export function buildReservationAuditEntry(
  { id, customerId }: LiveReservationDetail,
  description: string,
): NewAuditEntry {
  return {
    category: 'liveReservation',
    description,
    targetPath: getReservationPath(id),
    customerId,
  };
}

function renderReservation(
  response: AdminResponse,
  reservation: LiveReservationDetail,
  form: FormState,
): void {
  const session = requireLiveSession(response.locals.context, reservation.liveSessionId);
  response.render('live/reservation', { reservation, session, form });
}

export function handleListReservations(request: AdminRequest, response: AdminResponse): void {
  const filter = parseFilter(request.query.status, FILTER_LABELS);
  const page = searchLiveReservations(response.locals.context, parseListQuery(request), { filter });
  response.render('live/reservations', { page, filterLabels: FILTER_LABELS });
}

export function handleShowReservation(request: AdminRequest<'id'>, response: AdminResponse): void {
  const reservation = getLiveReservationDetail(response.locals.context, request.params.id);
  const expiresAt = formatShopTimeInput(addDays(reservation.expiresAt, 1, IN_SHOP_TIME_ZONE));
  renderReservation(response, reservation, createForm({ expiresAt }));
}

export function handleExtendReservation(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const reservation = getLiveReservationDetail(context, request.params.id);
  return submitForm(response, {
    schema: extensionFormSchema,
    save: ({ expiresAt }) => {
      extendLiveReservation(context, reservation.id, expiresAt);
      const description = `Extended the claim of ${reservation.productTitle} to ${formatDateTime(expiresAt)}`;
      return {
        redirectPath: getReservationPath(reservation.id),
        message: `${description}.`,
        audit: buildReservationAuditEntry(reservation, description),
      };
    },
    fieldsByErrorCode: { DEADLINE_NOT_LATER: 'expiresAt' },
    renderRefusal: (form) => renderReservation(response, reservation, form),
  });
}

export function handleCancelReservation(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): void {
  const { context } = response.locals;
  const reservation = getLiveReservationDetail(context, request.params.id);
  const { id, liveSessionId, productTitle, buyerName } = reservation;
  submitAction(response, {
    redirectPath: getSessionPath(liveSessionId),
    save: () => {
      cancelLiveReservation(context, id);
      return {
        message: `${productTitle} is no longer held for ${buyerName}.`,
        audit: buildReservationAuditEntry(reservation, `Undid the claim of ${productTitle}`),
      };
    },
  });
}
