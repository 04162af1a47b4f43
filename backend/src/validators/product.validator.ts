import { z } from 'zod';
import { idSchema, timestampInputSchema } from './common.validator.ts';
import { pageQuerySchema } from './cursor.validator.ts';

const MAX_PRICE_MINOR = 10_000_000;
const MAX_STOCK = 1_000_000;
const MAX_FILTER_CRYSTAL_COUNT = 1000;

export const priceMinorSchema = z.int().min(0).max(MAX_PRICE_MINOR);
export const stockDeltaSchema = z.int().min(-MAX_STOCK).max(MAX_STOCK);
export const productTitleSchema = z.string().trim().min(1).max(200);
const deliveryNameSchema = z.string().trim().min(1).max(80);

/** What a basket line, an order line or a prize shows of its product. */
export const productSummarySchema = z.object({
  title: z.string(),
  crystalId: z.string().nullable(),
  thumbnailUrl: z.string().nullable().describe('The first image, at the size of a product card.'),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productSchema = z
  .object({
    id: z.string(),
    ...productSummarySchema.shape,
    description: z.string(),
    deliveryName: z.string().nullable(),
    priceMinor: z.int(),
    currency: z.literal('GBP'),
    stock: z.int().describe('The units that are for sale, which excludes reserved units.'),
    imageUrls: z.array(z.string()),
    publicFrom: z.iso.datetime(),
    earlyAccessFrom: z.iso.datetime(),
    isSoldOut: z.boolean(),
    isOneOfAKind: z.boolean(),
    isEarlyAccess: z.boolean().describe('True until `publicFrom`.'),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

/** An omitted optional field keeps its stored value. `stock` applies only to a new product. */
export const productInputSchema = z.object({
  id: idSchema,
  crystalId: idSchema.nullish(),
  title: productTitleSchema,
  description: z.string().trim().max(2000).optional(),
  deliveryName: deliveryNameSchema.nullish(),
  priceMinor: priceMinorSchema,
  currency: z.literal('GBP').optional(),
  stock: z.int().min(0).max(MAX_STOCK),
  imageUrls: z
    .array(z.url({ protocol: /^https?$/ }).max(2000))
    .max(20)
    .optional(),
  publicFrom: timestampInputSchema,
  earlyAccessFrom: timestampInputSchema,
  isOneOfAKind: z.boolean().optional().describe('For a new product, defaults to `stock` = 1.'),
  isPublished: z.boolean().optional().describe('False withdraws the product from sale.'),
});
export type ProductInput = z.infer<typeof productInputSchema>;

const booleanParameterSchema = z.stringbool().meta({ override: { type: 'boolean' } });

export const productQuerySchema = pageQuerySchema.extend({
  search: z.string().max(200).optional(),
  crystalId: z
    .string()
    .transform((crystalIds) => crystalIds.split(',').map((crystalId) => crystalId.trim()))
    .pipe(z.array(z.string()).max(MAX_FILTER_CRYSTAL_COUNT))
    .optional()
    .describe('One crystal id, or several separated by commas.'),
  deliveryName: deliveryNameSchema.optional(),
  priceBelowMinor: z.coerce.number().int().min(1).optional(),
  newOnly: booleanParameterSchema.optional().describe('Only products from the last 14 days.'),
  inStockOnly: booleanParameterSchema.optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;

const deliverySchema = z
  .object({
    name: z.string(),
    product: productSchema.describe(
      'The newest product, whose image and dates stand for them all.',
    ),
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof deliverySchema>;

export const latestDeliverySchema = z.object({ delivery: deliverySchema.nullable() });
export type LatestDelivery = z.infer<typeof latestDeliverySchema>;
