import { idSchema, rejectHealthClaim } from './common.validator.ts';
import { productInputSchema } from './product.validator.ts';

// These are back office pages, so /admin/products/<code> could not open the product.
const RESERVED_CODES = ['new', 'import', 'deliveries'];

export const LATE_EARLY_ACCESS_MESSAGE = 'Early access must start before the public time';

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
