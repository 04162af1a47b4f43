import { buildBasketLine, buildProduct } from '@/test/support/shopFactories';
import { applyLineEdits, getLineCaption, getProductAvailability } from '@/utils/basket';

describe('getProductAvailability', () => {
  it('counts unconfirmed additions against the stock', () => {
    const availability = getProductAvailability(buildProduct({ stock: 2 }), [], 2);

    expect(availability).toMatchObject({ basketQty: 2, canAdd: false });
  });

  it('is not sold out when the customer’s pending order has the last unit', () => {
    const lines = [buildBasketLine({ maxQty: 1 })];

    expect(getProductAvailability(buildProduct({ stock: 0 }), lines, 0).isSoldOut).toBe(false);
  });

  it('is not sold out when the customer’s live reservation has the last unit', () => {
    const lines = [buildBasketLine({ maxQty: 1, liveReservationId: 'reservation-1' })];

    expect(getProductAvailability(buildProduct({ stock: 0 }), lines, 0)).toEqual({
      basketQty: 1,
      canAdd: false,
      isSoldOut: false,
    });
  });

  it('is sold out when another customer bought the unit in the basket', () => {
    const lines = [buildBasketLine({ maxQty: 0 })];

    expect(getProductAvailability(buildProduct({ stock: 1 }), lines, 0).isSoldOut).toBe(true);
  });

  it('does not count a prize line', () => {
    const lines = [buildBasketLine({ prizeId: 'prize-1' })];

    expect(getProductAvailability(buildProduct(), lines, 0).basketQty).toBe(0);
  });
});

describe('applyLineEdits', () => {
  it('omits a line whose requested quantity is 0', () => {
    expect(applyLineEdits([buildBasketLine({ id: 'line-1' })], { 'line-1': 0 })).toEqual([]);
  });
});

describe('getLineCaption', () => {
  it('gives a live reservation’s deadline in local time', () => {
    const line = buildBasketLine({
      liveReservationId: 'reservation-1',
      expiresAt: '2027-07-03T23:30:00.000Z',
    });

    expect(getLineCaption(line)).toBe('Held until Sun 4 Jul, 12:30 am');
  });
});
