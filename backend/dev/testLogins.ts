export const TEST_PASSWORD = 'amethyst-geode';

export const TEST_CUSTOMERS = {
  /** Has points, orders, a live-sale claim, friends and a streak. */
  rowan: { id: 'customer-rowan', email: 'rowan@example.com', displayName: 'Rowan' },
  /** A new account with no history. */
  isla: { id: 'customer-isla', email: 'isla@example.com', displayName: 'Isla' },
};
