import type { Billing, Offer, PurchaseOutcome } from '@/services/billing';

export class FakeBilling implements Billing {
  purchasedOfferIds: string[] = [];

  constructor(private readonly offers: Offer[] = []) {}

  async getOffers(): Promise<Offer[]> {
    return this.offers;
  }

  async purchase(offerId: string): Promise<PurchaseOutcome> {
    if (!this.offers.some((offer) => offer.id === offerId)) {
      throw new Error(`offerId "${offerId}" does not exist`);
    }
    this.purchasedOfferIds.push(offerId);
    return 'purchased';
  }
}
