import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { customers, type CustomerRow } from '../../models/customer.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { getLatestLocalDate } from '../../utils/calendarDate.ts';
import type { Customer, CustomerUpdate } from '../../validators/customer.validator.ts';
import { requireCustomer } from './customerLookup.service.ts';

const MIN_BIRTH_DATE = '1900-01-01';

export function serializeCustomer(row: CustomerRow): Customer {
  const { id, email, displayName, pointsBalance, inviteCode, birthDate } = row;
  return { id, email, displayName, pointsBalance, inviteCode, birthDate };
}

export function getCustomer(context: AppContext, customerId: string): Customer {
  return serializeCustomer(requireCustomer(context, customerId));
}

function assertBirthDateInRange(context: AppContext, birthDate: string): void {
  if (birthDate < MIN_BIRTH_DATE || birthDate > getLatestLocalDate(context.getNow())) {
    throw new ApiError(400, 'INVALID_BIRTH_DATE', 'Choose a birthday between 1900 and today.');
  }
}

export function updateCustomer(
  context: AppContext,
  customerId: string,
  { birthDate }: CustomerUpdate,
): Customer {
  if (birthDate) assertBirthDateInRange(context, birthDate);
  context.database.update(customers).set({ birthDate }).where(eq(customers.id, customerId)).run();
  return getCustomer(context, customerId);
}
