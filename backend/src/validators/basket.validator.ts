import { z } from 'zod';
import { idSchema } from './common.validator.ts';
import { prizeKindSchema } from './prize.validator.ts';
import { productSummarySchema } from './product.validator.ts';

export const MAX_LINE_QTY = 99;

export const qtySchema = z.int().min(1).max(MAX_LINE_QTY);

const lineSourceSchema = z.enum(['app', 'live', 'prize']).meta({ id: 'LineSource' });
export type LineSource = z.infer<typeof lineSourceSchema>;

/** The fields that basket lines and order lines share. */
export const lineSchema = z.object({
  id: z.string(),
  productId: z.string(),
  ...productSummarySchema.shape,
  qty: z.int(),
  unitPriceMinor: z.int(),
  source: lineSourceSchema,
});

export const basketLineSchema = lineSchema
  .extend({
    maxQty: z.int().describe('The most that can be bought. A higher `qty` must be reduced.'),
    isSoldOut: z.boolean(),
    previousUnitPriceMinor: z.int().nullable().describe('Set when the price has changed.'),
    liveSessionId: z.string().nullable(),
    liveReservationId: z
      .string()
      .nullable()
      .describe('Set for a live reservation, whose `qty` is fixed.'),
    prizeId: z.string().nullable(),
    prizeKind: prizeKindSchema.nullable(),
    expiresAt: z.iso
      .datetime()
      .nullable()
      .describe('The deadline of a live reservation or a prize.'),
  })
  .meta({ id: 'BasketLine' });
export type BasketLine = z.infer<typeof basketLineSchema>;

const checkoutBlockerSchema = z
  .object({
    code: z.enum(['BASKET_EMPTY', 'PAID_LINE_REQUIRED', 'INSUFFICIENT_STOCK']),
    message: z.string(),
  })
  .meta({ id: 'CheckoutBlocker' });
export type CheckoutBlocker = z.infer<typeof checkoutBlockerSchema>;

const pendingOrderSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    totalMinor: z.int(),
    expiresAt: z.iso.datetime(),
    matchesBasket: z.boolean().describe('True if checkout resumes it; false if it replaces it.'),
  })
  .meta({ id: 'PendingOrder' });

export const basketSchema = z
  .object({
    id: z.string(),
    lines: z.array(basketLineSchema),
    subtotalMinor: z.int(),
    pointsToRedeem: z.int(),
    totalMinor: z.int(),
    maxRedeemablePoints: z.int(),
    pointsBalance: z.int(),
    pointsBalanceAfterOrder: z.int(),
    priceChecksum: z.string().describe('Identifies the prices shown. Send it to POST /checkout.'),
    checkoutBlocker: checkoutBlockerSchema.nullable(),
    pendingOrder: pendingOrderSchema.nullable(),
  })
  .meta({ id: 'Basket' });
export type Basket = z.infer<typeof basketSchema>;

export const newBasketLineSchema = z.object({
  productId: idSchema,
  qty: qtySchema,
  liveSessionId: idSchema.nullish().describe('Gives a featured product the source `live`.'),
});
export type NewBasketLine = z.infer<typeof newBasketLineSchema>;

export const basketLineUpdateSchema = z.object({ qty: qtySchema });
export type BasketLineUpdate = z.infer<typeof basketLineUpdateSchema>;

export const basketPointsSchema = z.object({ pointsToRedeem: z.int().min(0) });
export type BasketPoints = z.infer<typeof basketPointsSchema>;
