import { isNotificationLogged, writeLogEntry } from '@/database/notificationLogRepository';
import { createSerialQueue } from '@/store/serialQueue';
import type { AppThunk } from '@/store/types';
import type { LocalNotification } from '@/types/notification';

// Overlapping syncs fetch the same notifications.
const enqueuePresentation = createSerialQueue();

/** Shows each of `notifications` that this installation has not shown before. */
export function presentNewNotifications(notifications: LocalNotification[]): AppThunk {
  return enqueuePresentation(async (_dispatch, _getState, { database, pushGateway }) => {
    for (const { id, title, body, kind, targetId } of notifications) {
      const wasPresented = await database.runTransaction((transaction) =>
        isNotificationLogged(transaction, id),
      );
      if (wasPresented) continue;
      await pushGateway.presentLocal(id, title, { body, kind, targetId });
      await database.runTransaction((transaction) => writeLogEntry(transaction, id, new Date()));
    }
  });
}
