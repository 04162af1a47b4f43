import type { AppContext } from '../src/config/context.ts';
import { createStaffAccount, findStaffByEmail } from '../src/services/staff.service.ts';
import { TEST_PASSWORD } from './testLogins.ts';

export const TEST_STAFF = { email: 'staff@example.com', name: 'Fern', password: TEST_PASSWORD };

/** Creates the test staff account unless it exists. */
export async function seedStaff(context: AppContext): Promise<void> {
  if (!findStaffByEmail(context, TEST_STAFF.email)) await createStaffAccount(context, TEST_STAFF);
}
