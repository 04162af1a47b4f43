import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useCataloguePolling } from '@/hooks/useCataloguePolling';
import { catalogueLoaded, catalogueSlice } from '@/store/guide/catalogueSlice';

jest.useFakeTimers();

// Fake timers would stall a loopback server, so this store has an HTTP client that answers 304.
function renderPolling() {
  const httpClient = { get: jest.fn(async () => ({ status: 304 })) };
  const store = configureStore({
    reducer: { catalogue: catalogueSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { httpClient } } }),
  });
  const { rerender: setIsEnabled } = renderHook(useCataloguePolling, {
    initialProps: true,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { httpClient, store, setIsEnabled };
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

it('backs off to one request a minute while nothing changes', async () => {
  const { httpClient } = renderPolling();
  await advanceSeconds(120);
  httpClient.get.mockClear();

  await advanceSeconds(180);

  expect(httpClient.get).toHaveBeenCalledTimes(3);
});

it('polls again 5 seconds after a change', async () => {
  const { httpClient, store } = renderPolling();
  await advanceSeconds(120);
  httpClient.get.mockClear();

  act(() => store.dispatch(catalogueLoaded({ crystals: [], etag: 'changed' })));
  await advanceSeconds(5);

  expect(httpClient.get).toHaveBeenCalledTimes(1);
});

it('stops when it is disabled', async () => {
  const { httpClient, setIsEnabled } = renderPolling();

  setIsEnabled(false);
  await advanceSeconds(120);

  expect(httpClient.get).not.toHaveBeenCalled();
});
