import { waitFor } from '@testing-library/react-native';
import { generatedApi } from '@/api/generated/endpoints';
import { customerDataDeleted } from '@/store/account/accountActions';
import { selectRecordedActivity } from '@/store/games/activitySlice';
import { finishQuiz } from '@/store/quiz/quizThunks';
import { selectSubmission, selectSubmissions } from '@/store/quiz/submissionSlice';
import { sendSubmissions } from '@/store/quiz/submissionThunks';
import { setDeviceTime } from '@/test/support/deviceClock';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { startFakeGamesServer } from '@/test/support/fakeGamesServer';
import { startGamesDevice } from '@/test/support/gamesDevice';
import { TEST_NOW, TEST_WEEK } from '@/test/support/gamesFactory';
import {
  buildAttemptResult,
  buildPracticeQuiz,
  buildPrizeQuiz,
  buildQuizList,
  PRIZE_ATTEMPT_ROUTE,
} from '@/test/support/socialFactories';
import { failDatabaseWrites } from '@/test/support/sqlConnection';

let fakeApi;
let device;

const finishPrizeQuiz = () => device.dispatch(finishQuiz(buildPrizeQuiz(), TEST_WEEK, [2, 3]));
const listSentAnswers = (route = PRIZE_ATTEMPT_ROUTE) =>
  fakeApi.getRequests(route).map(({ body }) => body.optionIndexes);

async function finishPrizeQuizOffline() {
  fakeApi.isReachable = false;
  await finishPrizeQuiz();
  fakeApi.isReachable = true;
}

beforeEach(async () => {
  setDeviceTime(TEST_NOW);
  fakeApi = await startFakeGamesServer({
    handlers: { [PRIZE_ATTEMPT_ROUTE]: buildAttemptResult({ score: 1 }) },
  });
  device = await startGamesDevice(fakeApi);
});

it('downloads the quizzes before any quiz screen opens', async () => {
  await waitFor(() => expect(fakeApi.getRequests('GET /quizzes')).not.toHaveLength(0));
});

it('downloads missing quizzes after a sign-in', async () => {
  fakeApi.handlers['GET /quizzes'] = buildQuizList();

  await device.signIn('rowan');

  const selectQuizQuery = generatedApi.endpoints.listQuizzes.select();
  await waitFor(() => expect(selectQuizQuery(device.getState()).data).toEqual(buildQuizList()));
});

describe('a guest’s prize answers', () => {
  it('survive a restart', async () => {
    await finishPrizeQuiz();

    device = await device.restartApp();

    expect(selectSubmission(device.getState(), 'prize-1').optionIndexes).toEqual([2, 3]);
  });

  it('use no attempt of a customer who signs in later', async () => {
    await finishPrizeQuiz();

    await device.signIn('rowan');
    await device.dispatch(sendSubmissions());

    expect(listSentAnswers()).toEqual([]);
  });

  it('are deleted once they are two weeks old', async () => {
    const laterWeek = {
      startsAt: '2027-01-18T00:00:00.000Z',
      closesAt: '2027-01-25T00:00:00.000Z',
    };
    await finishPrizeQuiz();

    await device.dispatch(finishQuiz(buildPracticeQuiz(), laterWeek, [0]));

    expect(selectSubmissions(device.getState())).toEqual([]);
  });
});

describe('a customer’s answers', () => {
  beforeEach(() => device.signIn('rowan'));

  it('are sent for a practice quiz', async () => {
    await device.dispatch(finishQuiz(buildPracticeQuiz('photo'), TEST_WEEK, [1]));

    expect(listSentAnswers('POST /quizzes/photo-1/attempts')).toEqual([[1]]);
  });

  it('are recorded with the server’s score', async () => {
    await finishPrizeQuiz();

    expect(selectRecordedActivity(device.getState()).quizResults.at(-1).score).toBe(1);
  });

  it('are sent at the next start after a failure', async () => {
    await finishPrizeQuizOffline();

    await device.restartApp();

    await waitFor(() => expect(listSentAnswers()).toEqual([[2, 3]]));
  });

  it('are sent when they cannot be stored', async () => {
    await failDatabaseWrites(device.services, 'quiz_submissions');

    await finishPrizeQuiz();

    expect(listSentAnswers()).toEqual([[2, 3]]);
  });

  it.each([
    ['accepted', buildAttemptResult()],
    ['rejected', new FakeResponse(409, { code: 'QUIZ_CLOSED', message: 'Closed' })],
  ])('are not sent again once %s', async (_status, response) => {
    fakeApi.handlers[PRIZE_ATTEMPT_ROUTE] = response;
    await finishPrizeQuiz();

    await device.dispatch(sendSubmissions());

    expect(listSentAnswers()).toHaveLength(1);
  });

  it('stay rejected after a restart', async () => {
    const refusal = { code: 'QUIZ_CLOSED', message: 'Closed' };
    fakeApi.handlers[PRIZE_ATTEMPT_ROUTE] = new FakeResponse(409, refusal);
    await finishPrizeQuiz();

    device = await device.restartApp();

    expect(selectSubmission(device.getState(), 'prize-1').isRejected).toBe(true);
  });

  it('are not available to another account', async () => {
    await finishPrizeQuizOffline();
    await device.signOut();

    await device.signIn('isla');
    await device.dispatch(sendSubmissions());

    expect(listSentAnswers()).toEqual([]);
    expect(selectSubmission(device.getState(), 'prize-1')).toBeUndefined();
  });

  it('are deleted with their data', async () => {
    await finishPrizeQuizOffline();

    device.dispatch(customerDataDeleted({ customerId: 'rowan' }));
    await device.dispatch(sendSubmissions());

    expect(listSentAnswers()).toEqual([]);
  });
});
