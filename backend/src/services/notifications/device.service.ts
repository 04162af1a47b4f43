import { subDays } from 'date-fns/subDays';
import { and, eq, lt, notInArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { devices } from '../../models/device.model.ts';
import { stockAlertSubscriptions } from '../../models/stockAlert.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { formatShopDate } from '../../utils/shopTime.ts';

const DEVICE_RETENTION_DAYS = 180;

const getDeviceQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(devices)
    .where(eq(devices.id, sql.placeholder('deviceId')))
    .prepare(),
);

function upsertDevice(context: AppContext, deviceId: string, customerId: string | null): void {
  const lastSeenOn = formatShopDate(context.getNow());
  const changes = customerId ? { lastSeenOn, customerId } : { lastSeenOn };
  context.database
    .insert(devices)
    .values({ id: deviceId, ...changes })
    .onConflictDoUpdate({ target: devices.id, set: changes })
    .run();
}

export function isDeviceRegistered(context: AppContext, deviceId: string): boolean {
  return getDeviceQuery(context.database).get({ deviceId }) !== undefined;
}

/** Replaces the device's subscriptions. One that it already had keeps its undelivered alerts. */
export function registerDevice(
  context: AppContext,
  deviceId: string,
  customerId: string | null,
  crystalIds: string[],
): void {
  const subscribedAt = context.getNow().toISOString();
  runTransaction(context.database, () => {
    upsertDevice(context, deviceId, customerId);
    context.database
      .delete(stockAlertSubscriptions)
      .where(
        and(
          eq(stockAlertSubscriptions.deviceId, deviceId),
          notInArray(stockAlertSubscriptions.crystalId, crystalIds),
        ),
      )
      .run();
    if (crystalIds.length === 0) return;
    context.database
      .insert(stockAlertSubscriptions)
      .values(crystalIds.map((crystalId) => ({ deviceId, crystalId, subscribedAt })))
      .onConflictDoNothing()
      .run();
  });
}

/** Throws a 404 for an unregistered device. It writes once a day, or for a new customer. */
export function recordDeviceActivity(
  context: AppContext,
  deviceId: string,
  customerId: string | null,
): void {
  const device = getDeviceQuery(context.database).get({ deviceId });
  if (!device) {
    throw new ApiError(404, 'DEVICE_NOT_FOUND', `device "${deviceId}" is not registered`);
  }
  const isNewCustomer = customerId !== null && customerId !== device.customerId;
  if (isNewCustomer || device.lastSeenOn !== formatShopDate(context.getNow())) {
    upsertDevice(context, deviceId, customerId);
  }
}

export function deleteInactiveDevices(context: AppContext): void {
  const cutoff = formatShopDate(subDays(context.getNow(), DEVICE_RETENTION_DAYS));
  context.database.delete(devices).where(lt(devices.lastSeenOn, cutoff)).run();
}
