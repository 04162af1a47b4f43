import type { AppContext } from '../config/context.ts';
import { restocks } from '../models/stockAlert.model.ts';

/**
 * Call it when a product arrives in stock or its available stock goes from 0 to above 0, except
 * when an abandoned checkout releases its reservation. It writes one row however many devices
 * subscribe, because `deliverStockAlerts` decides each device's alerts when that device fetches.
 */
export function queueStockAlerts(context: AppContext, productId: string): void {
  const restockedAt = context.getNow().toISOString();
  context.database
    .insert(restocks)
    .values({ productId, restockedAt })
    .onConflictDoUpdate({ target: restocks.productId, set: { restockedAt } })
    .run();
}
