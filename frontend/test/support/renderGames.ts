import { renderApp } from './renderApp';
import { writeDraw } from '@/database/dailyDrawRepository';
import { createDatabase } from '@/database/Database';
import { setDeviceTime } from './deviceClock';
import { startFakeGamesServer } from './fakeGamesServer';
import { TEST_NOW } from './gamesFactory';
import { storeSession } from './session';
import { createTestServices } from './testServices';

/** Launches the app at TEST_NOW. Accepts startFakeGamesServer's options. */
export async function renderGames(
  location,
  { guestDraws = [], isSignedIn, settings, ...serverOptions } = {},
) {
  setDeviceTime(TEST_NOW);
  const fakeApi = await startFakeGamesServer(serverOptions);
  const services = await createTestServices(fakeApi);
  if (isSignedIn) await storeSession(services);
  await createDatabase(services.openSqlConnection).runTransaction(async (transaction) => {
    for (const draw of guestDraws)
      await writeDraw(transaction, { ...draw, ownerId: 'guest', syncStatus: 'new' });
  });
  const store = await renderApp(services, {
    location,
    settings: { analyticsOptIn: false, ...settings },
  });
  return { fakeApi, services, store };
}
