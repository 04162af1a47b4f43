import type { LiveBasket, LiveSession } from '@/api/generated/endpoints';
import type { LiveEvent } from '@/types/notification';
import { sumLineQty } from './basket';
import { formatCount } from './counts';

/** The title of a basket's only product, or "3 pieces". */
export function describeReservedProducts({ lines }: LiveBasket): string {
  const [firstLine] = lines;
  return firstLine && lines.length === 1
    ? firstLine.title
    : formatCount(sumLineQty(lines), 'piece');
}

export function createSessionEvent({ id, title, startsAt }: LiveSession): LiveEvent {
  return { kind: 'liveSession', liveSessionId: id, subject: title, occursAt: startsAt };
}

export function createDeadlineEvent(basket: LiveBasket): LiveEvent {
  return {
    kind: 'liveReservation',
    liveSessionId: basket.liveSessionId,
    subject: describeReservedProducts(basket),
    occursAt: basket.expiresAt,
  };
}

export function hasNewReservation(baskets: LiveBasket[], previousBaskets: LiveBasket[]): boolean {
  const previousIds = previousBaskets.flatMap(({ lines }) =>
    lines.map((line) => line.liveReservationId),
  );
  return baskets.some(({ lines }) =>
    lines.some((line) => !previousIds.includes(line.liveReservationId)),
  );
}
