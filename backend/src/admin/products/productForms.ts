import { z } from 'zod';
import type { ProductRow } from '../../models/product.model.ts';
import type { ReleaseTimes } from '../../services/products/deliveryStaff.service.ts';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../services/products/productStaff.service.ts';
import { idSchema } from '../../validators/common.validator.ts';
import { priceMinorSchema, stockDeltaSchema } from '../../validators/product.validator.ts';
import {
  LATE_EARLY_ACCESS_MESSAGE,
  staffProductShape,
} from '../../validators/productStaff.validator.ts';
import {
  checkboxField,
  createIntegerField,
  createMoneyField,
  createOptionalField,
  formatMoneyInput,
} from '../forms/fields.ts';
import { createPhotosField } from '../forms/photoField.ts';
import { createShopTimeField, formatShopTimeInput } from '../forms/shopTimeField.ts';

const detailsFormSchema = z.object({
  title: staffProductShape.title,
  description: staffProductShape.description,
  priceMinor: createMoneyField(priceMinorSchema),
  crystalId: createOptionalField(idSchema),
  deliveryName: createOptionalField(staffProductShape.deliveryName),
  isPublished: checkboxField,
});

export const newProductFormSchema = detailsFormSchema.extend({
  code: createOptionalField(staffProductShape.code),
  stock: createIntegerField(staffProductShape.stock),
  photos: createPhotosField(0, MAX_PRODUCT_IMAGE_COUNT),
});

export const productFormSchema = detailsFormSchema.extend({ isOneOfAKind: checkboxField });

export const photosFormSchema = z.object({ photos: createPhotosField(1, MAX_PRODUCT_IMAGE_COUNT) });

export const stockFormSchema = z.object({
  direction: z.enum(['add', 'subtract']),
  qty: createIntegerField(stockDeltaSchema.min(1)),
  note: createOptionalField(z.string().trim().max(200)),
});

/** A blank `earlyAccessFrom` means no early access. */
export function createTimesFormSchema(storedTimes?: ReleaseTimes): z.ZodType<ReleaseTimes> {
  return z
    .object({
      earlyAccessFrom: createOptionalField(createShopTimeField(storedTimes?.earlyAccessFrom)),
      publicFrom: createShopTimeField(storedTimes?.publicFrom),
    })
    .transform((times) => ({
      ...times,
      earlyAccessFrom: times.earlyAccessFrom ?? times.publicFrom,
    }))
    .refine(({ earlyAccessFrom, publicFrom }) => earlyAccessFrom <= publicFrom, {
      path: ['earlyAccessFrom'],
      error: LATE_EARLY_ACCESS_MESSAGE,
    });
}

export function formatTimeValues({ earlyAccessFrom, publicFrom }: ReleaseTimes): object {
  return {
    earlyAccessFrom: earlyAccessFrom < publicFrom ? formatShopTimeInput(earlyAccessFrom) : '',
    publicFrom: formatShopTimeInput(publicFrom),
  };
}

/** Omits stock, so that a sale does not make an open form stale. */
export function formatProductValues(product: ProductRow): object {
  const { title, description, crystalId, deliveryName, isPublished, isOneOfAKind } = product;
  return {
    title,
    description,
    crystalId,
    deliveryName,
    isPublished,
    isOneOfAKind,
    priceMinor: formatMoneyInput(product.priceMinor),
    ...formatTimeValues(product),
  };
}
