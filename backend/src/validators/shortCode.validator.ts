import { z } from 'zod';

/** Accepts a code from `generateShortCode` as people type or paste it. */
export const shortCodeSchema = z
  .string()
  .max(100)
  .transform((code) =>
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ''),
  )
  .describe('Case, spaces and punctuation are ignored.');
