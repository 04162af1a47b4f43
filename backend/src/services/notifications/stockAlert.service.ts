import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { restocks } from '../../models/stockAlert.model.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';

const getUpsertStatement = memoizeByDatabase((database) =>
  database
    .insert(restocks)
    .values(createPlaceholders('productId', 'restockedAt'))
    .onConflictDoUpdate({ target: restocks.productId, set: createPlaceholders('restockedAt') })
    .prepare(),
);

/**
 * The server's side of the app's `PushGateway`. `PushGateway.registerDevice` subscribes a device
 * through `registerDevice`, this function queues its alerts, and `deliverStockAlerts` returns them
 * for `PushGateway.presentLocal` to show.
 *
 * Call it when a product arrives in stock or its available stock goes from 0 to above 0, except
 * when an abandoned checkout releases its reservation. It writes one row however many devices
 * subscribe, because `deliverStockAlerts` decides each device's alerts when that device fetches.
 */
export function queueStockAlerts(context: AppContext, productId: string): void {
  const restockedAt = context.getNow().toISOString();
  getUpsertStatement(context.database).run({ productId, restockedAt });
}
