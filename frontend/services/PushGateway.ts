import type { AxiosInstance } from 'axios';
import type { NotificationDetails, NotificationTarget, Reminder } from '@/types/notification';
import type { DeviceRegistration } from './deviceRegistration';

export type NotificationHandler = (target: NotificationTarget) => void;

export interface PushGateway {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to `hasPermission()`. */
  requestPermission(): Promise<boolean>;
  /** Replaces the installation's stock alert subscriptions. */
  registerDevice(httpClient: AxiosInstance, registration: DeviceRegistration): Promise<void>;
  /** Replaces a pending notification with the same `id`. Does nothing if `date` has passed. */
  scheduleLocal(id: string, date: Date, title: string, details: NotificationDetails): Promise<void>;
  /** Shows a notification immediately. */
  presentLocal(id: string, title: string, details: NotificationDetails): Promise<void>;
  cancelLocal(id: string): Promise<void>;
  /** Removes every notification that the system is still displaying. */
  dismissPresented(): Promise<void>;
  /** Lists the notifications that have not fired, which includes any that the system deferred. */
  listScheduled(): Promise<Reminder[]>;
  /** Reports each notification that fires in the foreground. Returns an unsubscribe function. */
  onReceive(handler: NotificationHandler): () => void;
  /** Reports each tap once, including one that launched the app. Returns an unsubscribe function. */
  onTap(handler: NotificationHandler): () => void;
}
