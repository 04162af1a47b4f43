import { renderApp } from './renderApp';
import { startFakeApiServer } from './fakeApiServer';
import { createCatalogueHandler } from './fakeCatalogue';
import { createTestServices } from './testServices';

/** Launches the app against a server whose catalogue is `crystals`. Accepts renderApp's options. */
export async function renderWithCatalogue(crystals, options) {
  const fakeApi = await startFakeApiServer({ 'GET /crystals': createCatalogueHandler(crystals) });
  const services = await createTestServices(fakeApi);
  const store = await renderApp(services, options);
  return { fakeApi, services, store };
}
