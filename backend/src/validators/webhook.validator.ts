import { z } from 'zod';
import { idSchema, timestampInputSchema } from './common.validator.ts';
import { websiteCustomerSchema } from './customer.validator.ts';
import { importedOrderSchema } from './order.validator.ts';
import { pointsDeltaSchema, pointsReasonSchema } from './points.validator.ts';
import { productInputSchema, stockDeltaSchema } from './product.validator.ts';

export const webhookHeadersSchema = z.object({
  'webhook-id': z.string().max(200).describe('Unique to the event, and the same on every retry.'),
  'webhook-timestamp': z.string().describe('The Unix time of this attempt, in seconds.'),
  'webhook-signature': z.string(),
});

const baseEventSchema = z.object({
  timestamp: timestampInputSchema.describe('When the change happened on the website.'),
});

export const webhookEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('customer.upserted'), data: websiteCustomerSchema }),
  baseEventSchema.extend({ type: z.literal('customer.deleted'), data: z.object({ id: idSchema }) }),
  baseEventSchema.extend({
    type: z.literal('points.adjusted'),
    data: z.object({
      customerId: idSchema,
      pointsDelta: pointsDeltaSchema,
      reason: pointsReasonSchema,
    }),
  }),
  baseEventSchema.extend({ type: z.literal('product.upserted'), data: productInputSchema }),
  baseEventSchema.extend({
    type: z.literal('stock.adjusted'),
    data: z.object({
      productId: idSchema,
      stockDelta: stockDeltaSchema,
      reservationId: idSchema.nullish(),
    }),
  }),
  baseEventSchema.extend({
    type: z.enum(['order.paid', 'order.shipped', 'order.cancelled']),
    data: z.object({ orderId: idSchema }),
  }),
  baseEventSchema.extend({ type: z.literal('order.imported'), data: importedOrderSchema }),
]);
export type WebhookEvent = z.infer<typeof webhookEventSchema>;

export const webhookResultSchema = z.object({
  outcome: z.enum(['processed', 'deferred', 'duplicate']),
  dependencyKey: z
    .string()
    .nullable()
    .describe('The resource that a deferred event waits for, such as "customer:42".'),
});
export type WebhookResult = z.infer<typeof webhookResultSchema>;
