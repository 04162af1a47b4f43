import { waitFor } from '@testing-library/react-native';
import { selectDailyQuestions } from '@/store/games/journalSlice';
import { appForegrounded, connectionRestored } from '@/store/lifecycleSlice';
import { buildCrystal } from '@/test/support/crystalFactory';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { startFakeGamesServer } from '@/test/support/fakeGamesServer';
import { startGamesDevice } from '@/test/support/gamesDevice';

const DATE = '2025-06-01';
const crystals = Array.from({ length: 100 }, (_, index) =>
  buildCrystal({ name: `Stone ${index}` }),
);

let fakeApi;
let device;
beforeEach(async () => {
  fakeApi = await startFakeGamesServer({ handlers: { 'GET /crystals': { items: crystals } } });
  device = await startGamesDevice(fakeApi);
});

it('keeps the first card of a date', async () => {
  await device.drawCards([DATE]);
  const firstDraws = device.listDraws();

  await device.drawCards([DATE]);

  expect(device.listDraws()).toEqual(firstDraws);
});

it('keeps a draw and its answer after a restart', async () => {
  await device.drawCards([DATE]);
  await device.saveAnswer(DATE, '  Sunshine \n');

  expect((await device.restartApp()).listDraws()).toMatchObject([
    { date: DATE, answer: 'Sunshine' },
  ]);
});

it('asks a downloaded question offline, although no game was opened before', async () => {
  await waitFor(() => expect(selectDailyQuestions(device.getState())).toHaveLength(1));
  fakeApi.isReachable = false;
  const restartedDevice = await device.restartApp();

  await restartedDevice.drawCards([DATE]);

  expect(restartedDevice.listDraws()).toMatchObject([{ questionId: 'question-1' }]);
});

it('sends nothing for a guest', async () => {
  await device.drawCards([DATE]);
  await device.syncJournal();

  expect(fakeApi.getRequests('POST /daily-draws')).toEqual([]);
});

describe('for a customer', () => {
  beforeEach(() => device.signIn('rowan'));

  it('draws the same crystal on two offline phones', async () => {
    const secondDevice = await startGamesDevice(fakeApi);
    await secondDevice.signIn('rowan');
    fakeApi.isReachable = false;

    await device.drawCards([DATE]);
    await secondDevice.drawCards([DATE]);

    expect(secondDevice.listDraws()[0].crystalId).toBe(device.listDraws()[0].crystalId);
  });

  it('uploads an offline draw when the connection returns', async () => {
    fakeApi.isReachable = false;
    await device.drawCards([DATE]);
    await device.syncJournal();
    fakeApi.isReachable = true;

    device.dispatch(connectionRestored());

    await waitFor(() => expect(fakeApi.drawsByCustomerId.rowan).toMatchObject([{ date: DATE }]));
  });

  it('sends an empty upload on foreground, which awards a deferred prize', async () => {
    await device.syncJournal();
    fakeApi.requests.length = 0;

    device.dispatch(appForegrounded());

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /daily-draws')).toMatchObject([{ body: { draws: [] } }]),
    );
  });

  it('keeps an answer that is written during an upload', async () => {
    const uploadHandler = fakeApi.handlers['POST /daily-draws'];
    const deferredHandler = createDeferredHandler();
    await device.syncJournal();
    fakeApi.handlers['POST /daily-draws'] = (request) =>
      deferredHandler().then(() => uploadHandler(request));
    await device.drawCards([DATE]);
    await deferredHandler.waitForRequest();

    await device.saveAnswer(DATE, 'Sunshine');
    deferredHandler.sendResponse();
    await device.syncJournal();

    expect(fakeApi.drawsByCustomerId.rowan).toMatchObject([{ answer: 'Sunshine' }]);
  });
});
