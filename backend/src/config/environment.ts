import { z } from 'zod';

const secretSchema = z.string().min(32);
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: baseUrlSchema,
  JWT_SECRET: secretSchema,
  WEBSITE_URL: baseUrlSchema,
  WEBSITE_WEBHOOK_SECRET: secretSchema.refine(
    (secret) => z.base64().safeParse(secret.replace(/^whsec_/, '')).success,
    'Invalid input: expected base64 with an optional whsec_ prefix',
  ),
  WEBSITE_API_KEY: secretSchema,
  PHOTO_DIRECTORY: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable, without its value. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
