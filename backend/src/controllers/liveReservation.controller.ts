import { listLiveBaskets } from '../services/live/liveBasket.service.ts';
import { redeemLiveReservationCode } from '../services/live/liveReservationAssignment.service.ts';
import type { List } from '../validators/common.validator.ts';
import type { CodeRedemption, LiveBasket } from '../validators/liveReservation.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleListLiveBaskets({ context, customerId }: CustomerRequest): List<LiveBasket> {
  return { items: listLiveBaskets(context, customerId) };
}

export function handleRedeemLiveReservationCode({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: CodeRedemption }>): List<LiveBasket> {
  redeemLiveReservationCode(context, customerId, body.code);
  return { items: listLiveBaskets(context, customerId) };
}
