import { createDatabase } from '@/database/Database';
import { insertInstallationId } from '@/database/installationRepository';
import { writeSettings } from '@/database/settingsRepository';
import { runBackgroundSync, syncNotifications } from '@/store/notifications/syncThunks';
import { startApp } from '@/store/startup';
import { setDeviceTime } from './deviceClock';
import { FakeResponse, startFakeApiServer } from './fakeApiServer';
import { buildLiveSession, createTimestamp } from './liveFactories';
import { storeSession } from './session';
import { buildBasket, buildPage } from './shopFactories';
import { buildShopSettings } from './shopSettingsFactory';
import { createTestServices } from './testServices';
import { createTestStore } from './testStore';

const INSTALLATION_ID = '0b0e8c52-6a4b-4d0e-9a57-3f1c2d4e5f60';
export const REGISTRATION_ROUTE = `PUT /devices/${INSTALLATION_ID}`;
export const DEVICE_QUEUE_ROUTE = `GET /devices/${INSTALLATION_ID}/notifications`;

function startLiveServer(serverState) {
  return startFakeApiServer({
    'GET /shop-settings': buildShopSettings(),
    'GET /basket': buildBasket({ lines: [] }),
    'GET /live/next': () => {
      const [session] = serverState.sessions;
      return session ? { ...session, serverTime: serverState.serverTime ?? new Date() } : null;
    },
    'GET /live/upcoming': () => ({ items: serverState.sessions }),
    'GET /live/last': () => serverState.lastSession,
    'GET /live/replays': () => buildPage(serverState.replays),
    'GET /live/baskets': () => ({ items: serverState.liveBaskets }),
    'GET /me/notifications': () => ({ items: serverState.customerNotifications }),
    [DEVICE_QUEUE_ROUTE]: () => ({ items: serverState.stockAlerts }),
    [REGISTRATION_ROUTE]: new FakeResponse(204),
  });
}

/** Returns an installed device whose clock reads noon, and a server that serves `serverState`. */
export async function createLiveDevice({
  settings = {},
  isSignedIn = false,
  isPermissionGranted = true,
  ...serverOverrides
} = {}) {
  setDeviceTime(createTimestamp('12:00'));
  const serverState = {
    sessions: [buildLiveSession()],
    lastSession: null,
    replays: [],
    liveBaskets: [],
    customerNotifications: [],
    stockAlerts: [],
    ...serverOverrides,
  };
  const fakeApi = await startLiveServer(serverState);
  const services = await createTestServices(fakeApi);
  await createDatabase(services.openSqlConnection).runTransaction(async (transaction) => {
    await insertInstallationId(transaction, INSTALLATION_ID);
    await writeSettings(transaction, settings);
  });
  if (isSignedIn) await storeSession(services);
  services.pushGateway.isPermissionGranted = isPermissionGranted;
  return { serverState, fakeApi, services, pushGateway: services.pushGateway };
}

/** Starts the app without React, and resolves to its store after a complete sync. */
export async function launchStore({ services }) {
  const store = createTestStore(services);
  await store.dispatch(startApp());
  await store.dispatch(syncNotifications());
  return store;
}

/** Runs the background task in a new process. */
export function runHeadlessSync({ services }) {
  return createTestStore(services).dispatch(runBackgroundSync());
}

export async function listReminderTimes({ pushGateway }) {
  return (await pushGateway.listScheduled()).map(({ date }) => date.toISOString());
}

export function listDeliveredIds({ pushGateway }) {
  return pushGateway.deliveredNotifications.map(({ id }) => id);
}
