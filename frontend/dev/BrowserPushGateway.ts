import { FLOATING_SHADOW, LIGHT_COLORS } from '@/constants/theme';
import type { NotificationDetails, Reminder } from '@/types/notification';
import { FakePushGateway } from './FakePushGateway';

/** Set this localStorage item to "denied" to refuse the prompt or withdraw the permission. */
const PERMISSION_KEY = 'notificationPermission';
const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 8000;

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px 16px; border: 0;
  border-radius: 20px; font: 14px/20px system-ui; text-align: left; cursor: pointer;
  color: ${LIGHT_COLORS.foreground}; background: ${LIGHT_COLORS.surface}; box-shadow: ${FLOATING_SHADOW}`;

/** Fires reminders on time, and draws each notification as a banner that can be tapped. */
export class BrowserPushGateway extends FakePushGateway {
  constructor() {
    super();
    this.onReceive((notification) => this.showBanner(notification));
    setInterval(() => this.deliverDueReminders(), POLL_INTERVAL_MS);
  }

  override async hasPermission(): Promise<boolean> {
    return localStorage.getItem(PERMISSION_KEY) === 'granted';
  }

  override async requestPermission(): Promise<boolean> {
    if (!localStorage.getItem(PERMISSION_KEY)) localStorage.setItem(PERMISSION_KEY, 'granted');
    return this.hasPermission();
  }

  override async scheduleLocal(
    id: string,
    date: Date,
    title: string,
    details: NotificationDetails,
  ): Promise<void> {
    await super.scheduleLocal(id, date, title, details);
    console.info(`reminder "${id}" scheduled for ${date.toISOString()}`);
  }

  private showBanner(notification: Reminder): void {
    const title = Object.assign(document.createElement('b'), { textContent: notification.title });
    const banner = document.createElement('button');
    banner.ariaLabel = `Notification: ${notification.title}`;
    banner.style.cssText = BANNER_STYLE;
    banner.append(title, document.createElement('br'), notification.body);
    banner.addEventListener('click', () => {
      banner.remove();
      this.tapNotification(notification);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
