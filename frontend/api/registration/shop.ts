export const persistedEndpoints = {
  listProducts: 'account',
  getProduct: 'account',
  getLatestDelivery: 'account',
  getBasket: 'account',
  listOrders: 'account',
  getOrder: 'account',
  listPrizes: 'account',
  listPointsEntries: 'account',
  listLiveBaskets: 'account',
} as const;
