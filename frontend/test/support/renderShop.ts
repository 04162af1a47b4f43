import { renderApp } from './renderApp';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { startFakeShopServer } from './fakeShopServer';
import { storeSession } from './session';
import { createTestServices } from './testServices';
import { stopStore } from './stopStore';

/** Launches the app at `location` against a fake shop server with `handlers`. */
export async function renderShop(location, handlers, { isSignedIn = true } = {}) {
  const fakeApi = await startFakeShopServer(handlers);
  const services = await createTestServices(fakeApi);
  if (isSignedIn) await storeSession(services);
  const store = await renderApp(services, { location });
  return { fakeApi, services, store };
}

/** Takes the result of `renderShop`. */
export async function restartOffline({ fakeApi, services, store }, location) {
  await cleanupAsync();
  await stopStore(store);
  fakeApi.isReachable = false;
  await renderApp(services, { location });
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
