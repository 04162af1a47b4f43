import { renderApp, restartApp } from '@/test/support/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCrystal, buildCrystalPhoto } from '@/test/support/crystalFactory';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { createCatalogueHandler } from '@/test/support/fakeCatalogue';
import { renderGuide } from '@/test/support/renderGuide';
import { createTestServices } from '@/test/support/testServices';

const AMETHYST = buildCrystal({ name: 'Amethyst' });
const SERVER_ERROR = new FakeResponse(503, { code: 'UNAVAILABLE', message: 'Back in a moment.' });

describe('first launch', () => {
  async function launchOffline() {
    const fakeApi = await startFakeApiServer({ 'GET /crystals': { items: [AMETHYST] } });
    const services = await createTestServices(fakeApi);
    fakeApi.isReachable = false;
    await renderApp(services);
    await screen.findByText('Connect to get the guide');
    return { fakeApi, services };
  }

  it('shows a skeleton during the download', async () => {
    const fakeApi = await startFakeApiServer({ 'GET /crystals': createDeferredHandler() });

    await renderApp(await createTestServices(fakeApi));

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the message of a server error', async () => {
    const fakeApi = await startFakeApiServer({ 'GET /crystals': SERVER_ERROR });

    await renderApp(await createTestServices(fakeApi));

    expect(await screen.findByText('Back in a moment.')).toBeOnTheScreen();
  });

  it('recovers from being offline through Try again', async () => {
    const { fakeApi } = await launchOffline();
    fakeApi.isReachable = true;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Amethyst')).toBeOnTheScreen();
  });

  it('recovers from being offline when the network returns', async () => {
    const { fakeApi, services } = await launchOffline();
    act(() => services.networkMonitor.setConnected(false));
    fakeApi.isReachable = true;

    act(() => services.networkMonitor.setConnected(true));

    expect(await screen.findByText('Amethyst')).toBeOnTheScreen();
  });
});

it('shows the cached catalogue before the server responds', async () => {
  const app = await renderGuide([AMETHYST]);
  app.fakeApi.handlers['GET /crystals'] = createDeferredHandler();

  await restartApp(app);

  expect(screen.getByText('Amethyst')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).not.toBeOnTheScreen();
});

it('shows a new photo without a restart', async () => {
  const { fakeApi } = await renderGuide([AMETHYST]);

  fakeApi.handlers['GET /crystals'] = createCatalogueHandler([
    { ...AMETHYST, photos: [buildCrystalPhoto()] },
  ]);

  expect(
    await screen.findByTestId('crystal-photo', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('reports a failed pull to refresh and keeps the list', async () => {
  const { fakeApi } = await renderGuide([AMETHYST]);
  fakeApi.handlers['GET /crystals'] = SERVER_ERROR;

  fireEvent(screen.getByText('1 crystal'), 'refresh');

  expect(await screen.findByText('Back in a moment.')).toBeOnTheScreen();
  expect(screen.getByText('Amethyst')).toBeOnTheScreen();
});
