export interface Settings {
  /** Null until the user answers the consent sheet. */
  analyticsOptIn: boolean | null;
  liveReminders: boolean;
  liveReminderMinutes: number;
  fullMoonReminder: boolean;
}
