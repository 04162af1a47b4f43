import type { AppContext } from '../../config/context.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import type { ProductSummary } from '../../validators/product.validator.ts';
import { getCardImageUrl } from '../media/publicImage.service.ts';

export const productSummaryColumns = {
  title: products.title,
  crystalId: products.crystalId,
  imageIds: products.imageIds,
  imageUrls: products.imageUrls,
};

export type ProductSummaryRow = Pick<ProductRow, keyof typeof productSummaryColumns>;

export function getProductThumbnailUrl(
  context: AppContext,
  { imageIds: [imageId], imageUrls: [imageUrl] }: ProductSummaryRow,
): string | null {
  return imageId ? getCardImageUrl(context, imageId) : (imageUrl ?? null);
}

export function serializeProductSummary(
  context: AppContext,
  row: ProductSummaryRow,
): ProductSummary {
  const { title, crystalId } = row;
  return { title, crystalId, thumbnailUrl: getProductThumbnailUrl(context, row) };
}
