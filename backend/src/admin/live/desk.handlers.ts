import { z } from 'zod';
import {
  getLiveReservationDetail,
  searchLiveReservations,
  sumLiveReservations,
  type LiveReservationDetail,
} from '../../services/live/liveReservationSearch.service.ts';
import { recordLiveReservation } from '../../services/live/liveReservationStaff.service.ts';
import { requireLiveSession } from '../../services/live/liveSessionLookup.service.ts';
import { formatPrice } from '../../utils/money.ts';
import { qtySchema } from '../../validators/basket.validator.ts';
import { rejectHealthClaim } from '../../validators/common.validator.ts';
import {
  newLiveReservationSchema,
  type NewLiveReservation,
} from '../../validators/liveReservation.validator.ts';
import { priceMinorSchema } from '../../validators/product.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createIntegerField, createMoneyField, createOptionalField } from '../forms/fields.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseListQuery, searchSchema } from '../forms/listQuery.ts';
import { submitForm, type SubmissionResult } from '../forms/submitForm.ts';
import { getSessionPath } from './livePaths.ts';
import { createPickerField, listBuyerOptions, listProductOptions } from './pickerOptions.ts';
import { buildReservationAuditEntry } from './reservation.handlers.ts';

function createReservationFormSchema(liveSessionId: string): z.ZodType<NewLiveReservation> {
  return z
    .object({
      buyer: createPickerField('Choose who claimed it'),
      product: createPickerField('Choose the piece').superRefine(({ title = '' }, refinement) =>
        rejectHealthClaim(title, refinement),
      ),
      unitPriceMinor: createOptionalField(createMoneyField(priceMinorSchema)),
      qty: createIntegerField(qtySchema),
    })
    .transform(({ buyer, product, unitPriceMinor, qty }): unknown => ({
      ...buyer,
      liveSessionId,
      product,
      qty,
      unitPriceMinor: unitPriceMinor ?? Number(product.priceMinor ?? 0),
    }))
    .pipe(newLiveReservationSchema);
}

function renderDesk(request: AdminRequest<'id'>, response: AdminResponse, form: FormState): void {
  const { context } = response.locals;
  const session = requireLiveSession(context, request.params.id);
  response.render('live/desk', {
    session,
    form,
    buyerOptions: listBuyerOptions(context, searchSchema.parse(request.body.buyerSearch)),
    productOptions: listProductOptions(context, searchSchema.parse(request.body.productSearch)),
    page: searchLiveReservations(context, parseListQuery(request), { liveSessionId: session.id }),
    totals: sumLiveReservations(context, session.id),
  });
}

function buildReservationResult(reservation: LiveReservationDetail): SubmissionResult {
  const { liveSessionId, buyerName, productTitle, qty, code } = reservation;
  const total = formatPrice(qty * reservation.unitPriceMinor);
  const summary = `${qty > 1 ? `${qty} × ` : ''}${productTitle} for ${total}`;
  const nextStep = code ? 'Send them this code in a private message.' : 'It’s in their basket.';
  return {
    redirectPath: getSessionPath(liveSessionId),
    message: `${buyerName} claimed ${summary}. ${nextStep}`,
    copyText: code ?? undefined,
    audit: buildReservationAuditEntry(reservation, `Recorded a claim of ${summary}`),
  };
}

export function handleShowDesk(request: AdminRequest<'id'>, response: AdminResponse): void {
  renderDesk(request, response, createForm({ qty: 1 }));
}

export function handleRecordReservation(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  return submitForm(response, {
    schema: createReservationFormSchema(request.params.id),
    save: (input) => {
      const { id } = recordLiveReservation(context, input);
      return buildReservationResult(getLiveReservationDetail(context, id));
    },
    fieldsByErrorCode: { CUSTOMER_NOT_FOUND: 'buyer', INSUFFICIENT_STOCK: 'product' },
    renderRefusal: (form) => renderDesk(request, response, form),
  });
}

export function handleSuggestBuyers(request: AdminRequest, response: AdminResponse): void {
  const options = listBuyerOptions(response.locals.context, parseListQuery(request).search);
  response.render('live/suggestions', { fieldName: 'buyer', options });
}

export function handleSuggestProducts(request: AdminRequest, response: AdminResponse): void {
  const options = listProductOptions(response.locals.context, parseListQuery(request).search);
  response.render('live/suggestions', { fieldName: 'product', options });
}
