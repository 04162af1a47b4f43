import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import {
  requireProduct,
  upsertProduct,
  writeProduct,
  type ProductUpsert,
} from './product.service.ts';

export const MAX_PRODUCT_IMAGE_COUNT = 10;

type ProductChanges = Partial<Omit<ProductUpsert, 'id' | 'stock'>>;

/** Creates a product whose id is `code`, or a random id if `code` is null. */
export function addProduct(
  context: AppContext,
  code: string | null,
  input: Omit<ProductUpsert, 'id'>,
): ProductRow {
  const id = code ?? randomUUID();
  const hasId = eq(sql`lower(${products.id})`, id.toLowerCase());
  const existingProduct = context.database.select().from(products).where(hasId).get();
  if (existingProduct) {
    throw new ApiError(409, 'CODE_IN_USE', `${existingProduct.title} already has this code.`);
  }
  return upsertProduct(context, { ...input, id });
}

/** Changes a product's details, never its stock. Call it inside a transaction. */
export function editProduct(context: AppContext, productId: string, changes: ProductChanges): void {
  const product = requireProduct(context, productId);
  if (changes.isOneOfAKind && product.stockOnHand > 1) {
    const message = `There are ${product.stockOnHand} in stock, so this can’t be one of a kind.`;
    throw new ApiError(409, 'NOT_ONE_OF_A_KIND', message);
  }
  const { id, title, priceMinor, earlyAccessFrom, publicFrom, updatedAt } = product;
  const input = { id, title, priceMinor, earlyAccessFrom, publicFrom, stock: 0, ...changes };
  // `writeProduct` ignores an older timestamp, and the website's clock may be ahead of ours.
  const now = context.getNow().toISOString();
  writeProduct(context, input, updatedAt > now ? updatedAt : now);
}

/** Appends those of `newImageIds` that the product does not already have. */
export function addProductImages(
  context: AppContext,
  productId: string,
  newImageIds: string[],
): void {
  const imageIds = [...new Set([...requireProduct(context, productId).imageIds, ...newImageIds])];
  if (imageIds.length > MAX_PRODUCT_IMAGE_COUNT) {
    const message = `A piece can have ${MAX_PRODUCT_IMAGE_COUNT} photos. Remove one first.`;
    throw new ApiError(409, 'TOO_MANY_IMAGES', message);
  }
  editProduct(context, productId, { imageIds });
}

function listOtherImageIds(context: AppContext, productId: string, imageId: string): string[] {
  const { imageIds } = requireProduct(context, productId);
  if (!imageIds.includes(imageId)) {
    throw new ApiError(404, 'PHOTO_NOT_FOUND', 'That photo has already been removed.');
  }
  return imageIds.filter((id) => id !== imageId);
}

export function moveProductImageFirst(
  context: AppContext,
  productId: string,
  imageId: string,
): void {
  const imageIds = [imageId, ...listOtherImageIds(context, productId, imageId)];
  editProduct(context, productId, { imageIds });
}

/** The files stay, because a past order or another product may show the same image. */
export function removeProductImage(context: AppContext, productId: string, imageId: string): void {
  editProduct(context, productId, { imageIds: listOtherImageIds(context, productId, imageId) });
}
