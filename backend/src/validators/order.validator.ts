import { z } from 'zod';
import { lineSchema } from './basket.validator.ts';
import { idSchema, timestampInputSchema } from './common.validator.ts';

const orderStatusSchema = z
  .enum(['pending', 'paid', 'shipped', 'cancelled'])
  .meta({ id: 'OrderStatus' });
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    origin: z.enum(['app', 'website']).describe('An order placed on the website has no lines.'),
    status: orderStatusSchema,
    cancellationReason: z.enum(['expired', 'replaced', 'website']).nullable(),
    isUnderReview: z.boolean().describe('True while staff have a problem with it to resolve.'),
    lines: z.array(lineSchema.meta({ id: 'OrderLine' })),
    subtotalMinor: z.int(),
    pointsRedeemed: z.int(),
    totalMinor: z.int(),
    placedAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().nullable().describe('The payment deadline of a pending order.'),
    paidAt: z.iso.datetime().nullable(),
    shippedAt: z.iso.datetime().nullable(),
    cancelledAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

export const importedOrderSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  number: z.string().trim().min(1).max(50),
  placedAt: timestampInputSchema,
  totalMinor: z.int().min(0),
  status: orderStatusSchema,
});
export type ImportedOrder = z.infer<typeof importedOrderSchema>;

export const checkoutRequestSchema = z
  .object({
    priceChecksum: z
      .string()
      .max(100)
      .optional()
      .describe('From the basket that the customer saw. Checkout is refused if it has changed.'),
  })
  .default({});
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

export const checkoutSchema = z
  .object({ orderId: z.string(), checkoutUrl: z.string() })
  .meta({ id: 'Checkout' });
export type Checkout = z.infer<typeof checkoutSchema>;

export const flagResolutionSchema = z.object({
  /** `collect` takes the missing stock and points now. `dismiss` changes neither. */
  action: z.enum(['collect', 'dismiss']),
  note: z.string().trim().min(1, 'Say what was done').max(500),
});
export type FlagResolution = z.infer<typeof flagResolutionSchema>;
