import { z } from 'zod';
import { formatPrice } from '../../utils/money.ts';
import { REQUIRED_MESSAGE } from './issueMessages.ts';

// Each factory converts what a browser submits into the input of one of the API's validators.

const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}(,\d{3})+)$/;
const POUNDS_PATTERN = /^(?=.*\d)(\d*|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/;

const requiredTextSchema = z.string().normalize('NFKC').trim().min(1, REQUIRED_MESSAGE);

/** Reads "250", "+250", "−250" and "1,250". */
export function createIntegerField(schema: z.ZodType<number, number>): z.ZodType<number> {
  return requiredTextSchema
    .overwrite((text) => text.replace(/^[-−–—]\s*/, '-').replace(/^\+\s*/, '+'))
    .regex(INTEGER_PATTERN, 'Enter a whole number')
    .transform((text) => Number(text.replaceAll(',', '')))
    .pipe(schema);
}

/** Reads pounds ("12", "£12.5", "1,250.00") and outputs minor units. */
export function createMoneyField(schema: z.ZodNumber): z.ZodType<number> {
  const maxAmountMinor = schema.maxValue ?? Infinity;
  return requiredTextSchema
    .overwrite((text) => text.replace(/^£\s*/, ''))
    .regex(POUNDS_PATTERN, 'Enter pounds and pence, like 12.50')
    .transform((text) => Math.round(Number(text.replaceAll(',', '')) * 100))
    .pipe(z.number().max(maxAmountMinor, `Enter ${formatPrice(maxAmountMinor)} or less`))
    .pipe(schema);
}

export function formatMoneyInput(amountMinor: number): string {
  return (amountMinor / 100).toFixed(2);
}

/** Outputs null for a blank or absent field. */
export function createOptionalField<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return z
    .preprocess((value) => (String(value).trim() === '' ? null : value), schema.nullable())
    .default(null);
}

/** Reads a name that is submitted any number of times, such as a group of checkboxes. */
export function createListField<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((value) => [value].flat(), schema).prefault([]);
}

/** A browser submits nothing for an unticked checkbox. */
export const checkboxField = z.stringbool().default(false);

export interface UploadedFile {
  originalname: string;
  buffer: Buffer;
}

/** Outputs the chosen files, which may be none. */
export function createFilesField(
  maxFileCount: number,
  maxMegabytes: number,
): z.ZodType<UploadedFile[]> {
  const fileSchema = z
    .object({ originalname: z.string(), buffer: z.custom<Buffer>(Buffer.isBuffer) })
    .superRefine(({ originalname, buffer }, refinement) => {
      if (buffer.length <= maxMegabytes * 1024 ** 2) return;
      refinement.addIssue(`${originalname} is over ${maxMegabytes} MB. Choose a smaller file.`);
    });
  return z.array(fileSchema).max(maxFileCount).default([]);
}
