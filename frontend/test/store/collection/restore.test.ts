import { failWithNetworkError, setUpBackupBackend } from '@/test/support/collection/backupBackend';
import { getPhotoIds } from '@/test/support/collection/collectionFactory';
import { setDeviceTime } from '@/test/support/deviceClock';

const DOWNLOAD_ROUTE = 'GET /backup/photos/';

const createDevice = setUpBackupBackend();

/** Backs up one item with two photos from `oldDevice`. */
async function createBackup() {
  const oldDevice = await createDevice();
  const id = await oldDevice.addItem({
    crystalId: 'agate',
    photos: ['front', 'back'],
    notes: 'Café find 💎\nSecond line',
    acquiredOn: '2026-07-01',
    pricePaidMinor: 0,
  });
  await oldDevice.runBackup();
  return { id, oldDevice, device: await createDevice() };
}

it('brings back every field and photo', async () => {
  const { oldDevice, device } = await createBackup();

  await device.runRestore();
  await device.restart();

  expect(device.getContent()).toEqual(oldDevice.getContent());
});

it('reads every page of a large backup', async () => {
  const [oldDevice, device] = [await createDevice(), await createDevice()];
  for (let index = 0; index < 201; index++) await oldDevice.addItem();
  await oldDevice.runBackup();

  await device.runRestore();

  expect(device.getItems()).toHaveLength(201);
});

it('does not bring back an item that was deleted on the device', async () => {
  const { id, oldDevice } = await createBackup();
  await oldDevice.deleteItem(id);

  await oldDevice.runRestore();

  expect(oldDevice.getItems()).toEqual([]);
});

it('applies a deletion from another device', async () => {
  const { id, oldDevice, device } = await createBackup();
  await device.runRestore();
  await oldDevice.deleteItem(id);
  await oldDevice.runBackup();

  await device.runRestore();

  expect(device.getItems()).toEqual([]);
});

it('keeps a newer edit, and keeps it pending', async () => {
  const { id, oldDevice } = await createBackup();
  await oldDevice.editItem(id, { notes: 'Newer' });

  await oldDevice.runRestore();

  expect(oldDevice.getItem(id)).toMatchObject({ notes: 'Newer', backedUpAt: null });
});

it('keeps an added photo when another device’s later edit wins', async () => {
  setDeviceTime('2026-07-01T09:00:00Z');
  const { id, oldDevice, device } = await createBackup();
  await device.runRestore();
  await device.editItem(id, { addedPhotos: ['side'] });
  setDeviceTime('2026-07-01T10:00:00Z');
  await oldDevice.editItem(id, { notes: 'Later edit' });
  await oldDevice.runBackup();

  await device.runRestore();

  expect(device.getItem(id)).toMatchObject({
    notes: 'Later edit',
    photoIds: expect.arrayContaining(getPhotoIds('front', 'back', 'side')),
    backedUpAt: null,
  });
});

it('keeps an undownloaded photo through an edit and a backup', async () => {
  const { id, oldDevice, device } = await createBackup();
  device.interceptOnce(DOWNLOAD_ROUTE, failWithNetworkError);
  await device.runRestore();

  await device.editItem(id, { notes: 'Edited before the photos arrived' });
  await device.runBackup();
  await oldDevice.runRestore();

  expect(oldDevice.getItem(id)).toMatchObject({
    notes: 'Edited before the photos arrived',
    photoIds: getPhotoIds('front', 'back'),
  });
});

it('resumes without downloading a photo twice', async () => {
  const { device } = await createBackup();
  device.interceptOnce(DOWNLOAD_ROUTE, failWithNetworkError, 1);
  await device.runRestore();
  await device.restart();

  await device.runRestore();

  expect(device.countRequests(DOWNLOAD_ROUTE + getPhotoIds('front')[0])).toBe(1);
});

it('refreshes an access token that expires between downloads', async () => {
  const { device } = await createBackup();
  device.interceptOnce(DOWNLOAD_ROUTE, (sendRequest, config) => {
    config.headers.Authorization = 'Bearer expired';
    return sendRequest();
  });

  await device.runRestore();

  expect(device.getStoredPhotoIds()).toEqual(getPhotoIds('front', 'back'));
});

it('does not store a captive portal’s page as a photo', async () => {
  const { device } = await createBackup();
  device.interceptOnce(DOWNLOAD_ROUTE, () => ({
    status: 200,
    headers: { 'content-type': 'text/html' },
    data: Buffer.from('<h1>Hotel Wi-Fi</h1>'),
  }));

  await device.runRestore();

  expect(device.getStoredPhotoIds()).toEqual([]);
});

it('reports that the device’s storage is full', async () => {
  const { device } = await createBackup();
  device.services.photoStore.writePhoto = () =>
    Promise.reject(new Error('No space left on device'));

  expect((await device.runRestore()).errorMessage).toContain('storage is full');
});

it('reports that the account has no backup', async () => {
  const device = await createDevice();

  expect((await device.runRestore()).errorMessage).toContain('no backup');
});
