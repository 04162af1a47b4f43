import { createBackupHandlers, renderCollection } from '@/test/support/collection/renderCollection';
import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { buildCollectionItem, getPhotoIds } from '@/test/support/collection/collectionFactory';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { pressButton } from '@/test/support/pressButton';
import { buildCustomer, buildSignInResponse } from '@/test/support/session';
import { submitSignInForm } from '@/test/support/signInForm';

jest.mock('expo-keep-awake');

async function signInWithItem(device) {
  await device.signIn(buildCustomer());
  await device.addItem();
}

describe('backup', () => {
  it('asks a guest to sign in, then backs up', async () => {
    await renderCollection({ prepareDevice: (device) => device.addItem() });

    await pressButton('Back up now');
    await submitSignInForm();

    expect(await screen.findByText('All backed up')).toBeOnTheScreen();
  });

  it('shows how much has changed since the last backup, and when that was', async () => {
    await renderCollection({
      async prepareDevice(device) {
        await signInWithItem(device);
        await device.runBackup();
        await device.addItem();
      },
    });

    expect(await screen.findByText('Last backup on 3 May 2020')).toBeOnTheScreen();
    expect(screen.getByText('1 not backed up')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    await renderCollection({
      prepareDevice: signInWithItem,
      handlers: { 'PUT /backup/collection': createDeferredHandler() },
    });

    await pressButton('Back up now');

    expect(await screen.findByText(/^1 of 1 piece/)).toBeOnTheScreen();
  });

  it('keeps the screen on once it starts', async () => {
    useKeepAwake.mockClear();
    await renderCollection({
      prepareDevice: signInWithItem,
      handlers: { 'PUT /backup/collection': createDeferredHandler() },
    });
    await screen.findByText('1 not backed up');
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressButton('Back up now');
    await screen.findByText(/^1 of 1 piece/);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('can be retried after it fails', async () => {
    const { fakeApi } = await renderCollection({ prepareDevice: signInWithItem });
    fakeApi.isReachable = false;
    await pressButton('Back up now');
    await screen.findByText('Backup didn’t finish');

    fakeApi.isReachable = true;
    await pressButton('Try again');

    expect(await screen.findByText('All backed up')).toBeOnTheScreen();
  });

  it('asks before using a different account than last time', async () => {
    await renderCollection({
      async prepareDevice(device, fakeApi) {
        await signInWithItem(device);
        await device.runBackup();
        const otherCustomer = buildCustomer({ id: 'isla' });
        fakeApi.handlers['POST /auth/login'] = buildSignInResponse(otherCustomer);
        await device.signIn(otherCustomer);
      },
    });

    await pressButton('Back up now');
    await pressButton('Back up to this account');

    expect(await screen.findByText('Your collection is backed up')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('is reachable by a guest from the empty screen', async () => {
    await renderCollection({
      handlers: createBackupHandlers([buildCollectionItem({ customName: 'Geode' })]),
    });

    await pressButton('Restore from backup');
    await submitSignInForm();

    expect(await screen.findByText('Geode')).toBeOnTheScreen();
  });

  it('is offered when another device has edited an item', async () => {
    const items = [buildCollectionItem({ createdAt: '2020-05-01T09:00:00.000Z' })];
    await renderCollection({
      handlers: createBackupHandlers(items),
      async prepareDevice(device) {
        await device.signIn(buildCustomer());
        await device.runRestore();
        items[0].updatedAt = '2020-05-02T09:00:00.000Z';
      },
    });

    expect(await screen.findByText('1 edit in your backup')).toBeOnTheScreen();
  });

  it('is offered after a sign-in when the backup has items that the device lacks', async () => {
    await renderCollection({
      handlers: createBackupHandlers([buildCollectionItem({ customName: 'Old find' })]),
      prepareDevice: (device) => device.addItem(),
    });
    await pressButton('Back up now');
    await submitSignInForm();
    await screen.findByText('All backed up');

    await pressButton('Restore');

    expect(await screen.findByText('Old find')).toBeOnTheScreen();
  });
});

describe('after a restore that left a photo undownloaded', () => {
  const item = buildCollectionItem({ photoIds: getPhotoIds('front') });

  function renderPartlyRestored(location) {
    return renderCollection({
      location,
      handlers: createBackupHandlers([item]),
      async prepareDevice(device) {
        await device.signIn(buildCustomer());
        await device.runRestore();
      },
    });
  }

  it('offers another above the grid', async () => {
    await renderPartlyRestored('/collection');

    expect(await screen.findByText('1 photo in your backup')).toBeOnTheScreen();
  });

  it('starts another from the item', async () => {
    const { fakeApi } = await renderPartlyRestored(`/collection/${item.id}`);

    await pressButton('Restore');

    await waitFor(() => expect(fakeApi.getRequests('GET /backup')).toHaveLength(2));
  });
});
