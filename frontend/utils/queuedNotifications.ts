import { subDays } from 'date-fns/subDays';
import type { QueuedNotification } from '@/api/generated/endpoints';

const MAX_AGE_DAYS = 7;

/** A customer's queue keeps 30 days of history, which a new device must not replay. */
export function isNotificationRecent({ createdAt }: QueuedNotification, now: Date): boolean {
  return new Date(createdAt) > subDays(now, MAX_AGE_DAYS);
}
