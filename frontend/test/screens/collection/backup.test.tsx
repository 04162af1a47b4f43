import {
  createBackupHandlers,
  pressButton,
  renderCollection,
} from '@/test/support/collection/renderCollection';
import { screen } from '@testing-library/react-native';
import { buildCollectionItem, getPhotoIds } from '@/test/support/collection/collectionFactory';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { buildCustomer, buildSignInResponse } from '@/test/support/session';
import { submitSignInForm } from '@/test/support/signInForm';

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

  it('is offered again when an earlier one left a photo undownloaded', async () => {
    await renderCollection({
      handlers: createBackupHandlers([buildCollectionItem({ photoIds: getPhotoIds('front') })]),
      async prepareDevice(device) {
        await device.signIn(buildCustomer());
        await device.runRestore();
      },
    });

    expect(await screen.findByText('1 photo in your backup')).toBeOnTheScreen();
  });
});
