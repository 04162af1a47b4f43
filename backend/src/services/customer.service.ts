import type { CustomerRow } from '../models/customer.model.ts';
import type { Customer } from '../validators/customer.validator.ts';

export function serializeCustomer(row: CustomerRow): Customer {
  const { id, email, displayName, pointsBalance, inviteCode, birthDate } = row;
  return { id, email, displayName, pointsBalance, inviteCode, birthDate };
}
