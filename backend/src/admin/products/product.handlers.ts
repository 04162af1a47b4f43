import type { ProductRow } from '../../models/product.model.ts';
import { requireProduct } from '../../services/products/product.service.ts';
import {
  addProduct,
  addProductImages,
  editProduct,
} from '../../services/products/productStaff.service.ts';
import { searchStaffProducts } from '../../services/products/productStaffList.service.ts';
import { getAvailableStock } from '../../services/stock/stock.service.ts';
import { adjustStock } from '../../services/stock/stockAdjustment.service.ts';
import { formatPrice } from '../../utils/money.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { listCrystalOptions } from '../crystals/crystalOptions.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { PHOTO_FIELDS_BY_ERROR_CODE } from '../forms/photoField.ts';
import { formatShopTimeInput } from '../forms/shopTimeField.ts';
import { submitForm } from '../forms/submitForm.ts';
import { formatNumber } from '../rendering/filters.ts';
import {
  createTimesFormSchema,
  formatProductValues,
  newProductFormSchema,
  productFormSchema,
  stockFormSchema,
} from './productForms.ts';
import { renderProduct, STATUS_LABELS } from './productPage.ts';
import { getProductPath } from './productPaths.ts';
import { storeProductPhotos } from './productPhoto.handlers.ts';

function renderNewProduct(response: AdminResponse, form: FormState): void {
  const crystalOptions = listCrystalOptions(response.locals.context);
  response.render('products/newProduct', { form, crystalOptions });
}

function describeEdit(product: ProductRow, priceMinor: number): string {
  if (priceMinor === product.priceMinor) return `Edited ${product.title}`;
  return `Edited ${product.title} and changed its price from ${formatPrice(product.priceMinor)} to ${formatPrice(priceMinor)}`;
}

export function handleListProducts(request: AdminRequest, response: AdminResponse): void {
  const status = parseFilter(request.query.status, STATUS_LABELS);
  const page = searchStaffProducts(response.locals.context, parseListQuery(request), { status });
  response.render('products/list', { page, statusLabels: STATUS_LABELS });
}

export function handleShowNewProduct(_request: AdminRequest, response: AdminResponse): void {
  const publicFrom = formatShopTimeInput(response.locals.context.getNow());
  renderNewProduct(response, createForm({ stock: 1, isPublished: true, publicFrom }));
}

export function handleAddProduct(_request: AdminRequest, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  return submitForm(response, {
    schema: newProductFormSchema.and(createTimesFormSchema()),
    prepare: ({ photos }) => storeProductPhotos(context, photos),
    save: ({ code, photos, ...input }, imageIds) => {
      const { id, title } = addProduct(context, code, input);
      addProductImages(context, id, imageIds);
      const targetPath = getProductPath(id);
      const description = `Added ${title}, with ${formatNumber(input.stock)} in stock`;
      return {
        redirectPath: targetPath,
        message: 'Piece added.',
        audit: { category: 'stock', description, targetPath },
      };
    },
    fieldsByErrorCode: { ...PHOTO_FIELDS_BY_ERROR_CODE, CODE_IN_USE: 'code' },
    renderRefusal: (form) => renderNewProduct(response, form),
  });
}

export function handleShowProduct(request: AdminRequest<'id'>, response: AdminResponse): void {
  renderProduct(response, request.params.id);
}

export function handleEditProduct(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const product = requireProduct(context, request.params.id);
  const targetPath = getProductPath(product.id);
  return submitForm(response, {
    schema: productFormSchema.and(createTimesFormSchema(product)),
    storedValues: formatProductValues(product),
    save: (changes) => {
      editProduct(context, product.id, changes);
      const description = describeEdit(product, changes.priceMinor);
      return {
        redirectPath: targetPath,
        message: 'Changes saved.',
        audit: { category: 'product', description, targetPath },
      };
    },
    fieldsByErrorCode: { NOT_ONE_OF_A_KIND: 'isOneOfAKind' },
    renderRefusal: (form) => renderProduct(response, product.id, { form }),
  });
}

export function handleAdjustStock(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const { id: productId, title } = requireProduct(context, request.params.id);
  const targetPath = getProductPath(productId);
  return submitForm(response, {
    schema: stockFormSchema,
    save: ({ direction, qty, note }) => {
      const stockDelta = direction === 'add' ? qty : -qty;
      adjustStock(context, { productId, stockDelta, type: 'staffAdjustment' });
      const summary = `${direction === 'add' ? 'Added' : 'Took off'} ${formatNumber(qty)}`;
      const description = `${summary} × ${title}${note ? `: ${note}` : ''}`;
      return {
        redirectPath: targetPath,
        message: `${summary}. Now ${formatNumber(getAvailableStock(context, productId))} available.`,
        audit: { category: 'stock', description, targetPath },
      };
    },
    fieldsByErrorCode: { INSUFFICIENT_STOCK: 'qty' },
    renderRefusal: (stockForm) => renderProduct(response, productId, { stockForm }),
  });
}
