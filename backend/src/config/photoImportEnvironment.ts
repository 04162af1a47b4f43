import { z } from 'zod';
import { DEFAULT_DATA_DIRECTORY } from './paths.ts';

/** The variables of `npm run import:photos`. None is required, and none is a secret. */
export const photoImportEnvironmentSchema = z.object({
  DATA_DIRECTORY: z.string().min(1).default(DEFAULT_DATA_DIRECTORY),
  COMMONS_API_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://commons.wikimedia.org/w/api.php'),
  PHOTO_IMPORT_CONTACT: z
    .string()
    .trim()
    .regex(/^[ -~]*$/, 'Invalid input: expected printable ASCII, for the User-Agent header')
    .optional(),
});

export type PhotoImportEnvironment = z.infer<typeof photoImportEnvironmentSchema>;
