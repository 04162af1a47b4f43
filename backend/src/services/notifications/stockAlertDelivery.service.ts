import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { products } from '../../models/product.model.ts';
import {
  restocks,
  stockAlerts,
  stockAlertSubscriptions,
  type StockAlertRow,
} from '../../models/stockAlert.model.ts';
import { formatPrice } from '../../utils/money.ts';
import { formatShopDate } from '../../utils/shopTime.ts';
import type { QueuedNotification } from '../../validators/notification.validator.ts';
import { recordDeviceActivity } from './device.service.ts';
import { isProductInStock } from '../stock/stock.service.ts';
import { getVisibilityParameters, isProductVisible } from '../products/visibleProduct.service.ts';

const RESTOCK_MAX_AGE_DAYS = 14;
const ALERT_RETENTION_DAYS = 90;

interface Restock {
  crystalId: string;
  productId: string;
  title: string;
  priceMinor: number;
  restockedAt: string;
  /** When the caller could first buy it: `restockedAt`, or when the product became visible. */
  availableAt: string;
}

const getStatements = memoizeByDatabase((database) => {
  const deviceId = sql.placeholder('deviceId');
  const availableAt = sql<string>`max(${restocks.restockedAt},
    iif(${sql.placeholder('customerId')} is null, ${products.publicFrom}, ${products.earlyAccessFrom}))`;
  return {
    selectRestocks: database
      .select({
        crystalId: stockAlertSubscriptions.crystalId,
        productId: products.id,
        title: products.title,
        priceMinor: products.priceMinor,
        restockedAt: restocks.restockedAt,
        availableAt,
      })
      .from(stockAlertSubscriptions)
      .innerJoin(products, eq(products.crystalId, stockAlertSubscriptions.crystalId))
      .innerJoin(restocks, eq(restocks.productId, products.id))
      .where(
        and(
          eq(stockAlertSubscriptions.deviceId, deviceId),
          isProductVisible,
          isProductInStock,
          gte(availableAt, stockAlertSubscriptions.subscribedAt),
          gte(availableAt, sql.placeholder('cutoff')),
        ),
      )
      .orderBy(desc(availableAt))
      .prepare(),
    selectAlerts: database
      .select()
      .from(stockAlerts)
      .where(
        and(
          eq(stockAlerts.deviceId, deviceId),
          eq(stockAlerts.crystalId, sql.placeholder('crystalId')),
        ),
      )
      .orderBy(desc(stockAlerts.deliveredOn))
      .prepare(),
  };
});

/**
 * An alert covers every restock of its crystal up to the end of its day. It also covers its own
 * restock, which becomes available a second time if the customer signs out during early access.
 */
function isCoveredByAlert(restock: Restock, alert: StockAlertRow): boolean {
  const isSameRestock =
    alert.productId === restock.productId && alert.deliveredAt >= restock.restockedAt;
  return isSameRestock || alert.deliveredOn >= formatShopDate(new Date(restock.availableAt));
}

function insertAlert(context: AppContext, deviceId: string, restock: Restock): StockAlertRow {
  const now = context.getNow();
  return context.database
    .insert(stockAlerts)
    .values({
      id: randomUUID(),
      deviceId,
      crystalId: restock.crystalId,
      productId: restock.productId,
      deliveredAt: now.toISOString(),
      deliveredOn: formatShopDate(now),
    })
    .returning()
    .get();
}

/** Creates an alert if a restock is not yet covered by one. Otherwise returns the latest. */
function findOrCreateAlert(
  context: AppContext,
  deviceId: string,
  crystalId: string,
  crystalRestocks: Restock[],
): StockAlertRow | undefined {
  const alerts = getStatements(context.database).selectAlerts.all({ deviceId, crystalId });
  const newRestock = crystalRestocks.find(
    (restock) => !alerts.some((alert) => isCoveredByAlert(restock, alert)),
  );
  return newRestock ? insertAlert(context, deviceId, newRestock) : alerts[0];
}

function serializeAlert(alert: StockAlertRow, { title, priceMinor }: Restock): QueuedNotification {
  return {
    id: alert.id,
    kind: 'stockAlert',
    targetId: alert.productId,
    title: 'On your wishlist, now in stock',
    body: `${title}, ${formatPrice(priceMinor)}`,
    createdAt: alert.deliveredAt,
  };
}

/**
 * Returns the latest alert for each subscribed crystal, while the caller can still buy its product.
 * A repeated fetch returns the same ids, so a lost response loses no alert.
 */
export function deliverStockAlerts(
  context: AppContext,
  deviceId: string,
  customerId: string | null,
): QueuedNotification[] {
  return runTransaction(context.database, () => {
    recordDeviceActivity(context, deviceId, customerId);
    const recentRestocks = getStatements(context.database).selectRestocks.all({
      ...getVisibilityParameters(context, customerId),
      deviceId,
      cutoff: subDays(context.getNow(), RESTOCK_MAX_AGE_DAYS).toISOString(),
    });
    const crystalIds = new Set(recentRestocks.map((restock) => restock.crystalId));
    return [...crystalIds].flatMap((crystalId) => {
      const crystalRestocks = recentRestocks.filter((restock) => restock.crystalId === crystalId);
      const alert = findOrCreateAlert(context, deviceId, crystalId, crystalRestocks);
      const restock = crystalRestocks.find(({ productId }) => productId === alert?.productId);
      return alert && restock ? serializeAlert(alert, restock) : [];
    });
  });
}

export function deleteExpiredStockAlerts(context: AppContext): void {
  const cutoff = subDays(context.getNow(), ALERT_RETENTION_DAYS).toISOString();
  context.database.delete(stockAlerts).where(lt(stockAlerts.deliveredAt, cutoff)).run();
}
