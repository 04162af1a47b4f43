import { createCustomer } from '../../support/customerFactory.ts';
import { startTestServer } from '../../support/testServer.ts';
import { buildDraws } from './drawFactory.ts';
import { buildAnswers, findCurrentQuiz } from './quizFactory.ts';

/** Returns a customer with API helpers. Each request gets a new token, so the clock can move. */
function createPlayer({ context, createCustomerClient }, overrides) {
  const customer = createCustomer(context, overrides);
  const post = (path, body) => createCustomerClient(customer).post(path).send(body);
  return {
    ...customer,
    post,
    delete: (path) => createCustomerClient(customer).delete(path),
    getBody: async (path) => (await createCustomerClient(customer).get(path).expect(200)).body,
    syncDraws: async (draws) => (await post('/daily-draws', { draws }).expect(200)).body,
    syncDates(firstDate, lastDate = firstDate) {
      return this.syncDraws(buildDraws(firstDate, lastDate));
    },
    playQuiz(kind, score) {
      const quiz = findCurrentQuiz(context, kind);
      return post(`/quizzes/${quiz.id}/attempts`, { optionIndexes: buildAnswers(quiz, score) });
    },
    sendRequest: ({ inviteCode }) => post('/friends/requests', { inviteCode }),
    async addFriend(friend) {
      await this.sendRequest(friend).expect(200);
      await friend.post(`/friends/${customer.id}/accept`).expect(200);
    },
  };
}

/** Starts a server with two customers at noon on Friday 2027-01-08, in week 2027-W01. */
export async function startGamesServer() {
  const server = await startTestServer();
  return {
    ...server,
    rowan: createPlayer(server, { displayName: 'Rowan' }),
    maya: createPlayer(server, { displayName: 'Maya' }),
    createPlayer: (overrides = {}) => createPlayer(server, overrides),
  };
}
