import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createHttpClient } from '@/api/httpClient';
import { createExpoPushGateway } from '@/services/expoPushGateway';
import { setDeviceTime } from '../support/deviceClock';
import { FakeResponse, startFakeApiServer } from '../support/fakeApiServer';

// The real module cannot load under the Android preset, which lacks its channel manager.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FUTURE_DATE = new Date('2027-01-15T18:30Z');
const TARGET = { kind: 'liveSession', targetId: 'session-1' };
const DETAILS = { ...TARGET, body: 'Labradorite night' };
const NOTIFICATION = { request: { identifier: 'id-1', content: { data: TARGET } } };

let gateway;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  setDeviceTime('2027-01-15T12:00Z');
  gateway = createExpoPushGateway();
});

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it('schedules with a typed date trigger on the channel of its kind', async () => {
  await gateway.scheduleLocal('id-1', FUTURE_DATE, 'Title', DETAILS);

  expect(getScheduledRequest().trigger).toEqual({
    type: 'date',
    date: FUTURE_DATE,
    channelId: 'liveSession',
  });
});

it.each(['11:59:59', '12:00:00', '12:00:00.900'])(
  'at 12:00 skips a date of %s',
  async (clockTime) => {
    await gateway.scheduleLocal('id-1', new Date(`2027-01-15T${clockTime}Z`), 'Title', DETAILS);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  },
);

it('lists a reminder as it was scheduled, although iOS reports an interval', async () => {
  await gateway.scheduleLocal('id-1', FUTURE_DATE, 'Title', DETAILS);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...getScheduledRequest(), trigger: { type: 'timeInterval', seconds: 23_400 } },
  ]);

  expect(await gateway.listScheduled()).toEqual([
    { id: 'id-1', date: FUTURE_DATE, title: 'Title', ...DETAILS },
  ]);
});

it('presents a notification with an immediate trigger', async () => {
  await gateway.presentLocal('id-1', 'Title', DETAILS);

  expect(getScheduledRequest().trigger).toEqual({ channelId: 'liveSession' });
});

it('cancels a reminder by its id', async () => {
  await gateway.cancelLocal('id-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
});

it('dismisses the notifications that are on display', async () => {
  await gateway.dismissPresented();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('creates channels before the permission prompt, on Android only', async () => {
  let hadChannelAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    hadChannelAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return { status: 'granted' };
  });

  await gateway.requestPermission();

  expect(hadChannelAtPrompt).toBe(Platform.OS === 'android');
});

it.each([
  [{ status: 'granted', granted: true }, true],
  [{ status: 'undetermined', granted: false }, false],
  [{ status: 'denied', granted: true }, false],
])('reads the permission %j as %s', async (permission, expectedResult) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await gateway.hasPermission()).toBe(expectedResult);
});

it('shows a notification that fires in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('reports a received notification', () => {
  const handler = jest.fn();
  gateway.onReceive(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

  expect(handler).toHaveBeenCalledWith(expect.objectContaining(TARGET));
});

it('reports a tap in a running app', () => {
  const handler = jest.fn();
  gateway.onTap(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: NOTIFICATION,
  });

  expect(handler).toHaveBeenCalledWith(expect.objectContaining(TARGET));
});

it('reports the tap that launched the app only once', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );

  gateway.onTap(handler);
  gateway.onTap(handler);

  expect(handler.mock.calls).toEqual([[expect.objectContaining(TARGET)]]);
});

it('registers the installation with our own server', async () => {
  const fakeApi = await startFakeApiServer({ 'PUT /devices/device-1': new FakeResponse(204) });

  await gateway.registerDevice(createHttpClient(fakeApi.apiBaseUrl), {
    installationId: 'device-1',
    crystalIds: ['amethyst'],
  });

  expect(fakeApi.getRequests('PUT /devices/device-1')[0].body).toEqual({
    crystalIds: ['amethyst'],
  });
});
