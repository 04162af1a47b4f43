import { z } from 'zod';
import { customerSchema, emailSchema } from './customer.validator.ts';

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(1000),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });
export type RefreshTokenBody = z.infer<typeof refreshTokenBodySchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = tokenPairSchema.extend({ customer: customerSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
