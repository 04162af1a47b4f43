import { failWithNetworkError, setUpBackupBackend } from '@/test/support/collection/backupBackend';
import { getPhotoIds } from '@/test/support/collection/collectionFactory';
import { TEST_CUSTOMERS } from '../../../../backend/dev/testLogins';

const { isla, rowan } = TEST_CUSTOMERS;
const CONFIRMED = { isAccountConfirmed: true };

const createDevice = setUpBackupBackend();

async function restoreItems(customer) {
  const device = await createDevice(customer);
  await device.runRestore();
  return device.getItems();
}

/** Backs up one item as Isla, then signs in as Rowan. */
async function createSwitchedDevice() {
  const device = await createDevice(isla);
  const id = await device.addItem({ photos: ['front'] });
  await device.runBackup();
  await device.signIn(rowan);
  await device.restart();
  return { device, id };
}

it.each(['backup', 'restore'])(
  'sends no request for a %s in another account until it is confirmed',
  async (kind) => {
    const { device } = await createSwitchedDevice();
    device.requestRoutes = [];

    expect(await device.runTransfer(kind)).toEqual({ kind, status: 'awaitingConfirmation' });
    expect(device.requestRoutes).toEqual([]);
  },
);

it('copies the collection to another account once that is confirmed', async () => {
  const { device, id } = await createSwitchedDevice();

  await device.runBackup(CONFIRMED);

  expect(await restoreItems(rowan)).toMatchObject([{ id, photoIds: getPhotoIds('front') }]);
});

it('sends an edit that only another account’s backup has', async () => {
  const { device, id } = await createSwitchedDevice();
  await device.editItem(id, { notes: 'Edited as Rowan' });
  await device.runBackup(CONFIRMED);
  await device.signIn(isla);

  await device.runBackup(CONFIRMED);

  expect(await restoreItems(isla)).toMatchObject([{ notes: 'Edited as Rowan' }]);
});

it('stops a backup when the account changes', async () => {
  const device = await createDevice(isla);
  await device.addItem({ photos: ['front'] });
  device.interceptOnce('POST /backup/photos/missing', async (sendRequest) => {
    const response = await sendRequest();
    await device.signIn(rowan);
    return response;
  });

  await device.runBackup();

  expect(device.countRequests('POST /backup/photos')).toBe(0);
  expect(await restoreItems(rowan)).toEqual([]);
});

it('stops a restore when the account changes', async () => {
  await createSwitchedDevice();
  const device = await createDevice(isla);
  device.interceptRequest = async (route, sendRequest) => {
    const response = await sendRequest();
    if (route === 'GET /backup') await device.signIn(rowan);
    return response;
  };

  expect(await device.runRestore()).toBeNull();
  expect(device.getItems()).toEqual([]);
});

it('keeps the reference to a photo that only the previous account has', async () => {
  const { id } = await createSwitchedDevice();
  await (await createDevice(rowan)).runBackup();
  const device = await createDevice(isla);
  device.interceptOnce('GET /backup/photos/', failWithNetworkError);
  await device.runRestore();
  await device.signIn(rowan);

  const transfer = await device.runRestore(CONFIRMED);

  expect(transfer.errorMessage).toContain('couldn’t find 1 photo');
  expect(device.getItem(id).photoIds).toEqual(getPhotoIds('front'));
});
