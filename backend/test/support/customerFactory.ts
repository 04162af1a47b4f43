import { randomUUID } from 'node:crypto';
import { customers } from '../../src/models/customer.model.ts';
import { generateShortCode } from '../../src/utils/secretToken.ts';

export function createCustomer(context, overrides = {}) {
  const id = randomUUID();
  const timestamp = context.getNow().toISOString();
  return context.database
    .insert(customers)
    .values({
      id,
      email: `${id}@example.com`,
      displayName: 'Test Customer',
      passwordHash: 'unusable',
      inviteCode: generateShortCode(),
      createdAt: timestamp,
      updatedAt: timestamp,
      ...overrides,
    })
    .returning()
    .get();
}
