import type { AppContext } from '../../src/config/context.ts';
import { upsertCustomer } from '../../src/services/website/websiteCustomer.service.ts';
import type { WebsiteCustomer } from '../../src/validators/customer.validator.ts';

/** Creates a customer who cannot sign in. */
export function seedSampleCustomer(
  context: AppContext,
  customer: Omit<WebsiteCustomer, 'passwordHash'>,
): void {
  const updatedAt = context.getNow().toISOString();
  upsertCustomer(context, { ...customer, passwordHash: 'unusable' }, updatedAt);
}
