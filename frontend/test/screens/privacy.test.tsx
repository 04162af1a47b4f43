import { renderAccount } from '@/test/support/renderAccount';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { transferChanged } from '@/store/collection/backupSlice';
import { selectSettings } from '@/store/settingsSlice';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { SERVER_FAILURE } from '@/test/support/fakeShopServer';
import { pressButton } from '@/test/support/pressButton';

const DELETE_DATA = 'DELETE /me/data';

it('lets a guest opt in to usage statistics', async () => {
  const { store } = await renderAccount('/privacy', {}, { isSignedIn: false });

  fireEvent.press(await screen.findByRole('switch', { name: 'Share usage statistics' }));

  await waitFor(() => expect(selectSettings(store.getState()).analyticsOptIn).toBe(true));
});

it('sends no deletion before it is confirmed', async () => {
  const { fakeApi } = await renderAccount('/privacy');

  await pressButton('Delete my data');
  await pressButton('Keep my data');

  await waitFor(() => expect(screen.queryByText('Delete your data?')).not.toBeOnTheScreen());
  expect(fakeApi.getRequests(DELETE_DATA)).toEqual([]);
});

it.each([
  ['Your data has been deleted.', new FakeResponse(204)],
  ['We couldn’t delete your data. Our mistake', SERVER_FAILURE],
])('reports the outcome "%s"', async (expectedMessage, response) => {
  await renderAccount('/privacy', { [DELETE_DATA]: response });

  await pressButton('Delete my data');
  await pressButton('Delete for good');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('disables deletion while a backup is running', async () => {
  const { store } = await renderAccount('/privacy');
  const progress = { completedCount: 0, totalCount: 1 };

  await act(async () =>
    store.dispatch(transferChanged({ kind: 'backup', status: 'running', progress })),
  );

  expect(await screen.findByRole('button', { name: 'Delete my data' })).toBeDisabled();
});

it('links to the website’s account deletion', async () => {
  const { services } = await renderAccount('/privacy');

  await pressButton(/Delete my account/);

  await waitFor(() =>
    expect(services.linkOpener.openWebPage).toHaveBeenCalledWith(
      'https://shop.example/delete-account',
    ),
  );
});
