import { randomUUID } from 'node:crypto';
import { awardPrize } from '../../src/services/prizes/prize.service.ts';

/** Awards a streak prize. Pass null as `product` for one that staff have yet to assign. */
export function createPrize(context, customer, product, overrides = {}) {
  return awardPrize(context, {
    customerId: customer.id,
    kind: 'streak7',
    productId: product?.id ?? null,
    idempotencyKey: randomUUID(),
    ...overrides,
  });
}
