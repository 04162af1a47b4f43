import { FakeBilling } from '@/test/support/FakeBilling';

describe('FakeBilling', () => {
  it('records the purchase of a listed offer', async () => {
    const billing = new FakeBilling([{ id: 'club', title: 'Crystal club', priceMinor: 499 }]);
    const [offer] = await billing.getOffers();

    await billing.purchase(offer.id);

    expect(billing.purchasedOfferIds).toEqual(['club']);
  });

  it('rejects an unknown offer', async () => {
    await expect(new FakeBilling().purchase('club')).rejects.toThrow('offerId "club"');
  });
});
