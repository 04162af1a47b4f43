import { waitFor } from '@testing-library/react-native';
import { addToWishlist, removeFromWishlist } from '@/store/collection/wishlistThunks';
import { selectCompletedChallenges } from '@/store/games/activitySlice';
import { recordCrystalView, recordQuizResult } from '@/store/games/activityThunks';
import { selectBadges, selectUnseenBadges } from '@/store/games/badgeSlice';
import { markBadgesSeen } from '@/store/games/badgeThunks';
import { connectionRestored } from '@/store/lifecycleSlice';
import { setDeviceTime } from '@/test/support/deviceClock';
import { startFakeGamesServer } from '@/test/support/fakeGamesServer';
import { startGamesDevice } from '@/test/support/gamesDevice';
import { buildChallenge, TEST_NOW, TEST_TODAY } from '@/test/support/gamesFactory';

const QUIZ_OUTCOME = { quizId: 'quiz-1', kind: 'photo', score: 6, total: 10 };

const getBadge = (device, badgeId) =>
  selectBadges(device.getState()).find(({ id }) => id === badgeId);
const listUnseenBadgeIds = (device) => selectUnseenBadges(device.getState()).map(({ id }) => id);
const waitForBadge = (device, badgeId) =>
  waitFor(() => expect(listUnseenBadgeIds(device)).toContain(badgeId));

async function startDevice(handlers) {
  setDeviceTime(TEST_NOW);
  return startGamesDevice(await startFakeGamesServer({ handlers }));
}

it('counts a crystal that is viewed twice once', async () => {
  const device = await startDevice();

  for (const crystalId of ['jade', 'ruby', 'jade'])
    await device.dispatch(recordCrystalView(crystalId));

  expect(getBadge(device, 'views-5').progressCount).toBe(2);
});

it.each([
  ['views-5', recordCrystalView('jade')],
  ['quiz-kinds-4', recordQuizResult(QUIZ_OUTCOME)],
])('keeps progress towards %s after a restart', async (badgeId, action) => {
  const device = await startDevice();
  await device.dispatch(action);

  expect(getBadge(await device.restartApp(), badgeId).progressCount).toBe(1);
});

it('keeps a badge and its date after its activity is deleted', async () => {
  const device = await startDevice();
  for (const crystalId of ['jade', 'ruby', 'opal']) await device.dispatch(addToWishlist(crystalId));
  await waitForBadge(device, 'wishlist-3');

  setDeviceTime('2027-03-01T09:00:00Z');
  await device.dispatch(removeFromWishlist('jade'));

  expect(getBadge(await device.restartApp(), 'wishlist-3').earnedOn).toBe(TEST_TODAY);
});

it('does not celebrate a seen badge again after a restart', async () => {
  const device = await startDevice();
  await device.dispatch(recordQuizResult(QUIZ_OUTCOME));
  await waitForBadge(device, 'first-quiz');

  await device.dispatch(markBadgesSeen(['first-quiz']));

  expect(listUnseenBadgeIds(await device.restartApp())).toEqual([]);
});

it('keeps a challenge complete after its activity is deleted', async () => {
  const device = await startDevice({
    'GET /challenges/current': buildChallenge({ type: 'addWishlistItems', targetCount: 1 }),
  });
  await device.dispatch(addToWishlist('jade'));
  await waitForBadge(device, 'first-challenge');

  await device.dispatch(removeFromWishlist('jade'));

  const restartedDevice = await device.restartApp();
  expect(selectCompletedChallenges(restartedDevice.getState())).toMatchObject([
    { weekKey: '2027-W01' },
  ]);
});

it('credits activity from before the challenge was downloaded', async () => {
  setDeviceTime(TEST_NOW);
  const fakeApi = await startFakeGamesServer({
    handlers: {
      'GET /challenges/current': buildChallenge({ type: 'finishQuizzes', targetCount: 1 }),
    },
  });
  fakeApi.isReachable = false;
  const device = await startGamesDevice(fakeApi);
  await device.dispatch(recordQuizResult(QUIZ_OUTCOME));

  fakeApi.isReachable = true;
  device.dispatch(connectionRestored());

  await waitFor(() => expect(selectCompletedChallenges(device.getState())).toHaveLength(1));
});
