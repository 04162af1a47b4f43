export const TEST_PASSWORD = 'amethyst-geode';

export const TEST_CUSTOMERS = {
  /** Has 500 points, orders, a prize, a live reservation in the basket, friends and a streak. */
  rowan: { id: 'customer-rowan', email: 'rowan@example.com', displayName: 'Rowan' },
  /** Has 1,000 points and an empty basket. */
  morgan: { id: 'customer-morgan', email: 'morgan@example.com', displayName: 'Morgan' },
  /** A new account with no history. */
  isla: { id: 'customer-isla', email: 'isla@example.com', displayName: 'Isla' },
};

/** Redeems the sample live reservation that has no customer. */
export const TEST_LIVE_RESERVATION_CODE = 'FERN2345';
