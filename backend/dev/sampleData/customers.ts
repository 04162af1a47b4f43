import type { AppContext } from '../../src/config/context.ts';
import { customers } from '../../src/models/customer.model.ts';
import { generateShortCode } from '../../src/utils/secretToken.ts';
import { TEST_CUSTOMERS } from '../testLogins.ts';

export function seedCustomers(context: AppContext, passwordHash: string): void {
  const createdAt = context.getNow().toISOString();
  const rows = Object.values(TEST_CUSTOMERS).map((customer) => ({
    ...customer,
    passwordHash,
    inviteCode: generateShortCode(),
    createdAt,
    updatedAt: createdAt,
  }));
  context.database.insert(customers).values(rows).run();
}
