import { renderApp } from './renderApp';
import { startFakeShopServer } from './fakeShopServer';
import { storeSession } from './session';
import { createTestServices } from './testServices';

/** Launches the app at `location` against a fake shop server with `handlers`. */
export async function renderShop(location, handlers, { isSignedIn = true } = {}) {
  const fakeApi = await startFakeShopServer(handlers);
  const services = await createTestServices(fakeApi);
  if (isSignedIn) await storeSession(services);
  const store = await renderApp(services, { location });
  return { fakeApi, services, store };
}
