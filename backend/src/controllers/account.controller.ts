import { getCustomer, updateCustomer } from '../services/account/customer.service.ts';
import { deleteCustomerData } from '../services/account/customerData.service.ts';
import type { Customer, CustomerUpdate } from '../validators/customer.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleGetCustomer({ context, customerId }: CustomerRequest): Customer {
  return getCustomer(context, customerId);
}

export function handleUpdateCustomer({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: CustomerUpdate }>): Customer {
  return updateCustomer(context, customerId, body);
}

export function handleDeleteCustomerData({ context, customerId }: CustomerRequest): void {
  deleteCustomerData(context, customerId);
}
