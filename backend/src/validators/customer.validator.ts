import { z } from 'zod';

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254);

export const customerSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    pointsBalance: z.int(),
    inviteCode: z.string(),
    birthDate: z.iso.date().nullable(),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

/** Strict, because the website owns every other field and a silently ignored one would mislead. */
export const customerUpdateSchema = z.strictObject({ birthDate: customerSchema.shape.birthDate });
export type CustomerUpdate = z.infer<typeof customerUpdateSchema>;
