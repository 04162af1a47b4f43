import { z } from 'zod';
import { findHealthClaim } from '../utils/healthClaims.ts';

// Golden Healer is a crystal's trade name, not a health claim.
const TRADE_NAME_PATTERN = /\bgolden[\s-]+healers?\b/gi;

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
  // An offset can move 9999-12-31 into the year "+010000", which sorts before every other year.
  .refine(
    (timestamp) => new Date(timestamp).getUTCFullYear() !== 10_000,
    'Invalid input: expected a four-digit year in UTC',
  )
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

export function rejectHealthClaim(text: string, refinement: z.RefinementCtx): void {
  const phrase = findHealthClaim(text.replace(TRADE_NAME_PATTERN, ''));
  if (phrase) refinement.addIssue(`“${phrase}” reads as a health claim. Please reword it.`);
}

/** Returns the schema for required text that the shop publishes. It rejects health claims. */
export function createPublishedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Fill this in')
    .max(maxLength, `Keep this to ${maxLength} characters`)
    .superRefine(rejectHealthClaim);
}
