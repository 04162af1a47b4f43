import { z } from 'zod';
import { findHealthClaim } from '../utils/healthClaims.ts';

/** SQLite returns an unpaired surrogate altered, so a stored id would no longer match its own row. */
export const idSchema = z
  .string()
  .min(1)
  .max(100)
  .refine((id) => !/\p{Surrogate}/u.test(id), 'Invalid input: expected well-formed Unicode');

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

/** Accepts any UTC offset and outputs the stored form: UTC with milliseconds, which sorts as text. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

export const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'Enter a full link that starts with https://' })
  .max(2000);

export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ErrorBody' });

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<List<Item>> {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns the schema for required text that the shop publishes. It rejects health claims. */
export function createPublishedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Fill this in')
    .max(maxLength, `Keep this to ${maxLength} characters`)
    .superRefine((text, refinement) => {
      const phrase = findHealthClaim(text);
      if (phrase) refinement.addIssue(`“${phrase}” reads as a health claim. Please reword it.`);
    });
}
