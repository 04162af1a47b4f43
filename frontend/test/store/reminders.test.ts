import { waitFor } from '@testing-library/react-native';
import { signOut } from '@/store/account/sessionThunks';
import { appForegrounded } from '@/store/lifecycleSlice';
import { syncNotifications } from '@/store/notifications/syncThunks';
import { updateSettings } from '@/store/settingsSlice';
import { startApp } from '@/store/startup';
import { createDeferredHandler } from '../support/deferredHandler';
import { setDeviceTime } from '../support/deviceClock';
import { FakeResponse } from '../support/fakeApiServer';
import {
  createLiveDevice,
  launchStore,
  listDeliveredIds,
  listReminderTimes,
} from '../support/liveDevice';
import { buildLiveBasket, buildLiveSession, createTimestamp } from '../support/liveFactories';
import { createTestStore } from '../support/testStore';

/** By default, a session starts at 19:00 and the lead time is 30 minutes. */
function createDevice(options) {
  return createLiveDevice({ settings: { liveReminders: true }, ...options });
}

/** Adds a reservation whose reminder is at 21:00. */
function createCustomerDevice() {
  const liveBaskets = [buildLiveBasket({ expiresAt: createTimestamp('23:00') })];
  return createDevice({ isSignedIn: true, liveBaskets });
}

function expectReminderTimes(device, clockTimes) {
  return waitFor(async () =>
    expect((await listReminderTimes(device)).sort()).toEqual(clockTimes.map(createTimestamp)),
  );
}

it('schedules a reminder for every upcoming session on start', async () => {
  const laterSession = buildLiveSession({ id: 'session-2', startsAt: createTimestamp('22:00') });
  const device = await createDevice({ sessions: [buildLiveSession(), laterSession] });

  await createTestStore(device.services).dispatch(startApp());

  await expectReminderTimes(device, ['18:30', '21:30']);
});

it('reschedules the reminder of a moved session on foreground', async () => {
  const device = await createDevice();
  const store = await launchStore(device);

  device.serverState.sessions = [buildLiveSession({ startsAt: createTimestamp('20:00') })];
  store.dispatch(appForegrounded());

  await expectReminderTimes(device, ['19:30']);
});

it('cancels the reminder of a cancelled session', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  await expectReminderTimes(device, ['18:30']);

  device.serverState.sessions = [];
  store.dispatch(appForegrounded());

  await expectReminderTimes(device, []);
});

it('waits for the start of a session that is sooner than the lead time', async () => {
  const device = await createDevice({
    sessions: [buildLiveSession({ startsAt: createTimestamp('12:10') })],
  });

  await launchStore(device);

  await expectReminderTimes(device, ['12:10']);
  expect(listDeliveredIds(device)).toEqual([]);
});

it('does not remind again after the reminder has fired', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  setDeviceTime(createTimestamp('18:31'));
  device.pushGateway.deliverDueReminders();

  await store.dispatch(syncNotifications());

  await expectReminderTimes(device, []);
});

it('keeps an overdue reminder that the system has deferred', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  setDeviceTime(createTimestamp('18:35'));

  await store.dispatch(syncNotifications());

  await expectReminderTimes(device, ['18:30']);
});

it('schedules an unchanged reminder only once', async () => {
  const device = await createDevice();
  const store = await launchStore(device);

  await Promise.all([store.dispatch(syncNotifications()), store.dispatch(syncNotifications())]);

  expect(device.pushGateway.calls.map(({ method }) => method)).toEqual(['scheduleLocal']);
});

it('schedules a listed reminder again on start, in case a force stop cleared its alarm', async () => {
  const device = await createDevice();
  await launchStore(device);
  device.pushGateway.calls.length = 0;

  await launchStore(device);

  expect(device.pushGateway.calls.map(({ method }) => method)).toEqual(['scheduleLocal']);
});

it('corrects a reminder for a device clock that is an hour fast', async () => {
  const device = await createDevice({ serverTime: createTimestamp('11:00') });

  await launchStore(device);

  await expectReminderTimes(device, ['19:30']);
});

it.each([
  [{ liveReminderMinutes: 60 }, ['18:00']],
  [{ liveReminders: false }, []],
])('applies the setting %j while offline', async (changes, expectedTimes) => {
  const device = await createDevice();
  const store = await launchStore(device);
  device.fakeApi.isReachable = false;

  await store.dispatch(updateSettings(changes));

  await expectReminderTimes(device, expectedTimes);
});

it('keeps every reminder after an offline restart', async () => {
  const device = await createCustomerDevice();
  await launchStore(device);
  device.fakeApi.isReachable = false;

  await launchStore(device);

  await expectReminderTimes(device, ['18:30', '21:00']);
});

it.each([
  ['a server error', new FakeResponse(500, { code: 'INTERNAL_ERROR', message: 'Failed' })],
  ['a captive portal page', '<html></html>'],
])('keeps every reminder after %s', async (_description, response) => {
  const device = await createCustomerDevice();
  const store = await launchStore(device);
  device.fakeApi.handlers['GET /live/upcoming'] = response;
  device.fakeApi.handlers['GET /live/baskets'] = response;

  await store.dispatch(syncNotifications());

  await expectReminderTimes(device, ['18:30', '21:00']);
});

it('removes only the account’s reminders at sign-out', async () => {
  const device = await createCustomerDevice();
  const store = await launchStore(device);
  device.fakeApi.isReachable = false;

  await store.dispatch(signOut());

  await expectReminderTimes(device, ['18:30']);
});

it('ignores live baskets that arrive after sign-out', async () => {
  const device = await createCustomerDevice();
  const store = await launchStore(device);
  const basketsHandler = createDeferredHandler();
  device.fakeApi.handlers['GET /live/baskets'] = basketsHandler;
  const pendingSync = store.dispatch(syncNotifications());
  await basketsHandler.waitForRequest();

  await store.dispatch(signOut());
  basketsHandler.sendResponse({ items: device.serverState.liveBaskets });
  await pendingSync;

  await expectReminderTimes(device, ['18:30']);
});

it('schedules reminders once a withdrawn permission is granted again', async () => {
  const device = await createDevice({ isPermissionGranted: false });
  const store = await launchStore(device);
  await expectReminderTimes(device, []);

  device.pushGateway.isPermissionGranted = true;
  store.dispatch(appForegrounded());

  await expectReminderTimes(device, ['18:30']);
});

it('refills the window of full moons after one has fired', async () => {
  const device = await createLiveDevice({ settings: { fullMoonReminder: true } });
  const store = await launchStore(device);
  setDeviceTime('2027-01-23T09:00Z');
  device.pushGateway.deliverDueReminders();

  await store.dispatch(syncNotifications());

  expect(listDeliveredIds(device)).toEqual(['fullMoon:2027-01-22']);
  expect(await listReminderTimes(device)).toHaveLength(6);
});
