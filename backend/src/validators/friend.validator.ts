import { z } from 'zod';
import { createListSchema, createPageSchema } from './common.validator.ts';
import { shortCodeSchema } from './shortCode.validator.ts';

export const friendRequestBodySchema = z.object({ inviteCode: shortCodeSchema });
export type FriendRequestBody = z.infer<typeof friendRequestBodySchema>;

const friendStatusSchema = z.enum(['accepted', 'incoming', 'outgoing']).meta({
  id: 'FriendStatus',
  description: 'An incoming request awaits the caller; an outgoing one awaits the other customer.',
});
export type FriendStatus = z.infer<typeof friendStatusSchema>;

export const publicCustomerSchema = z
  .object({ customerId: z.string(), displayName: z.string() })
  .meta({ id: 'PublicCustomer' });
export type PublicCustomer = z.infer<typeof publicCustomerSchema>;

export const friendSchema = z
  .object({ ...publicCustomerSchema.shape, status: friendStatusSchema })
  .meta({ id: 'Friend' });
export type Friend = z.infer<typeof friendSchema>;

export const friendListSchema = createListSchema(friendSchema);

export const blockedCustomerPageSchema = createPageSchema(publicCustomerSchema);
