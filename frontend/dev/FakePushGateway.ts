import type { AxiosInstance } from 'axios';
import { sendDeviceRegistration, type DeviceRegistration } from '@/services/deviceRegistration';
import type { NotificationHandler, PushGateway } from '@/services/PushGateway';
import type { NotificationDetails, NotificationTarget, Reminder } from '@/types/notification';

interface RecordedCall {
  method: keyof PushGateway;
  args: unknown[];
}

/** Records each call that has an effect. A reminder fires only through `deliverDueReminders`. */
export class FakePushGateway implements PushGateway {
  isPermissionGranted = false;
  /** The user's answer to the system prompt. */
  isPromptAccepted = true;
  readonly calls: RecordedCall[] = [];
  deliveredNotifications: Reminder[] = [];

  private readonly remindersById = new Map<string, Reminder>();
  private readonly receiveHandlers = new Set<(notification: Reminder) => void>();
  private readonly tapHandlers = new Set<NotificationHandler>();
  private launchTarget: NotificationTarget | null = null;

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.calls.push({ method: 'requestPermission', args: [] });
    this.isPermissionGranted ||= this.isPromptAccepted;
    return this.isPermissionGranted;
  }

  async registerDevice(httpClient: AxiosInstance, registration: DeviceRegistration): Promise<void> {
    this.calls.push({ method: 'registerDevice', args: [registration] });
    await sendDeviceRegistration(httpClient, registration);
  }

  async scheduleLocal(
    id: string,
    date: Date,
    title: string,
    details: NotificationDetails,
  ): Promise<void> {
    this.calls.push({ method: 'scheduleLocal', args: [id, date, title, details] });
    if (date > new Date()) this.remindersById.set(id, { id, date, title, ...details });
  }

  async presentLocal(id: string, title: string, details: NotificationDetails): Promise<void> {
    this.calls.push({ method: 'presentLocal', args: [id, title, details] });
    this.deliverNotification({ id, date: new Date(), title, ...details });
  }

  async cancelLocal(id: string): Promise<void> {
    this.calls.push({ method: 'cancelLocal', args: [id] });
    this.remindersById.delete(id);
  }

  async dismissPresented(): Promise<void> {
    this.calls.push({ method: 'dismissPresented', args: [] });
    this.deliveredNotifications = [];
  }

  async listScheduled(): Promise<Reminder[]> {
    return [...this.remindersById.values()];
  }

  onReceive(handler: (notification: Reminder) => void): () => void {
    this.receiveHandlers.add(handler);
    return () => void this.receiveHandlers.delete(handler);
  }

  onTap(handler: NotificationHandler): () => void {
    this.tapHandlers.add(handler);
    if (this.launchTarget) handler(this.launchTarget);
    this.launchTarget = null;
    return () => void this.tapHandlers.delete(handler);
  }

  deliverDueReminders(now = new Date()): void {
    for (const reminder of this.remindersById.values()) {
      if (reminder.date > now) continue;
      this.remindersById.delete(reminder.id);
      this.deliverNotification(reminder);
    }
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(target: NotificationTarget): void {
    if (this.tapHandlers.size === 0) this.launchTarget = target;
    this.tapHandlers.forEach((handler) => handler(target));
  }

  private deliverNotification(notification: Reminder): void {
    this.deliveredNotifications.push(notification);
    this.receiveHandlers.forEach((handler) => handler(notification));
  }
}
