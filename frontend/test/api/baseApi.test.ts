import { UNEXPECTED_ERROR } from '@/api/apiError';
import { generatedApi } from '@/api/generated/endpoints';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';

async function requestHealth(response) {
  const store = createTestStore(
    await createTestServices(await startFakeApiServer({ 'GET /health': response })),
  );
  const { error } = await store.dispatch(generatedApi.endpoints.getHealth.initiate());
  return { error, isOffline: selectIsOffline(store.getState()) };
}

it('rejects a response that does not match openapi.json', async () => {
  const { error } = await requestHealth({ status: 42 });

  expect(error).toEqual(UNEXPECTED_ERROR);
});

it('passes on the code and message of a refusal', async () => {
  const { error } = await requestHealth(
    new FakeResponse(409, { code: 'LOW_STOCK', message: 'Only 1 left' }),
  );

  expect(error).toEqual({ status: 409, code: 'LOW_STOCK', message: 'Only 1 left' });
});

it('treats an HTML error page as offline', async () => {
  const { isOffline } = await requestHealth(new FakeResponse(502, '<h1>Bad Gateway</h1>'));

  expect(isOffline).toBe(true);
});
