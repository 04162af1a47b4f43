import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseEnvironment, type Environment } from '../src/config/environment.ts';
import { BACKEND_DIRECTORY, DEFAULT_DATA_DIRECTORY } from '../src/config/paths.ts';

const DEFAULT_PORT = 4000;
const DEFAULT_PHOTO_DIRECTORY = path.resolve(BACKEND_DIRECTORY, '../../shared/photos');

/** Supplies a development default for each variable that `variables` does not set. */
export function createDevEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const port = Number(variables.PORT ?? DEFAULT_PORT);
  const publicUrl = variables.PUBLIC_URL ?? `http://localhost:${port}`;
  return parseEnvironment({
    PORT: String(port),
    DATA_DIRECTORY: DEFAULT_DATA_DIRECTORY,
    PUBLIC_URL: publicUrl,
    JWT_SECRET: 'development-jwt-secret-not-for-production',
    WEBSITE_URL: `http://${new URL(publicUrl).hostname}:${port + 1}`,
    WEBSITE_WEBHOOK_SECRET: `whsec_${btoa('development-webhook-secret')}`,
    WEBSITE_API_KEY: 'development-api-key-not-for-production',
    PHOTO_DIRECTORY: existsSync(DEFAULT_PHOTO_DIRECTORY) ? DEFAULT_PHOTO_DIRECTORY : undefined,
    LOG_LEVEL: 'warn',
    ...variables,
  });
}
