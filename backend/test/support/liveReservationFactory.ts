import { recordLiveReservation } from '../../src/services/live/liveReservationStaff.service.ts';
import { newLiveReservationSchema } from '../../src/validators/liveReservation.validator.ts';
import { createEndedLiveSession } from './liveSessionFactory.ts';

/** Reserves one unit in a session that ends now. `overrides` needs a `customerId` or `chatHandle`. */
export function createLiveReservation(context, product, overrides) {
  const input = newLiveReservationSchema.parse({
    liveSessionId: overrides.liveSessionId ?? createEndedLiveSession(context).id,
    product,
    qty: 1,
    unitPriceMinor: product.priceMinor,
    ...overrides,
  });
  return recordLiveReservation(context, input);
}
