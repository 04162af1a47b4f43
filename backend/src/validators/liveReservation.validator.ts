import { z } from 'zod';
import { normalizeChatHandle } from '../utils/chatHandle.ts';
import { basketLineSchema, qtySchema } from './basket.validator.ts';
import { idSchema } from './common.validator.ts';
import { priceMinorSchema, productTitleSchema } from './product.validator.ts';
import { shortCodeSchema } from './shortCode.validator.ts';

export const chatHandleSchema = z
  .string()
  .transform(normalizeChatHandle)
  .pipe(z.string().min(1, 'Enter a chat handle').max(80));

export const newLiveReservationSchema = z
  .object({
    liveSessionId: idSchema,
    customerId: idSchema.optional(),
    chatHandle: chatHandleSchema.optional(),
    /** An existing product, or the title of one to create. */
    product: z.union([z.object({ id: idSchema }), z.object({ title: productTitleSchema })]),
    qty: qtySchema,
    unitPriceMinor: priceMinorSchema.min(1, 'Enter the price called on air'),
  })
  .refine(({ customerId, chatHandle }) => customerId ?? chatHandle, {
    path: ['customerId'],
    error: 'Choose a customer or enter a chat handle',
  });
export type NewLiveReservation = z.infer<typeof newLiveReservationSchema>;

export const codeRedemptionSchema = z.object({ code: shortCodeSchema });
export type CodeRedemption = z.infer<typeof codeRedemptionSchema>;

export const liveBasketSchema = z
  .object({
    liveSessionId: z.string(),
    title: z.string(),
    startsAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().describe('The earliest deadline of its lines.'),
    subtotalMinor: z.int(),
    lines: z.array(basketLineSchema),
  })
  .meta({ id: 'LiveBasket' });
export type LiveBasket = z.infer<typeof liveBasketSchema>;
