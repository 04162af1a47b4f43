import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { upsertProduct } from '../../src/services/products/product.service.ts';

/** Returns the input for a product that has been public for a day. */
export function buildProductInput(context, overrides = {}) {
  const yesterday = addHours(context.getNow(), -24).toISOString();
  return {
    id: randomUUID(),
    crystalId: null,
    title: 'Amethyst cluster',
    priceMinor: 1000,
    currency: 'GBP',
    stock: 10,
    imageUrls: [],
    earlyAccessFrom: yesterday,
    publicFrom: yesterday,
    ...overrides,
  };
}

export function createProduct(context, overrides = {}) {
  return upsertProduct(context, buildProductInput(context, overrides));
}

/** Creates a product that customers see now and guests see in a day. */
export function createEarlyAccessProduct(context, overrides = {}) {
  const publicFrom = addHours(context.getNow(), 24).toISOString();
  return createProduct(context, { publicFrom, ...overrides });
}

export function updateProduct(context, product, changes) {
  const { id, title, priceMinor, earlyAccessFrom, publicFrom } = product;
  const requiredFields = { id, title, priceMinor, earlyAccessFrom, publicFrom, stock: 0 };
  return upsertProduct(context, { ...requiredFields, ...changes });
}
