import { waitFor } from '@testing-library/react-native';
import { deleteCustomerData } from '@/store/account/dataDeletionThunks';
import { selectOwnerId } from '@/store/account/sessionSlice';
import { declineGuestDraws, importGuestDraws, saveDrawAnswer } from '@/store/games/drawThunks';
import { selectImportableDrawCount } from '@/store/games/journalSlice';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { startFakeGamesServer } from '@/test/support/fakeGamesServer';
import { startGamesDevice } from '@/test/support/gamesDevice';
import { buildDraw } from '@/test/support/gamesFactory';
import { buildPage } from '@/test/support/shopFactories';

const ROWAN_DRAW = buildDraw({
  date: '2025-06-01',
  answer: 'Private',
  answeredAt: '2025-06-01T09:00:00.000Z',
});
const NEW_DATE = '2025-06-02';

let fakeApi;
let device;
beforeEach(async () => {
  fakeApi = await startFakeGamesServer({ rowanDraws: [ROWAN_DRAW] });
  device = await startGamesDevice(fakeApi);
  await device.signIn('rowan');
});

async function drawCardsOffline(dates) {
  fakeApi.isReachable = false;
  await device.drawCards(dates);
  await device.syncJournal();
  fakeApi.isReachable = true;
}

/** Starts a sync as Rowan, and answers its request to `route` only once Isla has signed in. */
async function switchAccountDuringRequest(route, response) {
  const originalHandler = fakeApi.handlers[route];
  const deferredHandler = (fakeApi.handlers[route] = createDeferredHandler());
  void device.syncJournal();
  await deferredHandler.waitForRequest();
  fakeApi.handlers[route] = originalHandler;
  await device.signOut();
  const signInPromise = device.signIn('isla');
  await waitFor(() => expect(selectOwnerId(device.getState())).toBe('customer:isla'));
  deferredHandler.sendResponse(response);
  await signInPromise;
}

async function readStoredAnswers() {
  const connection = await device.services.openSqlConnection();
  return connection.getAllAsync('SELECT answer FROM daily_draws', []);
}

describe('signing out', () => {
  it('removes synced draws from the device', async () => {
    await device.signOut();

    expect(await readStoredAnswers()).toEqual([]);
  });

  it('hides unsynced draws from the guest', async () => {
    await drawCardsOffline([NEW_DATE]);

    await device.signOut();

    expect(device.listDraws()).toEqual([]);
  });

  it('keeps unsynced draws for their owner’s next sign-in', async () => {
    await drawCardsOffline([NEW_DATE]);
    await device.signOut();

    await device.signIn('rowan');

    expect(fakeApi.drawsByCustomerId.rowan).toMatchObject([ROWAN_DRAW, { date: NEW_DATE }]);
  });
});

describe('another account', () => {
  it('neither shows nor uploads the first account’s unsynced draws', async () => {
    await drawCardsOffline([NEW_DATE]);
    await device.signOut();

    await device.signIn('isla');

    expect([...device.listDraws(), ...fakeApi.drawsByCustomerId.isla]).toEqual([]);
  });

  it('does not receive the rest of an upload in progress', async () => {
    await drawCardsOffline([NEW_DATE, '2025-06-03']);
    const refusal = new FakeResponse(400, { code: 'DRAW_DATE_IN_FUTURE', message: 'Refused' });

    await switchAccountDuringRequest('POST /daily-draws', refusal);

    expect(fakeApi.drawsByCustomerId.isla).toEqual([]);
  });

  it('does not receive a download in progress', async () => {
    await switchAccountDuringRequest(
      'GET /daily-draws',
      buildPage([{ ...ROWAN_DRAW, streakAfter: 1 }]),
    );

    expect(await readStoredAnswers()).toEqual([]);
  });

  it('does not receive an answer that is saved after the switch', async () => {
    const [draw] = device.listDraws();
    await device.signOut();
    await device.signIn('isla');

    await device.dispatch(saveDrawAnswer(draw, 'Still private'));
    await device.syncJournal();

    expect([...device.listDraws(), ...fakeApi.drawsByCustomerId.isla]).toEqual([]);
  });
});

describe('guest draws', () => {
  beforeEach(async () => {
    await device.signOut();
    await device.drawCards([NEW_DATE]);
  });

  it('join the only account that has used the device', async () => {
    await device.signIn('rowan');

    expect(fakeApi.drawsByCustomerId.rowan).toMatchObject([ROWAN_DRAW, { date: NEW_DATE }]);
  });

  it('are only offered to a second account', async () => {
    await device.signIn('isla');

    expect(selectImportableDrawCount(device.getState())).toBe(1);
    expect([...device.listDraws(), ...fakeApi.drawsByCustomerId.isla]).toEqual([]);
  });

  it('join a second account that imports them', async () => {
    await device.signIn('isla');

    await device.dispatch(importGuestDraws());
    await device.syncJournal();

    expect(fakeApi.drawsByCustomerId.isla).toMatchObject([{ date: NEW_DATE }]);
  });

  it('are not offered again after a restart once declined', async () => {
    await device.signIn('isla');
    await device.dispatch(declineGuestDraws());

    const restartedDevice = await device.restartApp();

    expect(selectImportableDrawCount(restartedDevice.getState())).toBe(0);
  });

  it('stay with the guest once declined', async () => {
    await device.signIn('isla');
    await device.dispatch(declineGuestDraws());

    await device.signOut();

    expect(device.listDraws()).toMatchObject([{ date: NEW_DATE }]);
  });
});

it('keeps an unsynced answer when a guest draw of the same date joins the account', async () => {
  fakeApi.isReachable = false;
  await device.saveAnswer(ROWAN_DRAW.date, 'Written offline');
  await device.syncJournal();
  await device.signOut();
  await device.drawCards([ROWAN_DRAW.date]);
  fakeApi.isReachable = true;

  await device.signIn('rowan');

  expect(device.listDraws()).toMatchObject([{ answer: 'Written offline' }]);
});

it('keeps both answers when an answered guest draw of the same date joins the account', async () => {
  fakeApi.isReachable = false;
  await device.saveAnswer(ROWAN_DRAW.date, 'Written offline');
  await device.syncJournal();
  await device.signOut();
  await device.drawCards([ROWAN_DRAW.date]);
  await device.saveAnswer(ROWAN_DRAW.date, 'Written as a guest');
  fakeApi.isReachable = true;

  await device.signIn('rowan');

  expect(device.listDraws()).toMatchObject([{ answer: 'Written offline\n\nWritten as a guest' }]);
});

it('does not upload unsynced draws in a sync that starts during a data deletion', async () => {
  const handleUpload = fakeApi.handlers['POST /daily-draws'];
  fakeApi.handlers['POST /daily-draws'] = new FakeResponse(502, 'Bad Gateway');
  await device.drawCards([NEW_DATE]);
  const deletionHandler = createDeferredHandler();
  fakeApi.handlers['DELETE /me/data'] = deletionHandler;
  const pendingDeletion = device.dispatch(deleteCustomerData());
  await deletionHandler.waitForRequest();
  fakeApi.drawsByCustomerId.rowan = [];
  fakeApi.handlers['POST /daily-draws'] = handleUpload;

  const pendingSync = device.syncJournal();
  deletionHandler.sendResponse(new FakeResponse(204));
  await Promise.all([pendingDeletion, pendingSync]);

  expect(fakeApi.drawsByCustomerId.rowan).toEqual([]);
});
