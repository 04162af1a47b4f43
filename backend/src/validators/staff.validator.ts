import { z } from 'zod';
import { emailSchema } from './customer.validator.ts';

const MIN_PASSWORD_LENGTH = 12;
// bcrypt ignores every byte after these.
const MAX_PASSWORD_BYTE_COUNT = 72;

export const staffEmailSchema = emailSchema.pipe(z.email('Enter a full email address'));

export const staffNameSchema = z.string().trim().min(1, 'Enter a name').max(80);

export const staffPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine(
    (password) => Buffer.byteLength(password) <= MAX_PASSWORD_BYTE_COUNT,
    'Use a shorter password',
  );

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1).max(1000),
  newPassword: staffPasswordSchema,
});
