import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { devices } from '../../models/device.model.ts';
import { liveReservations } from '../../models/liveReservation.model.ts';
import { customerNotifications } from '../../models/notification.model.ts';
import type {
  NotificationContent,
  QueuedNotification,
} from '../../validators/notification.validator.ts';

const MAX_LISTED_NOTIFICATION_COUNT = 100;
const NOTIFICATION_RETENTION_DAYS = 30;

const getNotificationsQuery = memoizeByDatabase((database) => {
  const { id, kind, targetId, title, body, createdAt, customerId } = customerNotifications;
  // "You claimed…" is false once the reservation is purchased, removed or expired.
  const isCurrent = or(
    isNull(liveReservations.id),
    inArray(liveReservations.status, ['active', 'cancelled']),
  );
  return database
    .select({ id, kind, targetId, title, body, createdAt })
    .from(customerNotifications)
    .leftJoin(liveReservations, eq(liveReservations.id, targetId))
    .where(and(eq(customerId, sql.placeholder('customerId')), isCurrent))
    .orderBy(desc(createdAt))
    .limit(MAX_LISTED_NOTIFICATION_COUNT)
    .prepare();
});

function deleteTargetNotifications(
  context: AppContext,
  customerId: string,
  targetId: string,
): void {
  context.database
    .delete(customerNotifications)
    .where(
      and(
        eq(customerNotifications.customerId, customerId),
        eq(customerNotifications.targetId, targetId),
      ),
    )
    .run();
}

/** Call it in the transaction that makes the change, so that both are stored or neither is. */
export function queueCustomerNotification(
  context: AppContext,
  customerId: string,
  content: NotificationContent,
): void {
  // A reservation's cancellation replaces its confirmation.
  if (content.kind === 'liveReservation') {
    deleteTargetNotifications(context, customerId, content.targetId);
  }
  context.database
    .insert(customerNotifications)
    .values({ ...content, id: randomUUID(), customerId, createdAt: context.getNow().toISOString() })
    .run();
}

/** Lists newest first. Reading removes nothing, so every device of the customer receives each one. */
export function listCustomerNotifications(
  context: AppContext,
  customerId: string,
): QueuedNotification[] {
  return getNotificationsQuery(context.database).all({ customerId });
}

/** Erases the customer's notifications, and their devices with every subscription and alert. */
export function deleteCustomerNotificationData(context: AppContext, customerId: string): void {
  runTransaction(context.database, () => {
    context.database.delete(devices).where(eq(devices.customerId, customerId)).run();
    context.database
      .delete(customerNotifications)
      .where(eq(customerNotifications.customerId, customerId))
      .run();
  });
}

export function deleteExpiredNotifications(context: AppContext): void {
  const cutoff = subDays(context.getNow(), NOTIFICATION_RETENTION_DAYS).toISOString();
  context.database
    .delete(customerNotifications)
    .where(lt(customerNotifications.createdAt, cutoff))
    .run();
}
