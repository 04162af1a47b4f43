import { waitFor } from '@testing-library/react-native';
import { deleteCustomerData } from '@/store/account/dataDeletionThunks';
import {
  selectJournalSyncError,
  selectPrizeDeferredUntil,
  selectStreak,
} from '@/store/games/journalSlice';
import { startBackendProcess } from '@/test/support/backendProcess';
import { setDeviceTime } from '@/test/support/deviceClock';
import { startGamesDevice } from '@/test/support/gamesDevice';
import { listDatesEndingOn } from '@/test/support/gamesFactory';
import { formatLocalDate } from '@/utils/localDate';

// These tests use the real server. It keeps its own clock, so only a current streak earns a prize.
const TODAY = formatLocalDate(new Date());
const PAST_DATE = '2025-06-01';

let backend;
beforeAll(async () => (backend = await startBackendProcess()));
afterAll(() => backend.dispose());
beforeEach(async () => (await startSignedInDevice()).dispatch(deleteCustomerData()));

async function startSignedInDevice() {
  const device = await startGamesDevice(backend);
  await device.signIn('rowan');
  return device;
}

const getHttpClient = (device) =>
  device.dispatch((_dispatch, _getState, { httpClient }) => httpClient);
const listDates = (device) => device.listDraws().map(({ date }) => date);

it('joins the draws of two phones into one streak', async () => {
  const [firstDevice, secondDevice] = [await startSignedInDevice(), await startSignedInDevice()];
  await firstDevice.drawCards(['2025-06-01', '2025-06-03']);
  await firstDevice.syncJournal();

  await secondDevice.drawCards(['2025-06-02']);
  await secondDevice.syncJournal();

  expect(selectStreak(secondDevice.getState(), '2025-06-03').dayCount).toBe(3);
});

it('keeps the first card and its answer when two phones draw on one date', async () => {
  const firstDevice = await startSignedInDevice();
  const secondDevice = await startGamesDevice(backend);
  await firstDevice.drawCards([PAST_DATE]);
  await firstDevice.saveAnswer(PAST_DATE, 'From the first phone');
  await firstDevice.syncJournal();

  await secondDevice.drawCards([PAST_DATE]);
  await secondDevice.signIn('rowan');

  const [{ crystalId }] = firstDevice.listDraws();
  expect(secondDevice.listDraws()).toMatchObject([{ crystalId, answer: 'From the first phone' }]);
});

it('restores a history of several pages to a new phone', async () => {
  const firstDevice = await startGamesDevice(backend);
  await firstDevice.drawCards(listDatesEndingOn(PAST_DATE, 130));
  await firstDevice.signIn('rowan');

  expect((await startSignedInDevice()).listDraws()).toHaveLength(130);
});

it.each(['42', 'null', 'It’s "fine"; \'); --\n💎 {"a":1}'])(
  'restores the answer %j unchanged',
  async (answer) => {
    const firstDevice = await startSignedInDevice();
    await firstDevice.drawCards([PAST_DATE]);
    await firstDevice.saveAnswer(PAST_DATE, answer);
    await firstDevice.syncJournal();

    expect((await startSignedInDevice()).listDraws()).toMatchObject([{ answer }]);
  },
);

it('awards one prize when the upload of a guest’s streak is repeated', async () => {
  const device = await startGamesDevice(backend);
  const httpClient = getHttpClient(device);
  await device.drawCards(listDatesEndingOn(TODAY, 7));
  const interceptorId = httpClient.interceptors.response.use((response) =>
    response.config.url === '/daily-draws' ? Promise.reject(new Error('response lost')) : response,
  );
  await device.signIn('isla');
  httpClient.interceptors.response.eject(interceptorId);

  await device.syncJournal();

  const { data: prizePage } = await httpClient.get('/prizes');
  expect(prizePage.items).toMatchObject([{ kind: 'streak7', status: 'awarded' }]);
});

it('learns that the second prize of a 14-day streak is deferred', async () => {
  const device = await startGamesDevice(backend);
  await device.drawCards(listDatesEndingOn(TODAY, 14));

  await device.signIn('morgan');

  expect(Date.parse(selectPrizeDeferredUntil(device.getState()))).toBeGreaterThan(Date.now());
});

describe('with a clock that is years fast', () => {
  async function signInWithFutureDraw() {
    setDeviceTime('2099-01-01T12:00:00Z');
    const device = await startGamesDevice(backend);
    await device.drawCards(['2025-06-01', '2025-06-02', '2099-01-01']);
    await device.signIn('rowan');
    return device;
  }

  it('uploads the draws that the server accepts', async () => {
    await signInWithFutureDraw();

    expect(listDates(await startSignedInDevice())).toEqual(['2025-06-02', '2025-06-01']);
  });

  it('reports the refused draw', async () => {
    const device = await signInWithFutureDraw();

    expect(selectJournalSyncError(device.getState()).code).toBe('DRAW_DATE_IN_FUTURE');
  });

  it('syncs without an error once the clock is corrected', async () => {
    const device = await signInWithFutureDraw();

    jest.useRealTimers();
    await device.syncJournal();

    expect(selectJournalSyncError(device.getState())).toBeNull();
  });
});

it('keeps an edit made while the clock is slow', async () => {
  const device = await startSignedInDevice();
  await device.drawCards([PAST_DATE]);
  await device.saveAnswer(PAST_DATE, 'First');
  await device.syncJournal();

  setDeviceTime('2025-06-02T12:00:00Z');
  await device.saveAnswer(PAST_DATE, 'Second');
  await device.syncJournal();

  expect(device.listDraws()).toMatchObject([{ answer: 'Second', syncStatus: 'synced' }]);
});

it('erases the journal from both phones after “Delete my data”', async () => {
  const firstDevice = await startSignedInDevice();
  await firstDevice.drawCards([PAST_DATE, '2099-01-01']);
  await firstDevice.syncJournal();
  const secondDevice = await startSignedInDevice();

  await firstDevice.dispatch(deleteCustomerData());
  await secondDevice.syncJournal();

  await waitFor(() => expect([...listDates(firstDevice), ...listDates(secondDevice)]).toEqual([]));
});
