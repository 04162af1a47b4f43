import type { AppContext } from '../src/config/context.ts';
import { createStaffAccount, findStaffByEmail } from '../src/services/staff/staff.service.ts';
import { TEST_STAFF } from './testStaff.ts';

/** Creates the test staff account unless it exists. */
export async function seedStaff(context: AppContext): Promise<void> {
  if (!findStaffByEmail(context, TEST_STAFF.email)) await createStaffAccount(context, TEST_STAFF);
}
