import { TRANSFER_TIMEOUT_MS } from '@/api/backupClient';
import { deleteCustomerData } from '@/store/account/dataDeletionThunks';
import { addToWishlist, setStockAlert } from '@/store/collection/wishlistThunks';
import {
  eraseBackup,
  failWithNetworkError,
  setUpBackupBackend,
} from '@/test/support/collection/backupBackend';

const UPLOAD_ROUTE = 'POST /backup/photos';
const MERGE_ROUTE = 'PUT /backup/collection';

const createDevice = setUpBackupBackend();

function interceptUploads(device, handleUpload) {
  device.interceptRequest = async (route, sendRequest, config) =>
    route === UPLOAD_ROUTE ? handleUpload(sendRequest, config) : sendRequest();
}

it('marks an item as backed up', async () => {
  const device = await createDevice();
  const id = await device.addItem({ photos: ['front'] });

  await device.runBackup();

  expect(device.getItem(id).backedUpAt).not.toBeNull();
});

it('includes the wishlist', async () => {
  const [device, newDevice] = [await createDevice(), await createDevice()];
  await device.store.dispatch(addToWishlist('amethyst'));
  await device.store.dispatch(setStockAlert('amethyst', true));

  await device.runBackup();
  await newDevice.runRestore();

  expect(newDevice.getWishlist()).toMatchObject([{ crystalId: 'amethyst', notifyOnStock: true }]);
});

it('keeps the backup when a new, empty device backs up', async () => {
  const [device, newDevice] = [await createDevice(), await createDevice()];
  await device.addItem({ photos: ['front'] });
  await device.runBackup();

  await newDevice.runBackup();
  await newDevice.runRestore();

  expect(newDevice.getContent()).toEqual(device.getContent());
});

it('uploads no photo for an unchanged collection of 1,000 items', async () => {
  const device = await createDevice();
  for (let index = 0; index < 1000; index++) await device.addItem({ photos: [`photo ${index}`] });
  await device.runBackup();
  expect(device.countRequests(UPLOAD_ROUTE)).toBe(1000);
  device.requestRoutes = [];

  const transfer = await device.runBackup();

  expect(transfer).toBeNull();
  expect(device.countRequests(UPLOAD_ROUTE)).toBe(0);
}, 300_000);

it('sends only the items that changed', async () => {
  const device = await createDevice();
  const editedId = await device.addItem();
  await device.addItem();
  await device.runBackup();
  await device.editItem(editedId, { notes: 'Chipped' });
  const sentItems = [];
  device.interceptRequest = (route, sendRequest, config) => {
    if (route === MERGE_ROUTE) sentItems.push(...JSON.parse(config.data).items);
    return sendRequest();
  };

  await device.runBackup();

  expect(sentItems).toMatchObject([{ id: editedId }]);
});

it('uploads a photo once when two items share it', async () => {
  const device = await createDevice();
  await device.addItem({ photos: ['shelf'] });
  await device.addItem({ photos: ['shelf'] });

  await device.runBackup();

  expect(device.countRequests(UPLOAD_ROUTE)).toBe(1);
});

it('gives an upload the transfer timeout', async () => {
  const device = await createDevice();
  await device.addItem({ photos: ['front'] });
  const handleUpload = jest.fn((sendRequest) => sendRequest());
  interceptUploads(device, handleUpload);

  await device.runBackup();

  expect(handleUpload.mock.lastCall[1].timeout).toBe(TRANSFER_TIMEOUT_MS);
});

it('ignores a second request while a backup is running', async () => {
  const device = await createDevice();
  await device.addItem({ photos: ['front'] });

  await Promise.all([device.runBackup(), device.runBackup()]);

  expect(device.countRequests('POST /backup/photos/missing')).toBe(1);
});

it('leaves backedUpAt unset when an upload fails', async () => {
  const device = await createDevice();
  const id = await device.addItem({ photos: ['front'] });
  interceptUploads(device, failWithNetworkError);

  await device.runBackup();

  expect(device.getItem(id).backedUpAt).toBeNull();
});

it('keeps an edit made during the upload pending', async () => {
  const device = await createDevice();
  const id = await device.addItem();
  device.interceptOnce(MERGE_ROUTE, async (sendRequest) => {
    await device.editItem(id, { notes: 'Typed during the upload' });
    return sendRequest();
  });

  await device.runBackup();

  expect(device.getItem(id)).toMatchObject({ notes: 'Typed during the upload', backedUpAt: null });
});

it('sends restored items and photos again after the backup is erased', async () => {
  const [first, second, third] = [await createDevice(), await createDevice(), await createDevice()];
  await first.addItem({ photos: ['front'] });
  await first.runBackup();
  await second.runRestore();
  await eraseBackup(second);

  await second.runBackup();
  await third.runRestore();

  expect(third.getContent()).toEqual(first.getContent());
});

it('keeps another device’s notes when an outdated item is saved unchanged', async () => {
  const [device, outdatedDevice] = [await createDevice(), await createDevice()];
  const id = await device.addItem();
  await device.runBackup();
  await outdatedDevice.runRestore();
  await device.editItem(id, { notes: 'A long story' });
  await device.runBackup();

  await outdatedDevice.editItem(id, {});
  await outdatedDevice.runBackup();
  await device.runRestore();

  expect(device.getItem(id).notes).toBe('A long story');
});

it('stops when the customer erases their data', async () => {
  const device = await createDevice();
  await device.addItem({ photos: ['front'] });
  device.interceptOnce('POST /backup/photos/missing', async (sendRequest) => {
    const response = await sendRequest();
    await device.store.dispatch(deleteCustomerData());
    return response;
  });

  await device.runBackup();

  expect(device.countRequests(UPLOAD_ROUTE)).toBe(0);
});
