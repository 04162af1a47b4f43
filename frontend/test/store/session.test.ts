import { generatedApi } from '@/api/generated/endpoints';
import { selectCustomerId } from '@/store/account/sessionSlice';
import { signIn, signOut } from '@/store/account/sessionThunks';
import { updateSettings } from '@/store/settingsSlice';
import { loadStoredState } from '@/store/startup';
import { trackUsageEvent } from '@/store/usageEvents';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { UNAUTHENTICATED } from '@/test/support/fakeShopServer';
import { buildCustomer, buildSignInResponse, storeSession } from '@/test/support/session';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';

const ROTATED_TOKENS = { accessToken: 'rotated-access', refreshToken: 'rotated-refresh' };

/** Starts a signed-in store whose access token the server refuses until it is rotated. */
async function startWithExpiredToken(refreshHandler = ROTATED_TOKENS) {
  const fakeApi = await startFakeApiServer({
    'GET /private': ({ headers }) =>
      headers.authorization === 'Bearer rotated-access' ? {} : UNAUTHENTICATED,
    'POST /auth/refresh': refreshHandler,
    'POST /auth/login': buildSignInResponse(buildCustomer({ id: 'isla' })),
  });
  const services = await storeSession(await createTestServices(fakeApi));
  const store = createTestStore(services);
  await store.dispatch(loadStoredState());
  const sendPrivateRequest = () =>
    store.dispatch((_dispatch, _getState, { httpClient }) => httpClient.get('/private'));
  return { fakeApi, services, store, sendPrivateRequest };
}

it('shares one refresh between parallel 401 responses', async () => {
  const { fakeApi, sendPrivateRequest } = await startWithExpiredToken();

  await Promise.all([sendPrivateRequest(), sendPrivateRequest(), sendPrivateRequest()]);

  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores the rotated tokens', async () => {
  const { services, sendPrivateRequest } = await startWithExpiredToken();

  await sendPrivateRequest();

  expect(await services.tokenStore.readSession()).toMatchObject(ROTATED_TOKENS);
});

it('signs out when the server refuses the refresh token', async () => {
  const { services, sendPrivateRequest } = await startWithExpiredToken(UNAUTHENTICATED);

  await expect(sendPrivateRequest()).rejects.toThrow();

  expect(await services.tokenStore.readSession()).toBeNull();
});

it.each([
  ['a server error', new FakeResponse(500, { code: 'INTERNAL_ERROR', message: 'Failed' })],
  ['a 401 from a captive portal', new FakeResponse(401, '<h1>Join our Wi-Fi</h1>')],
])('stays signed in when the refresh gets %s', async (_description, response) => {
  const { store, sendPrivateRequest } = await startWithExpiredToken(response);

  await expect(sendPrivateRequest()).rejects.toThrow();

  expect(selectCustomerId(store.getState())).toBe('rowan');
});

it('keeps a newer sign-in when an earlier refresh fails late', async () => {
  const { fakeApi, store, sendPrivateRequest } = await startWithExpiredToken();
  fakeApi.handlers['POST /auth/refresh'] = async () => {
    await store.dispatch(signOut());
    await store.dispatch(signIn({ email: 'isla@example.com', password: 'password' }));
    return UNAUTHENTICATED;
  };

  await expect(sendPrivateRequest()).rejects.toThrow();

  expect(selectCustomerId(store.getState())).toBe('isla');
});

it('discards tokens that outlived a reinstall', async () => {
  const { fakeApi, services } = await startWithExpiredToken();
  const store = createTestStore(
    await createTestServices(fakeApi, { tokenStore: services.tokenStore }),
  );

  await store.dispatch(loadStoredState());

  expect(selectCustomerId(store.getState())).toBeNull();
});

it('sends a usage event without the access token', async () => {
  const { fakeApi, store } = await startWithExpiredToken();
  await store.dispatch(updateSettings({ analyticsOptIn: true }));

  store.dispatch(trackUsageEvent('crystal_viewed'));
  await Promise.all(store.dispatch(generatedApi.util.getRunningMutationsThunk()));

  expect(fakeApi.getRequests('POST /events')[0].headers).not.toHaveProperty('authorization');
});
