export interface Settings {
  /** Null until the user answers the consent sheet. */
  analyticsOptIn: boolean | null;
  liveReminders: boolean;
  liveReminderMinutes: number;
  fullMoonReminder: boolean;
  /** A `YYYY-MM-DD` local date, or null until the user enters one. */
  birthDate: string | null;
}
