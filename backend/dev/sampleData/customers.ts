import type { AppContext } from '../../src/config/context.ts';
import { customers } from '../../src/models/customer.model.ts';
import { hashPassword } from '../../src/utils/password.ts';
import { generateShortCode } from '../../src/utils/secretToken.ts';
import { TEST_CUSTOMERS, TEST_PASSWORD } from '../testLogins.ts';

export async function seedCustomers(context: AppContext): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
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
