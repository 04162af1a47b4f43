import { z } from 'zod';
import { productSummarySchema } from './product.validator.ts';

export const prizeKindSchema = z.enum(['quiz', 'streak7']).meta({ id: 'PrizeKind' });
export type PrizeKind = z.infer<typeof prizeKindSchema>;

const prizeStatusSchema = z
  .enum(['awarded', 'inBasket', 'redeemed', 'expired'])
  .meta({ id: 'PrizeStatus' });
export type PrizeStatus = z.infer<typeof prizeStatusSchema>;

export const prizeSchema = z
  .object({
    id: z.string(),
    kind: prizeKindSchema,
    status: prizeStatusSchema,
    productId: z.string().nullable().describe('Null until staff assign a product.'),
    product: productSummarySchema.nullable(),
    awardedAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().nullable().describe('Null while the prize has no product.'),
    orderId: z.string().nullable().describe('The order that redeemed the prize.'),
    shippedAt: z.iso.datetime().nullable().describe('When staff shipped it without an order.'),
  })
  .meta({ id: 'Prize' });
export type Prize = z.infer<typeof prizeSchema>;
