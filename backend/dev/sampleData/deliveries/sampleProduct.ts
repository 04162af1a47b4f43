import type { ProductInput } from '../../../src/validators/product.validator.ts';

/** It has no images, so the app shows its crystal. A `stock` of 1 makes it one of a kind. */
export type SampleProduct = Pick<
  ProductInput,
  'id' | 'crystalId' | 'title' | 'description' | 'priceMinor' | 'stock'
>;
