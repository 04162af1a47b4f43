import { buildCrystal } from './crystalFactory';
import { FakeResponse, startFakeApiServer } from './fakeApiServer';
import { buildCustomer, buildSignInResponse } from './session';
import { buildBasket, buildPage } from './shopFactories';

/**
 * Serves one crystal and one question, and stores each customer's uploads without merging them.
 * `rowanDraws` is the history of the customer "rowan". `prizeOutcome` is part of each sync result.
 */
export async function startFakeGamesServer({ rowanDraws = [], prizeOutcome, handlers } = {}) {
  const drawsByCustomerId = { rowan: rowanDraws, isla: [] };
  const getCustomerId = ({ headers }) => headers.authorization.replace('Bearer access-', '');
  const serializeDraws = (draws) => draws.map((draw) => ({ ...draw, streakAfter: 1 }));

  function handleUpload(request) {
    const { draws } = request.body;
    const otherDraws = drawsByCustomerId[getCustomerId(request)].filter(
      ({ date }) => !draws.some((draw) => draw.date === date),
    );
    drawsByCustomerId[getCustomerId(request)] = [...otherDraws, ...draws];
    return {
      streakDayCount: 1,
      draws: serializeDraws(draws),
      awardedPrize: null,
      deferredPrizeCount: 0,
      deferredUntil: null,
      ...prizeOutcome,
    };
  }

  const fakeApi = await startFakeApiServer({
    'GET /crystals': { items: [buildCrystal({ folkloreThemes: ['calm', 'clarity'] })] },
    'GET /daily-questions': {
      items: [{ id: 'question-1', text: 'What made you smile?', isActive: true }],
    },
    'GET /daily-draws': (request) =>
      buildPage(serializeDraws(drawsByCustomerId[getCustomerId(request)])),
    'POST /daily-draws': handleUpload,
    'GET /prizes': buildPage([]),
    'GET /basket': buildBasket({ lines: [] }),
    'POST /auth/login': ({ body }) =>
      buildSignInResponse(buildCustomer({ id: body.email.split('@')[0] })),
    'POST /auth/logout': new FakeResponse(204),
    ...handlers,
  });
  return Object.assign(fakeApi, { drawsByCustomerId });
}
