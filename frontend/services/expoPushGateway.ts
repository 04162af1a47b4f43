import { startOfSecond } from 'date-fns/startOfSecond';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationContentInput,
  type NotificationPermissionsStatus,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import type { NotificationDetails, NotificationTarget, Reminder } from '@/types/notification';
import { sendDeviceRegistration } from './deviceRegistration';
import { createNotificationChannels } from './notificationChannels';
import type { PushGateway } from './PushGateway';

/** iOS lists a date trigger as a relative interval, so the absolute time is stored beside it. */
type NotificationData = NotificationTarget & { timestamp: number };

/** On Android 13 `granted` stays true when the app's notifications are disabled; `status` does not. */
function isPermissionGranted({ status }: NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

function createContent(
  date: Date,
  title: string,
  { body, kind, targetId }: NotificationDetails,
): NotificationContentInput {
  const data = { kind, targetId, timestamp: date.getTime() } satisfies NotificationData;
  return { title, body, data, sound: true };
}

function parseRequest({ identifier, content }: NotificationRequest): Reminder {
  const { kind, targetId, timestamp } = content.data as unknown as NotificationData;
  return {
    id: identifier,
    date: new Date(timestamp),
    title: content.title ?? '',
    body: content.body ?? '',
    kind,
    targetId,
  };
}

export function createExpoPushGateway(): PushGateway {
  // Without a handler, a notification that fires in the foreground is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    registerDevice: sendDeviceRegistration,
    cancelLocal: cancelScheduledNotificationAsync,
    dismissPresented: dismissAllNotificationsAsync,
    listScheduled: async () => (await getAllScheduledNotificationsAsync()).map(parseRequest),
    hasPermission: async () => isPermissionGranted(await getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createNotificationChannels();
      return isPermissionGranted(await requestPermissionsAsync());
    },

    async scheduleLocal(id, date, title, details) {
      await createNotificationChannels();
      // iOS truncates `date` to whole seconds, and rejects a result that is not in the future.
      if (startOfSecond(date) <= new Date()) return;
      await scheduleNotificationAsync({
        identifier: id,
        content: createContent(date, title, details),
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: details.kind },
      });
    },

    async presentLocal(id, title, details) {
      await createNotificationChannels();
      await scheduleNotificationAsync({
        identifier: id,
        content: createContent(new Date(), title, details),
        // A trigger without `type` fires immediately.
        trigger: { channelId: details.kind },
      });
    },

    onReceive(handler) {
      const subscription = addNotificationReceivedListener(({ request }) =>
        handler(parseRequest(request)),
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        handler(parseRequest(notification.request));
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
