import { shopApi } from '@/api/shopApi';
import { signIn, signOut } from '@/store/account/sessionThunks';
import { selectHasPendingEdits } from '@/store/shop/basketEditsSlice';
import { addProductToBasket, setLineQty, setPointsToRedeem } from '@/store/shop/basketThunks';
import { loadStoredState } from '@/store/startup';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { SERVER_FAILURE, startFakeShopServer } from '@/test/support/fakeShopServer';
import { storeSession } from '@/test/support/session';
import { buildBasket, buildOneLineBasket } from '@/test/support/shopFactories';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';

const UPDATE_LINE = 'PATCH /basket/lines/line-1';

async function startSignedInStore(handlers) {
  const fakeApi = await startFakeShopServer(handlers);
  const store = createTestStore(await storeSession(await createTestServices(fakeApi)));
  await store.dispatch(loadStoredState());
  return {
    fakeApi,
    store,
    setQty: (qty) => store.dispatch(setLineQty({ lineId: 'line-1', qty })),
    getCachedBasket: () => shopApi.endpoints.getBasket.select()(store.getState()).data,
  };
}

it('sends the quantities requested during a slow request as one more request', async () => {
  const slowUpdate = createDeferredHandler();
  const { fakeApi, setQty } = await startSignedInStore({ [UPDATE_LINE]: slowUpdate });
  const firstEdit = setQty(2);
  await slowUpdate.waitForRequest();

  const laterEdits = [3, 4, 5].map(setQty);
  slowUpdate.sendResponse(buildBasket());
  await Promise.all([firstEdit, ...laterEdits]);

  expect(fakeApi.getRequests(UPDATE_LINE).map(({ body }) => body.qty)).toEqual([2, 5]);
});

it('sends an edit only after the server has answered the previous one', async () => {
  const slowUpdate = createDeferredHandler();
  const { fakeApi, store, setQty, getCachedBasket } = await startSignedInStore({
    [UPDATE_LINE]: slowUpdate,
    'POST /basket/points': buildBasket({ pointsBalance: 500, pointsToRedeem: 500 }),
  });
  const edits = [setQty(2), store.dispatch(setPointsToRedeem(500))];
  await slowUpdate.waitForRequest();
  await store.dispatch(shopApi.endpoints.getHealth.initiate());
  expect(fakeApi.getRequests('POST /basket/points')).toEqual([]);

  slowUpdate.sendResponse(buildBasket({ pointsToRedeem: 0 }));
  await Promise.all(edits);

  expect(getCachedBasket().pointsToRedeem).toBe(500);
});

it('ignores a slow basket response that was requested before an edit', async () => {
  const slowRead = createDeferredHandler();
  const { store, setQty, getCachedBasket } = await startSignedInStore({
    'GET /basket': slowRead,
    [UPDATE_LINE]: buildOneLineBasket({ qty: 2 }),
  });
  const read = store.dispatch(shopApi.endpoints.getBasket.initiate());
  await slowRead.waitForRequest();
  await setQty(2);

  slowRead.sendResponse(buildOneLineBasket({ qty: 1 }));
  await read;

  expect(getCachedBasket().lines[0].qty).toBe(2);
});

it('sends one request for a line that is removed twice', async () => {
  const { fakeApi, setQty } = await startSignedInStore({
    'DELETE /basket/lines/line-1': buildBasket({ lines: [] }),
  });

  await Promise.all([setQty(0), setQty(0)]);

  expect(fakeApi.getRequests('DELETE /basket/lines/line-1')).toHaveLength(1);
});

it('discards an edit that fails', async () => {
  const { store, setQty } = await startSignedInStore({ [UPDATE_LINE]: SERVER_FAILURE });

  await setQty(2);

  expect(selectHasPendingEdits(store.getState())).toBe(false);
});

it('does not cache a basket that arrives after sign-out', async () => {
  const slowUpdate = createDeferredHandler();
  const { store, setQty, getCachedBasket } = await startSignedInStore({
    [UPDATE_LINE]: slowUpdate,
  });
  const edit = setQty(2);
  await slowUpdate.waitForRequest();

  await store.dispatch(signOut());
  slowUpdate.sendResponse(buildBasket());
  await edit;

  expect(getCachedBasket()).toBeUndefined();
});

it('does not send a queued addition for the next customer who signs in', async () => {
  const slowUpdate = createDeferredHandler();
  const { fakeApi, store, setQty } = await startSignedInStore({ [UPDATE_LINE]: slowUpdate });
  const edits = [setQty(2), store.dispatch(addProductToBasket({ productId: 'citrine-point' }))];
  await slowUpdate.waitForRequest();

  await store.dispatch(signIn({ email: 'isla@example.com', password: 'password' }));
  slowUpdate.sendResponse(buildBasket());
  await Promise.all(edits);

  expect(fakeApi.getRequests('POST /basket/lines')).toEqual([]);
});
