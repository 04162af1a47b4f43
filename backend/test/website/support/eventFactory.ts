import bcrypt from 'bcrypt';
import { subMinutes } from 'date-fns/subMinutes';
import { TEST_START_TIME } from '../../support/testServer.ts';

export const PASSWORD = 'correct password';
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);

/** Returns an event that happened `ageMinutes` before the test clock's start. */
export function buildEvent(type, data, ageMinutes = 0) {
  return { type, timestamp: subMinutes(TEST_START_TIME, ageMinutes).toISOString(), data };
}

export function buildCustomerEvent({ ageMinutes, id = 'wren', ...overrides } = {}) {
  const data = { id, email: `${id}@example.com`, displayName: 'Wren', passwordHash: PASSWORD_HASH };
  return buildEvent('customer.upserted', { ...data, ...overrides }, ageMinutes);
}

export function buildDeletionEvent({ ageMinutes, id = 'wren' } = {}) {
  return buildEvent('customer.deleted', { id }, ageMinutes);
}

export function buildPointsEvent({ ageMinutes, ...overrides } = {}) {
  const data = { customerId: 'wren', pointsDelta: 100, reason: 'Welcome' };
  return buildEvent('points.adjusted', { ...data, ...overrides }, ageMinutes);
}

export function buildOrderImportEvent({ ageMinutes, ...overrides } = {}) {
  const data = {
    id: 'order-1',
    customerId: 'wren',
    number: 'W-1',
    placedAt: TEST_START_TIME,
    totalMinor: 1200,
    status: 'paid',
  };
  return buildEvent('order.imported', { ...data, ...overrides }, ageMinutes);
}

export function buildProductEvent({ ageMinutes, ...overrides } = {}) {
  const data = {
    id: 'geode',
    title: 'Amethyst geode',
    priceMinor: 2000,
    stock: 5,
    earlyAccessFrom: TEST_START_TIME,
    publicFrom: TEST_START_TIME,
  };
  return buildEvent('product.upserted', { ...data, ...overrides }, ageMinutes);
}

export function buildStockEvent({ ageMinutes, ...overrides } = {}) {
  return buildEvent(
    'stock.adjusted',
    { productId: 'geode', stockDelta: -1, ...overrides },
    ageMinutes,
  );
}
