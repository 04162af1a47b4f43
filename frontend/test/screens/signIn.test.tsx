import { renderApp } from '@/test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/store/account/sessionThunks';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { buildSignInResponse, storeSession } from '@/test/support/session';
import { buildShopSettings } from '@/test/support/shopSettingsFactory';
import { submitSignInForm } from '@/test/support/signInForm';
import { createTestServices } from '@/test/support/testServices';

async function renderSignIn(handlers) {
  const services = await createTestServices(await startFakeApiServer(handlers));
  await renderApp(services, { location: '/sign-in' });
  return services;
}

it('marks an empty field', async () => {
  await renderSignIn();

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
});

it('shows the server’s refusal', async () => {
  await renderSignIn({
    'POST /auth/login': new FakeResponse(401, { code: 'INVALID_CREDENTIALS', message: 'No match' }),
  });

  await submitSignInForm();

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

it('ignores the return key while a sign-in is in progress', async () => {
  const deferredHandler = createDeferredHandler();
  const handleSignIn = jest.fn(deferredHandler);
  await renderSignIn({ 'POST /auth/login': handleSignIn });
  await submitSignInForm();
  await act(() => deferredHandler.waitForRequest());

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
  deferredHandler.sendResponse(buildSignInResponse());

  await screen.findByRole('tab', { name: 'Shop' });
  expect(handleSignIn).toHaveBeenCalledTimes(1);
});

it.each([
  ['Create account', 'https://shop.example/register'],
  ['Forgot password', 'https://shop.example/reset-password'],
])('opens the website for %s', async (buttonName, expectedUrl) => {
  const { linkOpener } = await renderSignIn({ 'GET /shop-settings': buildShopSettings() });

  fireEvent.press(await screen.findByRole('button', { name: buttonName }));

  await waitFor(() => expect(linkOpener.openWebPage).toHaveBeenCalledWith(expectedUrl));
});

it('returns to the previous screen after an expired session signs in again', async () => {
  const fakeApi = await startFakeApiServer({ 'POST /auth/login': buildSignInResponse() });
  const store = await renderApp(await storeSession(await createTestServices(fakeApi)), {
    location: '/live',
  });
  await act(() => store.dispatch(signOut({ hasExpired: true })));

  await submitSignInForm();

  expect(await screen.findByRole('heading', { name: 'Live sales' })).toBeOnTheScreen();
});
