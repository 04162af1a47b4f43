import type { z } from 'zod';
import { findHealthClaim } from '../utils/healthClaims.ts';
import { idSchema } from './common.validator.ts';
import { productInputSchema } from './product.validator.ts';

// The stone's trade name, which the guide also allows.
const TRADE_NAME_PATTERN = /\bgolden[\s-]+healers?\b/gi;

// These are back office pages, so /admin/products/<code> could not open the product.
const RESERVED_CODES = ['new', 'import', 'deliveries'];

export const LATE_EARLY_ACCESS_MESSAGE = 'Early access must start before the public time';

export function rejectHealthClaim(text: string, refinement: z.RefinementCtx): void {
  const phrase = findHealthClaim(text.replace(TRADE_NAME_PATTERN, ''));
  if (phrase) refinement.addIssue(`“${phrase}” reads as a health claim. Please reword it.`);
}

const { title, description, deliveryName, stock } = productInputSchema.shape;

/** The product fields that staff write, in a form or in a delivery file. */
export const staffProductShape = {
  code: idSchema
    .trim()
    .regex(/^[a-z\d][\w ./-]*$/i, 'Use only letters, numbers and dashes, like BRZ-014')
    .refine((code) => !RESERVED_CODES.includes(code.toLowerCase()), 'Choose a different code'),
  title: title.superRefine(rejectHealthClaim),
  description: description.unwrap().superRefine(rejectHealthClaim),
  deliveryName: deliveryName.unwrap().unwrap().superRefine(rejectHealthClaim),
  stock,
};
