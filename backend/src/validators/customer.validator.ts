import { z } from 'zod';
import { idSchema } from './common.validator.ts';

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

// Each step of the cost doubles the time of a sign-in, and 15 already takes seconds.
const BCRYPT_HASH_PATTERN = /^\$2[aby]\$(0[4-9]|1[0-5])\$[./A-Za-z0-9]{53}$/;

/** The fields that the website owns. */
export const websiteCustomerSchema = z.object({
  id: idSchema,
  email: emailSchema.includes('@'),
  displayName: z.string().trim().min(1).max(100),
  passwordHash: z
    .string()
    .regex(BCRYPT_HASH_PATTERN, 'Expected a $2a$, $2b$ or $2y$ bcrypt hash with a cost of 4 to 15'),
});
export type WebsiteCustomer = z.infer<typeof websiteCustomerSchema>;
