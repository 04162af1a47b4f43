import { z } from 'zod';
import type { LiveSessionRow } from '../../models/liveSession.model.ts';
import { requireLiveSession } from '../../services/live/liveSessionLookup.service.ts';
import {
  addFeaturedProducts,
  moveFeaturedProductFirst,
  removeFeaturedProduct,
} from '../../services/live/liveSessionStaff.service.ts';
import {
  serializeLiveProduct,
  suggestLiveProducts,
} from '../../services/live/liveSuggestion.service.ts';
import { requireProduct } from '../../services/products/product.service.ts';
import { idSchema } from '../../validators/common.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createListField } from '../forms/fields.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseListQuery } from '../forms/listQuery.ts';
import { submitAction, submitForm, type SubmissionResult } from '../forms/submitForm.ts';
import { formatCount } from '../rendering/filters.ts';
import { getSessionPath } from './livePaths.ts';
import { buildSessionAuditEntry } from './session.handlers.ts';

type ProductRequest = AdminRequest<'id' | 'productId'>;

const MAX_CANDIDATE_COUNT = 12;

const additionFormSchema = z.object({
  productIds: createListField(z.array(idSchema).min(1, 'Tick the pieces to feature')),
});

function getFeaturedPath(session: LiveSessionRow): string {
  return `${getSessionPath(session.id)}/featured`;
}

function buildFeaturedResult(session: LiveSessionRow, message: string): SubmissionResult {
  const description = `Changed the featured pieces of “${session.title}”`;
  const audit = buildSessionAuditEntry(session, description);
  return { redirectPath: getFeaturedPath(session), message, audit };
}

function renderFeatured(
  request: AdminRequest<'id'>,
  response: AdminResponse,
  form: FormState,
): void {
  const { context } = response.locals;
  const session = requireLiveSession(context, request.params.id);
  response.render('live/featured', {
    session,
    form,
    featuredProducts: session.featuredProductIds.map((productId) =>
      serializeLiveProduct(context, requireProduct(context, productId)),
    ),
    candidates: suggestLiveProducts(context, parseListQuery(request).search, {
      maxCount: MAX_CANDIDATE_COUNT,
      excludedIds: session.featuredProductIds,
    }),
  });
}

export function handleShowFeatured(request: AdminRequest<'id'>, response: AdminResponse): void {
  renderFeatured(request, response, createForm());
}

export function handleAddFeatured(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const session = requireLiveSession(context, request.params.id);
  return submitForm(response, {
    schema: additionFormSchema,
    save: ({ productIds }) => {
      addFeaturedProducts(context, session.id, productIds);
      return buildFeaturedResult(session, `${formatCount(productIds.length, 'piece')} added.`);
    },
    renderRefusal: (form) => renderFeatured(request, response, form),
  });
}

export function handleRemoveFeatured({ params }: ProductRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const session = requireLiveSession(context, params.id);
  const { id, title } = requireProduct(context, params.productId);
  submitAction(response, {
    redirectPath: getFeaturedPath(session),
    save: () => {
      removeFeaturedProduct(context, session.id, id);
      return buildFeaturedResult(session, `${title} is no longer featured.`);
    },
  });
}

export function handleMoveFeaturedFirst({ params }: ProductRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const session = requireLiveSession(context, params.id);
  const { id, title } = requireProduct(context, params.productId);
  submitAction(response, {
    redirectPath: getFeaturedPath(session),
    save: () => {
      moveFeaturedProductFirst(context, session.id, id);
      return buildFeaturedResult(session, `${title} is now first.`);
    },
  });
}
