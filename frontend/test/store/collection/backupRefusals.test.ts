import { AxiosError } from 'axios';
import { setUpBackupBackend } from '@/test/support/collection/backupBackend';
import { buildCollectionItem, getPhotoIds } from '@/test/support/collection/collectionFactory';
import { splitIntoBatches } from '@/utils/batches';

const UPLOAD_ROUTE = 'POST /backup/photos';

const createDevice = setUpBackupBackend();

function refuseAsTooLarge(config, data) {
  throw new AxiosError('413', AxiosError.ERR_BAD_REQUEST, config, null, { status: 413, data });
}

describe.each([
  ['damaged', (contentsById, photoId) => contentsById.set(photoId, Buffer.from('not an image'))],
  ['missing', (contentsById, photoId) => contentsById.delete(photoId)],
])('with a %s photo file', (_condition, corruptPhoto) => {
  async function createAffectedDevice() {
    const device = await createDevice();
    await device.addItem({ customName: 'Blue slice', photos: ['front'] });
    corruptPhoto(device.services.photoStore.contentsById, getPhotoIds('front')[0]);
    await device.restart();
    return device;
  }

  it('names the affected item', async () => {
    const device = await createAffectedDevice();

    expect((await device.runBackup()).errorMessage).toContain('“Blue slice”');
  });

  it('backs up the other items', async () => {
    const device = await createAffectedDevice();
    const id = await device.addItem({ photos: ['other'] });

    await device.runBackup();

    expect(device.getItems().filter((item) => item.backedUpAt)).toMatchObject([{ id }]);
  });
});

describe('when the account’s storage is full', () => {
  const data = { code: 'BACKUP_STORAGE_FULL', message: 'A backup holds up to 5 GB of photos.' };

  async function createRefusedDevice() {
    const device = await createDevice();
    await device.addItem({ photos: ['first'] });
    await device.addItem({ photos: ['second'] });
    device.interceptRequest = async (route, sendRequest, config) =>
      route === UPLOAD_ROUTE ? refuseAsTooLarge(config, data) : sendRequest();
    return device;
  }

  it('reports the limit after one upload', async () => {
    const device = await createRefusedDevice();

    expect((await device.runBackup()).errorMessage).toBe(data.message);
    expect(device.countRequests(UPLOAD_ROUTE)).toBe(1);
  });

  it('still sends the items that need no upload', async () => {
    const device = await createRefusedDevice();
    const id = await device.addItem();

    await device.runBackup();

    expect(device.getItems().filter((item) => item.backedUpAt)).toMatchObject([{ id }]);
  });
});

describe('when the account has 10,000 items', () => {
  /** The device holds one of the account's items. */
  async function createFullAccountDevice() {
    const device = await createDevice();
    const existingId = await device.addItem();
    await device.runBackup();
    const otherItems = Array.from({ length: 9999 }, () => buildCollectionItem());
    for (const items of splitIntoBatches(otherItems, 1000)) {
      await device.httpClient.put('/backup/collection', { items, wishlist: [] });
    }
    device.requestRoutes = [];
    return { device, existingId };
  }

  it('reports the limit without attempting every new item', async () => {
    const { device } = await createFullAccountDevice();
    for (let index = 0; index < 60; index++) await device.addItem();

    const { errorMessage } = await device.runBackup();

    expect(errorMessage).toBe('A backup holds up to 10,000 pieces.');
    // The first batch, its first item, and the wishlist.
    expect(device.countRequests('PUT /backup/collection')).toBe(3);
  });

  it('still sends an edit of an item that the backup has', async () => {
    const { device, existingId } = await createFullAccountDevice();
    await device.addItem();
    await device.editItem(existingId, { notes: 'Chipped' });
    // A restart loads items in the order of their last write, so the new item is sent first.
    await device.restart();

    await device.runBackup();

    expect(device.getItems().filter((item) => item.backedUpAt)).toMatchObject([{ id: existingId }]);
  });
});
