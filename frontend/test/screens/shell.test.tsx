import { renderApp, restartApp } from '@/test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { catalogueLoaded } from '@/store/guide/catalogueSlice';
import { selectSettings } from '@/store/settingsSlice';
import { startFakeApiServer } from '@/test/support/fakeApiServer';
import { createTestServices } from '@/test/support/testServices';

it('shows the folklore disclaimer on first launch', async () => {
  await renderApp(await createTestServices(await startFakeApiServer()), { settings: {} });

  expect(await screen.findByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
});

it.each([
  ['Yes', true],
  ['No', false],
])('remembers the consent answer %s after a restart', async (answer, expectedOptIn) => {
  const services = await createTestServices(await startFakeApiServer());
  const firstStore = await renderApp(services, { settings: {} });

  fireEvent.press(await screen.findByRole('button', { name: answer }));

  const store = await restartApp({ services, store: firstStore }, { settings: {} });

  expect(selectSettings(store.getState()).analyticsOptIn).toBe(expectedOptIn);
});

it('has five tabs', async () => {
  await renderApp(await createTestServices(await startFakeApiServer()));

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp(await createTestServices(await startFakeApiServer()), { location: '/unknown' });

  expect(await screen.findByText('We can’t find that page')).toBeOnTheScreen();
});

it('removes the offline banner when the network returns', async () => {
  const fakeApi = await startFakeApiServer();
  const services = await createTestServices(fakeApi);
  fakeApi.isReachable = false;
  services.networkMonitor.setConnected(false);
  await renderApp(services, { location: '/collection' });
  await screen.findByText("You're offline");

  fakeApi.isReachable = true;
  act(() => services.networkMonitor.setConnected(true));

  await waitFor(() => expect(screen.queryByText("You're offline")).not.toBeOnTheScreen());
});

it('offers a retry when the database cannot be opened', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const services = await createTestServices(await startFakeApiServer());
  const connection = await services.openSqlConnection();
  services.openSqlConnection = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  await renderApp(services);

  services.openSqlConnection.mockResolvedValue(connection);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Guide' })).toBeOnTheScreen();
});

it('recovers from a render error when the user tries again', async () => {
  const store = await renderApp(await createTestServices(await startFakeApiServer()));
  await screen.findByRole('tab', { name: 'Guide' });
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  act(() => void store.dispatch(catalogueLoaded({ crystals: [{ id: 'invalid' }], etag: null })));
  await screen.findByText('Something went wrong');

  act(() => void store.dispatch(catalogueLoaded({ crystals: [], etag: null })));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
