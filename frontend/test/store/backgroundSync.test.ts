import { selectSession, sessionUpdated } from '@/store/account/sessionSlice';
import { setStockAlert } from '@/store/collection/wishlistThunks';
import { runBackgroundSync } from '@/store/notifications/syncThunks';
import { selectSettings, settingsChanged } from '@/store/settingsSlice';
import { startApp } from '@/store/startup';
import { createDeferredHandler } from '../support/deferredHandler';
import {
  createLiveDevice,
  launchStore,
  listDeliveredIds,
  listReminderTimes,
  runHeadlessSync,
} from '../support/liveDevice';
import {
  buildLiveBasket,
  buildLiveSession,
  buildQueuedNotification,
  createTimestamp,
} from '../support/liveFactories';
import { createTestStore } from '../support/testStore';

it.each([true, false])(
  'schedules background runs only with permission (granted: %s)',
  async (isPermissionGranted) => {
    const device = await createLiveDevice({ isPermissionGranted });

    await launchStore(device);

    expect(device.services.backgroundTask.isScheduled).toBe(isPermissionGranted);
  },
);

describe('a headless run', () => {
  it('schedules reminders from the stored settings before it ends', async () => {
    const device = await createLiveDevice({
      settings: { liveReminders: true, liveReminderMinutes: 15 },
    });

    await runHeadlessSync(device);

    expect(await listReminderTimes(device)).toEqual([createTimestamp('18:45')]);
  });

  it('schedules the reminder of the stored session’s reservation', async () => {
    const liveBaskets = [buildLiveBasket({ expiresAt: createTimestamp('21:00') })];
    const device = await createLiveDevice({ isSignedIn: true, liveBaskets });

    await runHeadlessSync(device);

    expect(await listReminderTimes(device)).toEqual([createTimestamp('19:00')]);
  });

  it('shows an alert for the stored wishlist', async () => {
    const device = await createLiveDevice({
      stockAlerts: [buildQueuedNotification({ id: 'alert-1' })],
    });
    await createTestStore(device.services).dispatch(setStockAlert('amethyst', true));

    await runHeadlessSync(device);

    expect(listDeliveredIds(device)).toEqual(['alert-1']);
  });

  it('is not undone by an offline launch', async () => {
    const device = await createLiveDevice({ settings: { liveReminders: true } });
    await launchStore(device);
    device.serverState.sessions = [buildLiveSession({ startsAt: createTimestamp('20:00') })];
    await runHeadlessSync(device);
    device.fakeApi.isReachable = false;

    await launchStore(device);

    expect(await listReminderTimes(device)).toEqual([createTimestamp('19:30')]);
  });

  it('sends no request, not even a usage event, when nothing is turned on', async () => {
    const device = await createLiveDevice({ settings: { analyticsOptIn: true } });

    await runHeadlessSync(device);

    expect(device.fakeApi.requests).toEqual([]);
  });
});

describe('a run in a started app', () => {
  it('keeps rotated tokens that are not yet stored', async () => {
    const store = await launchStore(await createLiveDevice({ isSignedIn: true }));
    const rotatedSession = { ...selectSession(store.getState()), refreshToken: 'rotated' };
    store.dispatch(sessionUpdated(rotatedSession));

    await store.dispatch(runBackgroundSync());

    expect(selectSession(store.getState())).toEqual(rotatedSession);
  });

  it('stops loading stored state when the app starts during the run', async () => {
    const { services } = await createLiveDevice({ settings: { liveReminderMinutes: 15 } });
    const store = createTestStore(services);
    const slowRead = createDeferredHandler();
    jest.spyOn(services.tokenStore, 'readSession').mockImplementationOnce(slowRead);
    const pendingRun = store.dispatch(runBackgroundSync());
    await slowRead.waitForRequest();

    await store.dispatch(startApp());
    store.dispatch(settingsChanged({ liveReminderMinutes: 60 }));
    slowRead.sendResponse(null);
    await pendingRun;

    expect(selectSettings(store.getState()).liveReminderMinutes).toBe(60);
  });
});
