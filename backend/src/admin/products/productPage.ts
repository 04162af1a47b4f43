import {
  getStaffProduct,
  type ProductStatus,
} from '../../services/products/productStaffList.service.ts';
import { getCardImageUrl } from '../../services/media/publicImage.service.ts';
import type { AdminResponse } from '../adminTypes.ts';
import { listCrystalOptions } from '../crystals/crystalOptions.ts';
import { createEditForm } from '../forms/editForm.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { formatProductValues } from './productForms.ts';

export const STATUS_LABELS: Record<ProductStatus, string> = {
  public: 'On sale',
  earlyAccess: 'Early access',
  scheduled: 'Scheduled',
  soldOut: 'Sold out',
  unpublished: 'Hidden',
};

export function renderProduct(
  response: AdminResponse,
  productId: string,
  refusedForms: { form?: FormState; stockForm?: FormState; photosForm?: FormState } = {},
): void {
  const { context } = response.locals;
  const product = getStaffProduct(context, productId);
  response.render('products/product', {
    product,
    statusLabels: STATUS_LABELS,
    images: product.imageIds.map((id) => ({ id, url: getCardImageUrl(context, id) })),
    crystalOptions: listCrystalOptions(context, product.crystalId ? [product.crystalId] : []),
    form: createEditForm(formatProductValues(product)),
    stockForm: createForm({ direction: 'add' }),
    photosForm: createForm(),
    ...refusedForms,
  });
}
