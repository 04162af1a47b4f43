import type { AppContext } from '../../src/config/context.ts';
import { customers } from '../../src/models/customer.model.ts';
import { seedCustomers } from './customers.ts';

/** Fills a database that has no customers. Delete the data directory to start again. */
export async function seedSampleData(context: AppContext): Promise<void> {
  if (context.database.select().from(customers).limit(1).get()) return;
  await seedCustomers(context);
}
