import { describe, expect, it } from 'vitest';
import { buildItem, buildTimestamp } from '../backup/support/backupFactory.ts';
import { buildAnswers } from '../games/support/quizFactory.ts';
import { createSignedInCustomer } from '../support/serverProcess.ts';
import { startTestServer } from '../support/testServer.ts';
import { sendOperation } from './support/operationRequest.ts';
import { OPERATIONS } from './support/operations.ts';
import { createResourceOwner } from './support/resourceOwner.ts';

const CUSTOMER_OPERATIONS = OPERATIONS.filter(
  ({ requiredScheme }) => requiredScheme === 'accessToken',
);

/** The owner's resource that each `{id}` names. A new operation with one fails until it is listed. */
const RESOURCE_NAMES = {
  acceptFriendRequest: 'requesterId',
  addPrizeToBasket: 'prizeId',
  blockCustomer: 'requesterId',
  getBackupPhoto: 'photoId',
  getOrder: 'orderId',
  removeBasketLine: 'lineId',
  removeFriend: 'requesterId',
  reportCustomerName: 'requesterId',
  unblockCustomer: 'blockedCustomerId',
  updateBasketLine: 'lineId',
};

/** These delete only the caller's own row, and succeed if there is none. */
const IDEMPOTENT_DELETION_IDS = ['removeFriend', 'unblockCustomer'];

function hasPrivateIdParameter({ path }) {
  return path.includes('{') && !path.startsWith('/quizzes/');
}

/** Returns input that names one of the owner's resources, wherever the operation can. */
function buildInput({ operationId }, { quiz, code, itemId, ...resources }) {
  const item = buildItem({ id: itemId, updatedAt: buildTimestamp(1) });
  const inputsByOperationId = {
    mergeBackup: { body: { items: [item], wishlist: [] } },
    redeemLiveReservationCode: { body: { code } },
    submitQuizAttempt: {
      parameters: { id: quiz.id },
      body: { optionIndexes: buildAnswers(quiz, 0) },
    },
    uploadBackupPhoto: { parameters: { originalId: resources.photoId } },
  };
  const id = resources[RESOURCE_NAMES[operationId]];
  return inputsByOperationId[operationId] ?? { parameters: { id } };
}

async function startWithTwoCustomers() {
  const server = await startTestServer();
  const owner = await createResourceOwner(server);
  const sendAsCustomer = ({ accessToken }, operation) =>
    sendOperation(server.origin, operation, accessToken, buildInput(operation, owner.resources));
  return { owner, otherCustomer: createSignedInCustomer(server.context), sendAsCustomer };
}

/** Resolves to everything that the API shows the owner about themselves. */
function readOwnerState({ client }) {
  const reads = CUSTOMER_OPERATIONS.filter(
    ({ method, path }) => method === 'get' && !path.includes('{'),
  );
  return Promise.all(reads.map(async ({ path }) => (await client.get(path).expect(200)).body));
}

describe('another customer', () => {
  const resourceOperations = CUSTOMER_OPERATIONS.filter(hasPrivateIdParameter).filter(
    ({ operationId }) => !IDEMPOTENT_DELETION_IDS.includes(operationId),
  );

  it.each(resourceOperations)('gets a 404 from $operationId', async (operation) => {
    expect(RESOURCE_NAMES).toHaveProperty(operation.operationId);
    const { owner, otherCustomer, sendAsCustomer } = await startWithTwoCustomers();

    expect((await sendAsCustomer(otherCustomer, operation)).status).toBe(404);
    expect((await sendAsCustomer(owner, operation)).ok).toBe(true);
  });

  it.each(CUSTOMER_OPERATIONS)(
    'reaches no data of the owner by $operationId',
    async (operation) => {
      const { owner, otherCustomer, sendAsCustomer } = await startWithTwoCustomers();
      const expectedState = await readOwnerState(owner);

      const { status, text } = await sendAsCustomer(otherCustomer, operation);

      expect([200, 204, 404, 409], text).toContain(status);
      expect(owner.privateValues.filter((value) => text.includes(value))).toEqual([]);
      expect(await readOwnerState(owner)).toEqual(expectedState);
    },
  );
});
