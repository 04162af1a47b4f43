import type { AppContext } from '../../config/context.ts';
import { listCrystalPhotos } from '../guide/crystalPhoto.service.ts';
import {
  getProductThumbnailUrl,
  type ProductSummaryRow,
} from '../products/productSummary.service.ts';
import { getThumbnailUrl } from '../media/publicImage.service.ts';

export function findCrystalThumbnailUrl(context: AppContext, crystalId: string): string | null {
  const [photo] = listCrystalPhotos(context, crystalId);
  return photo ? getThumbnailUrl(context, photo.imageId) : null;
}

/** A product without an image shows its crystal's photo, as it does in the app. */
export function findStaffThumbnailUrl(context: AppContext, row: ProductSummaryRow): string | null {
  const url = getProductThumbnailUrl(context, row);
  return url ?? (row.crystalId ? findCrystalThumbnailUrl(context, row.crystalId) : null);
}
