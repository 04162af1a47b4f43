import { z } from 'zod';
import { httpsUrlSchema, idSchema } from './common.validator.ts';

const webUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Enter a full link that starts with https://' })
  .max(2000);

export const shopSettingsSchema = z
  .object({
    messagingUrl: httpsUrlSchema.nullable(),
    registrationUrl: webUrlSchema,
    passwordResetUrl: webUrlSchema,
    accountDeletionUrl: webUrlSchema,
    contactUrl: webUrlSchema,
    returnsUrl: webUrlSchema,
    privacyUrl: webUrlSchema,
    deliveryNote: z.string().trim().min(1).max(200),
    promoterDetails: z.string().trim().min(1).max(500),
    liveReservationHours: z.int().min(1).max(336),
    streakPrizeProductId: idSchema.nullable(),
  })
  .meta({ id: 'ShopSettings' });
export type ShopSettings = z.infer<typeof shopSettingsSchema>;
