import { renderApp } from './renderApp';
import { startFakeApiServer } from './fakeApiServer';
import { createTestServices } from './testServices';

/** Launches the app against a server whose catalogue is `crystals`. Accepts renderApp's options. */
export async function renderWithCatalogue(crystals, options) {
  const fakeApi = await startFakeApiServer({ 'GET /crystals': { items: crystals } });
  const services = await createTestServices(fakeApi);
  await renderApp(services, options);
  return { fakeApi, services };
}
