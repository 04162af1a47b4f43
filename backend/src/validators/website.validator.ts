import { z } from 'zod';
import { idSchema } from './common.validator.ts';
import { customerSchema } from './customer.validator.ts';
import { orderSchema } from './order.validator.ts';

export const checkoutTokenParamsSchema = z.object({ token: z.string().max(200) });
export type CheckoutTokenParams = z.infer<typeof checkoutTokenParamsSchema>;

export const websiteCheckoutSchema = z.object({
  order: orderSchema,
  customer: customerSchema.pick({ id: true, email: true, displayName: true }),
  returnUrl: z.string().describe('Opens the app. It carries no result: the app asks the backend.'),
});
export type WebsiteCheckout = z.infer<typeof websiteCheckoutSchema>;

export const websiteReservationRequestSchema = z.object({
  id: idSchema
    .optional()
    .describe('Repeating it replaces its reservation of `productId`. Products may share one.'),
  productId: idSchema,
  qty: z.int().min(1),
});
export type WebsiteReservationRequest = z.infer<typeof websiteReservationRequestSchema>;

export const websiteReservationSchema = z.object({
  id: z.string(),
  productId: z.string(),
  qty: z.int(),
  expiresAt: z.iso.datetime(),
});
export type WebsiteReservation = z.infer<typeof websiteReservationSchema>;
