import { waitFor } from '@testing-library/react-native';
import { accountApi } from '@/api/accountApi';
import { insertDraw } from '@/database/dailyDrawRepository';
import { deleteCustomerData } from '@/store/account/dataDeletionThunks';
import { selectOwnerId } from '@/store/account/sessionSlice';
import { setStockAlert } from '@/store/collection/wishlistThunks';
import { selectDraws } from '@/store/games/journalSlice';
import { updateJournal } from '@/store/games/journalThunks';
import { syncJournal } from '@/store/games/syncThunks';
import { syncStockAlerts } from '@/store/notifications/queueThunks';
import { failWithNetworkError, setUpBackupBackend } from '@/test/support/collection/backupBackend';

const createDevice = setUpBackupBackend();

async function createBackedUpDevice() {
  const device = await createDevice();
  await device.addItem();
  await device.runBackup();
  return device;
}

/** Returns a device whose stock alert was registered before the deletion. */
async function deleteRegisteredDevice() {
  const device = await createDevice();
  await device.store.dispatch(setStockAlert('amethyst', true));
  await device.store.dispatch(syncStockAlerts());
  await device.store.dispatch(deleteCustomerData());
  await waitFor(() => expect(device.getWishlist()).toMatchObject([{ notifyOnStock: false }]));
  return device;
}

function recordRequestRoutes({ httpClient }) {
  const routes = [];
  httpClient.interceptors.request.use((config) => {
    routes.push(`${config.method.toUpperCase()} ${config.url}`);
    return config;
  });
  return routes;
}

it('keeps the items on the device, marked as not backed up', async () => {
  const device = await createBackedUpDevice();

  await device.store.dispatch(deleteCustomerData());

  await waitFor(() => expect(device.getItems()).toMatchObject([{ backedUpAt: null }]));
});

it('discards the cached backup summary', async () => {
  const { store } = await createBackedUpDevice();

  await store.dispatch(deleteCustomerData());

  const { data: summary } = accountApi.endpoints.getBackupSummary.select()(store.getState());
  expect(summary).toBeUndefined();
});

it('leaves the backup status unchanged if the request fails', async () => {
  const device = await createBackedUpDevice();
  device.httpClient.defaults.adapter = failWithNetworkError;

  await expect(device.store.dispatch(deleteCustomerData())).rejects.toMatchObject({
    code: 'SERVER_UNREACHABLE',
  });

  expect(device.getItems()).toMatchObject([{ backedUpAt: expect.any(String) }]);
});

it('does not register the device again unasked', async () => {
  const device = await deleteRegisteredDevice();
  const routes = recordRequestRoutes(device);

  await device.store.dispatch(syncStockAlerts());

  expect(routes).not.toContainEqual(expect.stringContaining('/devices/'));
});

it('registers the device again when the same alert is turned back on', async () => {
  const device = await deleteRegisteredDevice();
  const routes = recordRequestRoutes(device);

  await device.store.dispatch(setStockAlert('amethyst', true));
  await device.store.dispatch(syncStockAlerts());

  expect(routes).toContainEqual(expect.stringContaining('PUT /devices/'));
});

it('does not bring erased draws back at the next sync', async () => {
  const { store } = await createDevice();
  const ownerId = selectOwnerId(store.getState());
  const draw = { ownerId, date: '2026-06-01', crystalId: 'amethyst', questionId: null };
  await store.dispatch(updateJournal(ownerId, (transaction) => insertDraw(transaction, draw)));

  await store.dispatch(deleteCustomerData());
  await store.dispatch(syncJournal());

  expect(selectDraws(store.getState())).toEqual([]);
});
