import { signIn, signOut } from '@/store/account/sessionThunks';
import { drawDailyCard, saveDrawAnswer } from '@/store/games/drawThunks';
import { selectDrawByDate, selectDraws } from '@/store/games/journalSlice';
import { syncJournal } from '@/store/games/syncThunks';
import { refreshCatalogue } from '@/store/guide/catalogueThunks';
import { startApp } from '@/store/startup';
import { TEST_PASSWORD } from '../../../backend/dev/testLogins';
import { stopStore } from './stopStore';
import { createTestServices } from './testServices';
import { createTestStore } from './testStore';

async function launchDevice(services) {
  const store = createTestStore(services);
  const { dispatch, getState } = store;
  const waitForWrites = () =>
    dispatch((_dispatch, _getState, { database }) =>
      database.runTransaction(async () => undefined),
    );
  await dispatch(startApp());
  await dispatch(refreshCatalogue());

  return {
    services,
    dispatch,
    getState,
    listDraws: () => selectDraws(getState()),
    syncJournal: () => dispatch(syncJournal()),
    saveAnswer: (date, answer) =>
      dispatch(saveDrawAnswer(selectDrawByDate(getState(), date), answer)),
    async drawCards(dates) {
      for (const date of dates) await dispatch(drawDailyCard(date));
    },
    async signIn(username) {
      await dispatch(signIn({ email: `${username}@example.com`, password: TEST_PASSWORD }));
      await waitForWrites();
      await dispatch(syncJournal());
    },
    async signOut() {
      await dispatch(signOut());
      await waitForWrites();
    },
    async restartApp() {
      await stopStore(store);
      return launchDevice(services);
    },
  };
}

/** Starts the store of a fresh install that uses `server`, without rendering any screen. */
export async function startGamesDevice(server) {
  return launchDevice(await createTestServices(server));
}
