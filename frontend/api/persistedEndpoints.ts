// A stored query gets the tags and paging that its endpoint has when the query is loaded.
import './accountApi';
import './friendsApi';
import './gamesApi';
import './liveApi';
import './quizApi';
import './shopApi';
import type { generatedApi } from './generated/endpoints';

/** An `account` response depends on who is signed in, and is deleted at sign-in and sign-out. */
type Persistence = 'public' | 'account';

/** The only queries whose responses are stored on the device for offline use. */
export const PERSISTED_ENDPOINTS: Record<string, Persistence> = {
  getShopSettings: 'public',
  getBackupSummary: 'account',
  listProducts: 'account',
  getProduct: 'account',
  getLatestDelivery: 'account',
  getBasket: 'account',
  listOrders: 'account',
  getOrder: 'account',
  listPrizes: 'account',
  listPointsEntries: 'account',
  listLiveBaskets: 'account',
  getCustomer: 'account',
  getNextLiveSession: 'public',
  listUpcomingLiveSessions: 'public',
  getLastLiveSession: 'account',
  listReplays: 'account',
  listDailyQuestions: 'public',
  getCurrentChallenge: 'public',
  listQuizzes: 'public',
  listQuizEntries: 'account',
  getLatestPrizeDraw: 'account',
  listFriends: 'account',
  getLeaderboard: 'account',
} satisfies Partial<Record<keyof typeof generatedApi.endpoints, Persistence>>;
