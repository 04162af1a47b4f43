import { renderApp } from './renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { startFakeApiServer } from './fakeApiServer';
import { createCatalogueHandler } from './fakeCatalogue';
import { createTestServices } from './testServices';

/** Launches a fresh install and waits until the Guide has downloaded `crystals`. */
export async function renderGuide(crystals, appOptions) {
  const fakeApi = await startFakeApiServer({ 'GET /crystals': createCatalogueHandler(crystals) });
  const services = await createTestServices(fakeApi);
  await renderApp(services, appOptions);
  await screen.findByRole('searchbox');
  return { fakeApi, services };
}

export function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}
