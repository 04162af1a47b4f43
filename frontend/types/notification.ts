import type { NotificationKind } from '@/api/generated/endpoints';

/** The kinds that the server queues, and those that only the device schedules. */
export type LocalNotificationKind = NotificationKind | 'liveSession' | 'fullMoon';

/** What a notification is about, which decides the screen that a tap opens. */
export interface NotificationTarget {
  kind: LocalNotificationKind;
  targetId: string;
}

export interface NotificationDetails extends NotificationTarget {
  body: string;
}

export interface LocalNotification extends NotificationDetails {
  id: string;
  title: string;
}

export interface Reminder extends LocalNotification {
  /** When it fires, by the device's clock. */
  date: Date;
}

/** The start of a live session, or the deadline of the customer's reservations from one. */
export interface LiveEvent {
  kind: 'liveSession' | 'liveReservation';
  liveSessionId: string;
  /** Names the session or the reserved products in the reminder's text. */
  subject: string;
  /** UTC ISO text, by the server's clock. */
  occursAt: string;
}
