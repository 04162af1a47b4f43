import { subDays } from 'date-fns/subDays';
import type { LiveBasket, QueuedNotification } from '@/api/generated/endpoints';

const MAX_AGE_DAYS = 7;

/** A customer's queue keeps 30 days of history, which a new device must not replay. */
export function isNotificationCurrent(
  { kind, targetId, createdAt }: QueuedNotification,
  liveBaskets: LiveBasket[],
  now: Date,
): boolean {
  if (kind !== 'liveReservation') return new Date(createdAt) > subDays(now, MAX_AGE_DAYS);
  return liveBaskets.some(({ lines }) => lines.some((line) => line.liveReservationId === targetId));
}
