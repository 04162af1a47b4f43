import { addToWishlist } from '@/store/collection/wishlistThunks';
import { failWithNetworkError, setUpBackupBackend } from '@/test/support/collection/backupBackend';

/** Summary, missing photos, three uploads, items, wishlist, summary. */
const BACKUP_REQUEST_COUNT = 8;
/** Summary, one page, three downloads, summary. */
const RESTORE_REQUEST_COUNT = 6;

const createDevice = setUpBackupBackend();

async function createPopulatedDevice() {
  const device = await createDevice();
  await device.addItem({ photos: ['front', 'back'], notes: 'From the fair' });
  await device.addItem({ photos: ['top'] });
  await device.deleteItem(await device.addItem());
  await device.store.dispatch(addToWishlist('amethyst'));
  return device;
}

function listRequestNumbers(requestCount) {
  return Array.from({ length: requestCount }, (_value, index) => index + 1);
}

/** Fails one request of a transfer, restarts the app, and runs the transfer again. */
async function retryInterruptedTransfer(device, kind, requestNumber, failRequest) {
  device.interceptOnce('', failRequest, requestNumber - 1);
  expect(await device.runTransfer(kind)).toMatchObject({ status: 'failed' });
  await device.restart();
  expect(await device.runTransfer(kind)).toBeNull();
}

it('interrupts every request that a backup and a restore send', async () => {
  const [device, newDevice] = [await createPopulatedDevice(), await createDevice()];
  device.requestRoutes = [];
  newDevice.requestRoutes = [];

  await device.runBackup();
  await newDevice.runRestore();

  expect(device.requestRoutes).toHaveLength(BACKUP_REQUEST_COUNT);
  expect(newDevice.requestRoutes).toHaveLength(RESTORE_REQUEST_COUNT);
});

describe.each([
  ['before the server receives it', failWithNetworkError],
  ['after the server has handled it', (sendRequest) => sendRequest().then(failWithNetworkError)],
])('when a request is cut off %s', (_timing, failRequest) => {
  it.each(listRequestNumbers(BACKUP_REQUEST_COUNT))(
    'finishes a backup that stopped at request %i',
    async (requestNumber) => {
      const [device, newDevice] = [await createPopulatedDevice(), await createDevice()];
      const expectedContent = device.getContent();

      await retryInterruptedTransfer(device, 'backup', requestNumber, failRequest);
      await newDevice.runRestore();

      expect(device.getContent()).toEqual(expectedContent);
      expect(newDevice.getContent()).toEqual(expectedContent);
    },
  );

  it.each(listRequestNumbers(RESTORE_REQUEST_COUNT))(
    'finishes a restore that stopped at request %i',
    async (requestNumber) => {
      const [device, newDevice] = [await createPopulatedDevice(), await createDevice()];
      await device.runBackup();

      await retryInterruptedTransfer(newDevice, 'restore', requestNumber, failRequest);

      expect(newDevice.getContent()).toEqual(device.getContent());
    },
  );
});
