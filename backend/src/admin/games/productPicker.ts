import { z } from 'zod';
import type { ProductRow } from '../../models/product.model.ts';
import { suggestLiveProducts } from '../../services/live/liveSuggestion.service.ts';
import { requireProduct } from '../../services/products/product.service.ts';
import { getStaffProduct } from '../../services/products/productStaffList.service.ts';
import type { AdminResponse } from '../adminTypes.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseListQuery } from '../forms/listQuery.ts';
import { submitForm, type SubmissionResult } from '../forms/submitForm.ts';

const MAX_CANDIDATE_COUNT = 8;

const choiceFormSchema = z.object({ productId: z.string('Choose a piece') });

/** A page whose template includes games/productPicker.njk. */
export interface PickerPage {
  template: string;
  chosenProductId: string | null | undefined;
  locals?: object;
}

export function renderPickerPage(
  response: AdminResponse,
  { template, chosenProductId, locals }: PickerPage,
  form: FormState = createForm(),
): void {
  const { context } = response.locals;
  response.render(template, {
    ...locals,
    form,
    chosenProduct: chosenProductId && getStaffProduct(context, chosenProductId),
    candidates: suggestLiveProducts(context, parseListQuery(response.req).search, {
      maxCount: MAX_CANDIDATE_COUNT,
      excludedIds: chosenProductId ? [chosenProductId] : [],
    }),
  });
}

export function submitProductChoice(
  response: AdminResponse,
  page: PickerPage,
  save: (product: ProductRow) => SubmissionResult,
): Promise<void> {
  return submitForm(response, {
    schema: choiceFormSchema,
    save: ({ productId }) => save(requireProduct(response.locals.context, productId)),
    fieldsByErrorCode: { INSUFFICIENT_STOCK: 'productId' },
    renderRefusal: (form) => renderPickerPage(response, page, form),
  });
}
