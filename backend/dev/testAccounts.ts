import bcrypt from 'bcrypt';
import type { WebsiteCustomer } from '../src/validators/customer.validator.ts';
import { TEST_CUSTOMERS, TEST_PASSWORD } from './testLogins.ts';

// Every browser test starts a server, so the hash must be quick to create.
const MIN_BCRYPT_COST = 4;

const passwordHash = bcrypt.hashSync(TEST_PASSWORD, MIN_BCRYPT_COST);

/** The accounts that the sample database and the fake website both start with. */
export const TEST_ACCOUNTS: WebsiteCustomer[] = Object.values(TEST_CUSTOMERS).map((customer) => ({
  ...customer,
  passwordHash,
}));
