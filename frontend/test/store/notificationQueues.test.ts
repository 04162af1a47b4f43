import { waitFor } from '@testing-library/react-native';
import { shopApi } from '@/api/shopApi';
import { signOut } from '@/store/account/sessionThunks';
import {
  addToWishlist,
  removeFromWishlist,
  setStockAlert,
} from '@/store/collection/wishlistThunks';
import { appForegrounded } from '@/store/lifecycleSlice';
import { syncNotifications } from '@/store/notifications/syncThunks';
import { FETCH_ONCE } from '@/store/requestOptions';
import { FakeResponse } from '../support/fakeApiServer';
import {
  createLiveDevice,
  DEVICE_QUEUE_ROUTE,
  launchStore,
  listDeliveredIds,
  REGISTRATION_ROUTE,
} from '../support/liveDevice';
import { buildLiveBasket, buildQueuedNotification } from '../support/liveFactories';

function listRegistrations({ fakeApi }) {
  return fakeApi.getRequests(REGISTRATION_ROUTE).map(({ body }) => body.crystalIds);
}

/** Launches as a guest with a stock alert on for amethyst. */
async function launchWithStockAlert(options) {
  const device = await createLiveDevice(options);
  const store = await launchStore(device);
  await store.dispatch(setStockAlert('amethyst', true));
  await store.dispatch(syncNotifications());
  return { device, store };
}

describe('device registration', () => {
  it('sends nothing about the device until an alert is turned on', async () => {
    const device = await createLiveDevice();
    const store = await launchStore(device);

    await store.dispatch(addToWishlist('amethyst'));
    await store.dispatch(syncNotifications());

    expect(device.fakeApi.requests.filter(({ route }) => route.includes('/devices'))).toEqual([]);
  });

  it('registers only the crystals whose alert is on', async () => {
    const device = await createLiveDevice();
    const store = await launchStore(device);

    await store.dispatch(addToWishlist('citrine'));
    await store.dispatch(setStockAlert('amethyst', true));

    await waitFor(() => expect(listRegistrations(device)).toEqual([['amethyst']]));
  });

  it('does not register an unchanged list after a restart', async () => {
    const { device } = await launchWithStockAlert();

    await launchStore(device);

    expect(listRegistrations(device)).toEqual([['amethyst']]);
  });

  it('registers an empty list when the last alert is removed', async () => {
    const { device, store } = await launchWithStockAlert();

    await store.dispatch(removeFromWishlist('amethyst'));

    await waitFor(() => expect(listRegistrations(device)).toEqual([['amethyst'], []]));
  });

  it('registers the earlier list again after a change whose response was lost', async () => {
    const { device, store } = await launchWithStockAlert();
    device.fakeApi.handlers[REGISTRATION_ROUTE] = new FakeResponse(504, 'Gateway timeout');
    await store.dispatch(setStockAlert('amethyst', false));
    await store.dispatch(syncNotifications());
    device.fakeApi.handlers[REGISTRATION_ROUTE] = new FakeResponse(204);

    await store.dispatch(setStockAlert('amethyst', true));
    await store.dispatch(syncNotifications());

    expect(listRegistrations(device).slice(-2)).toEqual([[], ['amethyst']]);
  });

  it('registers again when the server has deleted the device', async () => {
    const { device, store } = await launchWithStockAlert();
    device.fakeApi.handlers[DEVICE_QUEUE_ROUTE] = new FakeResponse(404, {
      code: 'DEVICE_NOT_FOUND',
      message: 'device is not registered',
    });

    await store.dispatch(syncNotifications());

    expect(listRegistrations(device)).toEqual([['amethyst'], ['amethyst']]);
  });
});

describe('the device’s queue', () => {
  const stockAlerts = [buildQueuedNotification({ id: 'alert-1' })];

  it('shows a new alert on foreground', async () => {
    const { device, store } = await launchWithStockAlert();

    device.serverState.stockAlerts = stockAlerts;
    store.dispatch(appForegrounded());

    await waitFor(() => expect(listDeliveredIds(device)).toEqual(['alert-1']));
  });

  it('shows an alert once when two syncs overlap', async () => {
    const { device, store } = await launchWithStockAlert();
    device.serverState.stockAlerts = stockAlerts;

    await Promise.all([store.dispatch(syncNotifications()), store.dispatch(syncNotifications())]);

    expect(listDeliveredIds(device)).toEqual(['alert-1']);
  });

  it('does not show an alert again after a restart', async () => {
    const { device } = await launchWithStockAlert({ stockAlerts });

    await launchStore(device);

    expect(listDeliveredIds(device)).toEqual(['alert-1']);
  });

  it('keeps an alert until the permission is granted', async () => {
    const { device, store } = await launchWithStockAlert({
      stockAlerts,
      isPermissionGranted: false,
    });
    expect(listDeliveredIds(device)).toEqual([]);

    device.pushGateway.isPermissionGranted = true;
    await store.dispatch(syncNotifications());

    expect(listDeliveredIds(device)).toEqual(['alert-1']);
  });

  it('sends the customer’s token, which decides early access', async () => {
    const { device } = await launchWithStockAlert({ isSignedIn: true });

    const [request] = device.fakeApi.getRequests(DEVICE_QUEUE_ROUTE);

    expect(request.headers.authorization).toBe('Bearer access-rowan');
  });
});

describe('the customer’s queue', () => {
  const reservationNotification = buildQueuedNotification({
    id: 'reserved',
    kind: 'liveReservation',
    targetId: 'reservation-1',
  });

  async function listIdsDeliveredAtLaunch(options) {
    const device = await createLiveDevice({ isSignedIn: true, ...options });
    await launchStore(device);
    return listDeliveredIds(device);
  }

  /** Records a reservation on the server, and fetches the live baskets as the Live tab's poll does. */
  function pollNewReservation({ serverState }, store) {
    serverState.liveBaskets = [buildLiveBasket()];
    serverState.customerNotifications = [reservationNotification];
    return store.dispatch(shopApi.endpoints.listLiveBaskets.initiate(undefined, FETCH_ONCE));
  }

  it('shows the cancellation of a reservation, which has left the basket', async () => {
    const deliveredIds = await listIdsDeliveredAtLaunch({
      customerNotifications: [{ ...reservationNotification, id: 'cancelled' }],
      liveBaskets: [],
    });

    expect(deliveredIds).toEqual(['cancelled']);
  });

  it('shows a reservation that a poll finds', async () => {
    const device = await createLiveDevice({ isSignedIn: true });
    const store = await launchStore(device);

    await pollNewReservation(device, store);

    await waitFor(() => expect(listDeliveredIds(device)).toEqual(['reserved']));
  });

  it('refetches the basket when a poll finds a reservation, even without permission', async () => {
    const device = await createLiveDevice({ isSignedIn: true, isPermissionGranted: false });
    const store = await launchStore(device);
    await store.dispatch(shopApi.endpoints.listLiveBaskets.initiate());
    await store.dispatch(shopApi.endpoints.getBasket.initiate());

    await pollNewReservation(device, store);

    await waitFor(() => expect(device.fakeApi.getRequests('GET /basket')).toHaveLength(2));
  });

  it.each([
    [false, []],
    [true, ['reserved']],
  ])('after a sign-out with hasExpired %s displays %j', async (hasExpired, expectedIds) => {
    const customerNotifications = [reservationNotification];
    const device = await createLiveDevice({ isSignedIn: true, customerNotifications });
    const store = await launchStore(device);

    await store.dispatch(signOut({ hasExpired }));

    expect(listDeliveredIds(device)).toEqual(expectedIds);
  });

  it('skips a notification that is over a week old', async () => {
    const deliveredIds = await listIdsDeliveredAtLaunch({
      customerNotifications: [
        buildQueuedNotification({ id: 'recent', kind: 'prize', createdAt: '2027-01-09T12:00:00Z' }),
        buildQueuedNotification({ id: 'old', kind: 'prize', createdAt: '2027-01-07T12:00:00Z' }),
      ],
    });

    expect(deliveredIds).toEqual(['recent']);
  });

  it('is not requested for a guest', async () => {
    const device = await createLiveDevice();

    await launchStore(device);

    expect(device.fakeApi.getRequests('GET /me/notifications')).toEqual([]);
  });
});
