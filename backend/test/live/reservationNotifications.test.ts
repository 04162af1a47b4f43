import { expect, it } from 'vitest';
import { closeLiveReservation } from '../../src/services/live/liveReservation.service.ts';
import { cancelLiveReservation } from '../../src/services/live/liveReservationStaff.service.ts';
import { startWithLiveReservation } from '../shop/support/liveReservation.ts';

it.each(['purchased', 'removed', 'expired'])(
  'omits the confirmation of a reservation that is %s',
  async (status) => {
    const { context, customer, reservation } = await startWithLiveReservation();

    closeLiveReservation(context, reservation.id, status);

    expect((await customer.getBody('/me/notifications')).items).toEqual([]);
  },
);

it('lists only the cancellation of a reservation that staff cancelled', async () => {
  const { context, customer, reservation } = await startWithLiveReservation();

  cancelLiveReservation(context, reservation.id);

  expect((await customer.getBody('/me/notifications')).items).toMatchObject([
    { title: 'A live claim was taken out of your basket' },
  ]);
});
