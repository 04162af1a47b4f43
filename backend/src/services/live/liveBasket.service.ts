import { min } from 'date-fns/min';
import type { AppContext } from '../../config/context.ts';
import { getSubtotalMinor } from '../../utils/basketRules.ts';
import type { LiveBasket } from '../../validators/liveReservation.validator.ts';
import { getBasket } from '../basket/basket.service.ts';
import { requireLiveSession } from './liveSessionLookup.service.ts';

/** Groups the customer's live reservations by session, earliest deadline first. */
export function listLiveBaskets(context: AppContext, customerId: string): LiveBasket[] {
  const reservedLines = getBasket(context, customerId).lines.filter(
    (line) => line.liveReservationId,
  );
  const liveSessionIds = new Set(reservedLines.flatMap((line) => line.liveSessionId ?? []));
  return [...liveSessionIds]
    .map((liveSessionId) => {
      const { title, startsAt } = requireLiveSession(context, liveSessionId);
      const lines = reservedLines.filter((line) => line.liveSessionId === liveSessionId);
      const expiresAt = min(lines.flatMap((line) => line.expiresAt ?? [])).toISOString();
      const subtotalMinor = getSubtotalMinor(lines);
      return { liveSessionId, title, startsAt, expiresAt, subtotalMinor, lines };
    })
    .sort((first, second) => first.expiresAt.localeCompare(second.expiresAt));
}
