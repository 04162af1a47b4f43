export interface Offer {
  id: string;
  title: string;
  priceMinor: number;
}

export type PurchaseOutcome = 'purchased' | 'cancelled';

/** In-app subscriptions. The app sells none, so no entry point supplies an implementation. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Rejects if no offer has `offerId`. */
  purchase(offerId: string): Promise<PurchaseOutcome>;
}
