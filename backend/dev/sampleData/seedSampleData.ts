import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../../src/config/context.ts';
import { runTransaction } from '../../src/config/database.ts';
import { customers } from '../../src/models/customer.model.ts';
import { awardPrize } from '../../src/services/prizes/prize.service.ts';
import { updateShopSettings } from '../../src/services/shopSettings.service.ts';
import { upsertCustomer } from '../../src/services/website/websiteCustomer.service.ts';
import { TEST_ACCOUNTS } from '../testAccounts.ts';
import { TEST_CUSTOMERS } from '../testLogins.ts';
import { DELIVERY_NOTE } from '../website/pricing.ts';
import { seedBackOffice } from './backOffice.ts';
import { seedGames } from './games.ts';
import { seedLiveSessions } from './liveSessions.ts';
import { seedOrderHistory } from './orderHistory.ts';
import { createPastContext } from './pastContext.ts';
import { seedProducts } from './products.ts';

function seedCustomers(context: AppContext): void {
  const updatedAt = context.getNow().toISOString();
  for (const account of TEST_ACCOUNTS) upsertCustomer(context, account, updatedAt);
}

function seedShopSettings(context: AppContext): void {
  updateShopSettings(context, {
    messagingUrl: 'https://chat.example/fernstone-alerts',
    deliveryNote: DELIVERY_NOTE,
    promoterDetails: 'Fernstone, 4 Sample Yard, Whitby, North Yorkshire',
    streakPrizeProductId: 'rose-quartz-tumble',
  });
}

function seedPrize(context: AppContext): void {
  awardPrize(createPastContext(context, subDays(context.getNow(), 9)), {
    customerId: TEST_CUSTOMERS.rowan.id,
    kind: 'quiz',
    productId: 'tigers-eye-tumble',
    idempotencyKey: 'sample-quiz-prize',
  });
}

/** Fills a database that has no customers. Delete the data directory to start again. */
export function seedSampleData(context: AppContext): void {
  if (context.database.select().from(customers).limit(1).get()) return;
  runTransaction(context.database, () => {
    seedCustomers(context);
    seedProducts(context);
    seedShopSettings(context);
    seedOrderHistory(context);
    seedPrize(context);
    seedLiveSessions(context);
    seedGames(context);
    seedBackOffice(context);
  });
}
