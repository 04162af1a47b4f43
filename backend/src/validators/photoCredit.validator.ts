import { z } from 'zod';
import { requiresAttribution } from '../utils/photoLicences.ts';
import { httpsUrlSchema } from './common.validator.ts';

const creditTextSchema = z.string().trim().min(1).max(300);

export const photoCreditSchema = z
  .object({
    title: creditTextSchema,
    author: creditTextSchema,
    licence: creditTextSchema,
    sourceUrl: httpsUrlSchema.nullable(),
  })
  .refine(({ licence, sourceUrl }) => sourceUrl !== null || !requiresAttribution(licence), {
    path: ['sourceUrl'],
    error: 'This licence needs a link to where the photo came from',
  });
