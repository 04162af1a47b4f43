import { waitFor } from '@testing-library/react-native';
import { pagedShopApi, shopApi } from '@/api/shopApi';
import { customerDataDeleted } from '@/store/account/accountActions';
import { signOut } from '@/store/account/sessionThunks';
import { connectivityChanged } from '@/store/lifecycleSlice';
import { refreshShopData } from '@/store/shop/checkoutThunks';
import { loadStoredState, startApp } from '@/store/startup';
import { startFakeShopServer } from '@/test/support/fakeShopServer';
import { storeSession } from '@/test/support/session';
import { buildBasket, buildPage, buildProduct } from '@/test/support/shopFactories';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';
import { stopStore } from '@/test/support/stopStore';

const { getBasket, getHealth, getShopSettings, listFriends } = shopApi.endpoints;
const { listProducts } = pagedShopApi.endpoints;

async function startSignedInDevice(handlers) {
  const fakeApi = await startFakeShopServer(handlers);
  const services = await storeSession(await createTestServices(fakeApi));
  const store = createTestStore(services);
  await store.dispatch(startApp());
  return { services, store };
}

/** Returns a function that reads an endpoint's cached data in the restarted app. */
async function restartApp({ services, store }) {
  await stopStore(store);
  const restartedStore = createTestStore(services);
  await restartedStore.dispatch(loadStoredState());
  return (endpoint, arg) => endpoint.select(arg)(restartedStore.getState()).data;
}

async function loadManyLists(store, parameterName) {
  for (let index = 0; index < 40; index += 1) {
    await store.dispatch(listProducts.initiate({ [parameterName]: `value-${index}` }));
  }
}

it('restores a listed query after a restart', async () => {
  const basket = buildBasket();
  const { services, store } = await startSignedInDevice({ 'GET /basket': basket });

  await store.dispatch(getBasket.initiate());

  const readCache = await restartApp({ services, store });
  expect(readCache(getBasket)).toEqual(basket);
});

it('does not store an unlisted query', async () => {
  const { services, store } = await startSignedInDevice();

  await store.dispatch(getHealth.initiate());

  const readCache = await restartApp({ services, store });
  expect(readCache(getHealth)).toBeUndefined();
});

it('stores the first five pages of a longer list', async () => {
  const { services, store } = await startSignedInDevice({
    'GET /products': ({ query }) => buildPage([buildProduct()], `${query.cursor ?? ''}x`),
  });

  for (let pageIndex = 0; pageIndex < 7; pageIndex += 1) {
    await store.dispatch(listProducts.initiate({}, { direction: 'forward' }));
  }

  const readCache = await restartApp({ services, store });
  expect(readCache(listProducts, {}).pages).toHaveLength(5);
});

it('evicts no list for searches', async () => {
  const { services, store } = await startSignedInDevice();
  await store.dispatch(listProducts.initiate({ crystalId: 'amethyst' }));

  await loadManyLists(store, 'search');

  const readCache = await restartApp({ services, store });
  expect(readCache(listProducts, { crystalId: 'amethyst' })).toBeDefined();
});

it('evicts the oldest filtered list instead of the unfiltered list', async () => {
  const { services, store } = await startSignedInDevice();
  await store.dispatch(listProducts.initiate({}));

  await loadManyLists(store, 'crystalId');

  const readCache = await restartApp({ services, store });
  expect(readCache(listProducts, {})).toBeDefined();
  expect(readCache(listProducts, { crystalId: 'value-0' })).toBeUndefined();
});

it('deletes account queries from the database at sign-out', async () => {
  const { services, store } = await startSignedInDevice();
  await store.dispatch(getBasket.initiate());
  await store.dispatch(listProducts.initiate({}));

  await store.dispatch(signOut());
  await stopStore(store);

  const connection = await services.openSqlConnection();
  const sql = 'SELECT cache_key FROM cached_queries WHERE endpoint_name IN (?, ?)';
  expect(await connection.getAllAsync(sql, ['getBasket', 'listProducts'])).toEqual([]);
});

it('deletes stored friends when the customer deletes their data', async () => {
  const { services, store } = await startSignedInDevice({ 'GET /friends': { items: [] } });
  await store.dispatch(listFriends.initiate()).unwrap();

  store.dispatch(customerDataDeleted({ customerId: 'rowan' }));

  const readCache = await restartApp({ services, store });
  expect(readCache(listFriends)).toBeUndefined();
});

it.each([
  ['before', [refreshShopData(), connectivityChanged({ isOffline: true })]],
  ['after', [connectivityChanged({ isOffline: true }), refreshShopData()]],
])('restores a list that was invalidated %s the connection was lost', async (_order, actions) => {
  const { store } = await startSignedInDevice();
  await store.dispatch(listProducts.initiate({}, { subscribe: false }));

  for (const action of actions) store.dispatch(action);

  await waitFor(() => expect(listProducts.select({})(store.getState()).data).toBeDefined());
});

it('keeps public queries at sign-out', async () => {
  const { services, store } = await startSignedInDevice();
  await store.dispatch(getShopSettings.initiate());

  await store.dispatch(signOut());

  expect(getShopSettings.select()(store.getState()).data).toBeDefined();
  const readCache = await restartApp({ services, store });
  expect(readCache(getShopSettings)).toBeDefined();
});

it('does not restore account queries when the session was lost without a sign-out', async () => {
  const { services, store } = await startSignedInDevice();
  await store.dispatch(getBasket.initiate());

  await services.tokenStore.clearSession();

  const readCache = await restartApp({ services, store });
  expect(readCache(getBasket)).toBeUndefined();
});

it('ignores a stored response that no longer matches its schema', async () => {
  const { services, store } = await startSignedInDevice();
  const oldQuery = { endpointName: 'getBasket', value: { items: [] } };

  store.dispatch(shopApi.util.upsertQueryEntries([oldQuery]));

  const readCache = await restartApp({ services, store });
  expect(readCache(getBasket)).toBeUndefined();
});
