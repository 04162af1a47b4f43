import { createBackupHandlers, renderCollection } from '@/test/support/collection/renderCollection';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { selectRestoreOffer } from '@/store/collection/backupSlice';
import { buildCollectionItem } from '@/test/support/collection/collectionFactory';
import { pressButton } from '@/test/support/pressButton';
import { submitSignInForm } from '@/test/support/signInForm';

const OFFER_MESSAGE = 'Your backup has 1 piece that this phone doesn’t have yet.';

function renderNewDevice(location) {
  return renderCollection({
    location,
    handlers: createBackupHandlers([buildCollectionItem({ customName: 'Geode' })]),
  });
}

async function signIn() {
  act(() => router.navigate('/sign-in'));
  await submitSignInForm();
}

it('restores the collection from the offer that follows a sign-in on the Me tab', async () => {
  await renderNewDevice('/me');
  await signIn();

  await pressButton('Restore now');

  expect(await screen.findByText('Geode')).toBeOnTheScreen();
});

it('leaves a declined offer on the Collection tab', async () => {
  await renderNewDevice();
  await signIn();

  await pressButton('Not now');
  await waitFor(() => expect(screen.queryByText(OFFER_MESSAGE)).toBeNull());

  expect(await screen.findByText('1 piece in your backup')).toBeOnTheScreen();
});

it('defers the offer until the user returns to a tab', async () => {
  const { getState } = await renderNewDevice();
  await pressButton('Add a crystal');
  await signIn();
  await waitFor(() => expect(selectRestoreOffer(getState())).not.toBeNull());
  expect(screen.queryByText(OFFER_MESSAGE)).toBeNull();

  await pressButton('Back');

  expect(await screen.findByText(OFFER_MESSAGE)).toBeOnTheScreen();
});
