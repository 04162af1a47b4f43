import { buildBasketLine, buildOrder } from '@/test/support/shopFactories';
import { countRecentShipments, createCollectionPrefill, listOrderSteps } from '@/utils/orders';

it('prefills a collection item with the unit price and the local date of payment', () => {
  const order = buildOrder({ status: 'paid', paidAt: '2026-06-30T23:30:00Z' });
  const line = buildBasketLine({
    title: 'Geode',
    crystalId: 'amethyst',
    qty: 2,
    unitPriceMinor: 450,
  });

  expect(createCollectionPrefill(order, line)).toEqual({
    crystalId: 'amethyst',
    customName: 'Geode',
    acquiredOn: '2026-07-01',
    pricePaidMinor: '450',
  });
});

it.each([
  [null, ['Placed', 'Cancelled']],
  ['2026-06-30T12:00:00Z', ['Placed', 'Paid', 'Cancelled']],
])('lists the steps of a cancelled order whose paidAt is %s', (paidAt, expected) => {
  const steps = listOrderSteps(buildOrder({ status: 'cancelled', paidAt }));

  expect(steps.map(({ label }) => label)).toEqual(expected);
});

it('counts only the shipments of the last seven days', () => {
  const orders = ['2027-01-08T12:00:00Z', '2027-01-07T12:00:00Z'].map((shippedAt) =>
    buildOrder({ status: 'shipped', shippedAt }),
  );

  expect(countRecentShipments(orders, new Date('2027-01-15T12:00:00Z'))).toBe(1);
});
