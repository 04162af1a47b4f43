import pMap from 'p-map';
import type { AppContext } from '../../config/context.ts';
import type { NewAuditEntry } from '../../services/staff/audit.service.ts';
import { requireProduct } from '../../services/products/product.service.ts';
import {
  addProductImages,
  moveProductImageFirst,
  removeProductImage,
} from '../../services/products/productStaff.service.ts';
import { storeProductImage } from '../../services/media/publicImage.service.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import type { UploadedFile } from '../forms/fields.ts';
import { PHOTO_FIELDS_BY_ERROR_CODE } from '../forms/photoField.ts';
import { submitAction, submitForm } from '../forms/submitForm.ts';
import { formatCount } from '../rendering/filters.ts';
import { photosFormSchema } from './productForms.ts';
import { renderProduct } from './productPage.ts';
import { getProductPath } from './productPaths.ts';

/** Resolves to the image ids. The concurrency limit bounds the memory of decoded images. */
export function storeProductPhotos(context: AppContext, files: UploadedFile[]): Promise<string[]> {
  return pMap(files, ({ buffer }) => storeProductImage(context, buffer), { concurrency: 2 });
}

function buildAuditEntry(context: AppContext, productId: string): NewAuditEntry {
  const description = `Changed the photos of ${requireProduct(context, productId).title}`;
  return { category: 'product', description, targetPath: getProductPath(productId) };
}

export function handleAddProductPhotos(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const { id } = requireProduct(context, request.params.id);
  return submitForm(response, {
    schema: photosFormSchema,
    prepare: ({ photos }) => storeProductPhotos(context, photos),
    save: (_input, imageIds) => {
      addProductImages(context, id, imageIds);
      const message = `${formatCount(imageIds.length, 'photo')} added.`;
      return { redirectPath: getProductPath(id), message, audit: buildAuditEntry(context, id) };
    },
    fieldsByErrorCode: PHOTO_FIELDS_BY_ERROR_CODE,
    renderRefusal: (photosForm) => renderProduct(response, id, { photosForm }),
  });
}

export function handleMoveProductPhotoFirst(
  { params }: AdminRequest<'id' | 'imageId'>,
  response: AdminResponse,
): void {
  const { context } = response.locals;
  submitAction(response, {
    redirectPath: getProductPath(params.id),
    save: () => {
      moveProductImageFirst(context, params.id, params.imageId);
      return { message: 'Cover photo changed.', audit: buildAuditEntry(context, params.id) };
    },
  });
}

export function handleRemoveProductPhoto(
  { params }: AdminRequest<'id' | 'imageId'>,
  response: AdminResponse,
): void {
  const { context } = response.locals;
  submitAction(response, {
    redirectPath: getProductPath(params.id),
    save: () => {
      removeProductImage(context, params.id, params.imageId);
      return { message: 'Photo removed.', audit: buildAuditEntry(context, params.id) };
    },
  });
}
