import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import { createAccessToken } from '../../src/services/account/accessToken.service.ts';
import { deleteCustomer } from '../../src/services/website/websiteCustomer.service.ts';
import { createSignedInCustomer } from '../support/serverProcess.ts';
import { startTestServer } from '../support/testServer.ts';
import { sendOperation } from './support/operationRequest.ts';
import { OPERATIONS } from './support/operations.ts';

const GUEST_OPERATION_IDS = [
  'getCurrentChallenge',
  'getHealth',
  'getLastLiveSession',
  'getLatestDelivery',
  'getLatestPrizeDraw',
  'getNextLiveSession',
  'getProduct',
  'getShopSettings',
  'listCrystals',
  'listDailyQuestions',
  'listDeviceNotifications',
  'listProducts',
  'listQuizzes',
  'listReplays',
  'listUpcomingLiveSessions',
  'recordUsageEvent',
  'refreshTokens',
  'registerDevice',
  'signIn',
  'signOut',
];

/** A new operation is private until it is added to `GUEST_OPERATION_IDS`. */
const PRIVATE_OPERATIONS = OPERATIONS.filter(
  ({ operationId }) => !GUEST_OPERATION_IDS.includes(operationId),
);

const UNKNOWN_SECRET = 'z'.repeat(32);

function createInvalidCredentials(context, { isSigned, requiredScheme }) {
  if (isSigned) return { unknownSecret: UNKNOWN_SECRET };
  const { id, accessToken } = createSignedInCustomer(context);
  if (requiredScheme === 'websiteApiKey') return { unknownKey: UNKNOWN_SECRET, accessToken };

  context.setNow(addHours(context.getNow(), 1));
  const deletedCustomer = createSignedInCustomer(context);
  deleteCustomer(context, deletedCustomer.id);
  const environment = { ...context.environment, JWT_SECRET: UNKNOWN_SECRET };
  return {
    expiredToken: accessToken,
    deletedCustomerToken: deletedCustomer.accessToken,
    otherServerToken: createAccessToken({ ...context, environment }, id),
    websiteApiKey: context.environment.WEBSITE_API_KEY,
  };
}

describe.each(PRIVATE_OPERATIONS)('$operationId', (operation) => {
  it('refuses a guest', async () => {
    const { origin } = await startTestServer();

    expect((await sendOperation(origin, operation, null)).status).toBe(401);
  });

  it('refuses invalid credentials', async () => {
    const { context, origin } = await startTestServer();

    for (const [name, credential] of Object.entries(createInvalidCredentials(context, operation))) {
      expect((await sendOperation(origin, operation, credential)).status, name).toBe(401);
    }
  });
});
