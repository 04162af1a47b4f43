import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDeferredHandler } from '../support/deferredHandler';
import { setDeviceTime } from '../support/deviceClock';
import { FakeResponse } from '../support/fakeApiServer';
import { createLiveDevice } from '../support/liveDevice';
import {
  buildLastSession,
  buildLiveBasket,
  buildLiveSession,
  createTimestamp,
} from '../support/liveFactories';
import { renderApp } from '../support/renderApp';
import { renderLiveApp } from '../support/renderLive';
import { buildBasket, buildProduct } from '../support/shopFactories';

it('shows a skeleton until the next session loads', async () => {
  const { services, fakeApi } = await createLiveDevice();
  fakeApi.handlers['GET /live/next'] = createDeferredHandler();

  await renderApp(services, { location: '/live' });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads on retry after a first visit offline', async () => {
  const { services, fakeApi } = await createLiveDevice();
  fakeApi.isReachable = false;
  await renderApp(services, { location: '/live' });
  await screen.findByText('We couldn’t load live sales');

  fakeApi.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

it('keeps the countdown when only the featured products fail to load', async () => {
  const { services, fakeApi } = await createLiveDevice();
  fakeApi.handlers['GET /live/last'] = new FakeResponse(500, {
    code: 'INTERNAL_ERROR',
    message: 'Failed',
  });

  await renderApp(services, { location: '/live' });

  expect(await screen.findByText('We couldn’t load the featured pieces.')).toBeOnTheScreen();
  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

it('offers a reminder when no session is scheduled', async () => {
  await renderLiveApp({ sessions: [] });

  expect(await screen.findByText('No live sale scheduled yet')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeOnTheScreen();
});

it('lists later sessions', async () => {
  const laterSession = buildLiveSession({
    id: 'session-2',
    title: 'Agates',
    startsAt: '2027-01-19T19:30:00Z',
  });

  await renderLiveApp({ sessions: [buildLiveSession(), laterSession] });

  expect(await screen.findByText('Agates')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday, 7:30 pm')).toBeOnTheScreen();
});

it('opens the messaging link from Join alerts', async () => {
  const { services } = await renderLiveApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Join alerts' }));

  expect(services.linkOpener.openExternalUrl).toHaveBeenCalledWith(
    'https://messages.example/fernstone',
  );
});

it('says when no app can open the messaging link', async () => {
  const { services } = await renderLiveApp();
  services.linkOpener.openExternalUrl.mockRejectedValue(new Error('no activity found'));

  fireEvent.press(await screen.findByRole('button', { name: 'Join alerts' }));

  expect(await screen.findByText(/couldn’t find an app/)).toBeOnTheScreen();
});

it('adds a featured product to the basket with its session', async () => {
  const lastSession = buildLastSession([buildProduct({ title: 'Larimar slice' })]);
  const { fakeApi } = await renderLiveApp({ isSignedIn: true, lastSession });
  fakeApi.handlers['POST /basket/lines'] = buildBasket();

  fireEvent.press(await screen.findByRole('button', { name: 'Add Larimar slice to basket' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /basket/lines')).toMatchObject([
      { body: { productId: 'larimar-slice', liveSessionId: lastSession.id } },
    ]),
  );
});

it('shows every featured product under See all', async () => {
  const products = Array.from({ length: 7 }, (_, index) =>
    buildProduct({ title: `Geode ${index + 1}` }),
  );
  await renderLiveApp({ lastSession: buildLastSession(products) });

  fireEvent.press(await screen.findByRole('button', { name: 'See all featured pieces' }));

  expect(await screen.findByText('Geode 7')).toBeOnTheScreen();
});

it('says when there are no featured products', async () => {
  await renderLiveApp({ location: '/featured-products', lastSession: null });

  expect(await screen.findByText('No featured pieces yet')).toBeOnTheScreen();
});

it('shows a reservation until its deadline', async () => {
  const expiresAt = createTimestamp('21:00');
  await renderLiveApp({ isSignedIn: true, liveBaskets: [buildLiveBasket({ expiresAt })] });
  await screen.findByText('Held until today, 9 pm');

  setDeviceTime(expiresAt);

  await waitFor(() => expect(screen.queryByText('Fluorite cubes')).not.toBeOnTheScreen());
});
