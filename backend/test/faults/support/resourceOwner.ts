import { createAccessToken } from '../../../src/services/account/accessToken.service.ts';
import { buildItem } from '../../backup/support/backupFactory.ts';
import { buildDraw } from '../../games/support/drawFactory.ts';
import { buildAnswers, createQuestions, findCurrentQuiz } from '../../games/support/quizFactory.ts';
import { createCustomer } from '../../support/customerFactory.ts';
import { buildJpeg } from '../../support/imageFactory.ts';
import { createLiveReservation } from '../../support/liveReservationFactory.ts';
import { adjustPoints, createOrder } from '../../support/orderFactory.ts';
import { createPrize } from '../../support/prizeFactory.ts';
import { createProduct } from '../../support/productFactory.ts';

const PRIVATE_TEXT = 'Private to the owner';

async function createShopResources(context, owner, client) {
  const product = createProduct(context);
  adjustPoints(context, owner, 500, PRIVATE_TEXT);
  const { code } = createLiveReservation(context, product, { chatHandle: 'owner' });
  await client.post('/live/codes').send({ code }).expect(200);
  const orderId = createOrder(context, owner, product).id;
  const { lines } = (await client.get('/basket')).body;
  const lineId = lines.find(({ source }) => source === 'app').id;
  return { code, orderId, lineId, prizeId: createPrize(context, owner, product).id };
}

async function createBackupResources(client) {
  const upload = client.post('/backup/photos').attach('photo', await buildJpeg(), 'photo.jpg');
  const photoId = (await upload.expect(200)).body.id;
  const item = buildItem({ notes: PRIVATE_TEXT, photoIds: [photoId] });
  await client
    .put('/backup/collection')
    .send({ items: [item], wishlist: [] })
    .expect(200);
  return { photoId, itemId: item.id };
}

async function createGameResources({ context, createCustomerClient }, { inviteCode }, client) {
  const [requester, blockedCustomer] = [createCustomer(context), createCustomer(context)];
  for (const sender of [requester, blockedCustomer]) {
    await createCustomerClient(sender).post('/friends/requests').send({ inviteCode }).expect(200);
  }
  await client.post(`/friends/${blockedCustomer.id}/block`).expect(204);
  const draws = [buildDraw({ answer: PRIVATE_TEXT })];
  await client.post('/daily-draws').send({ draws }).expect(200);
  createQuestions(context, 'prize');
  const quiz = findCurrentQuiz(context, 'prize');
  const optionIndexes = buildAnswers(quiz, 7);
  await client.post(`/quizzes/${quiz.id}/attempts`).send({ optionIndexes }).expect(200);
  return { requesterId: requester.id, blockedCustomerId: blockedCustomer.id, quiz };
}

/** Creates a customer who has one of every private resource. */
export async function createResourceOwner(server) {
  const owner = createCustomer(server.context, { displayName: PRIVATE_TEXT });
  const client = server.createCustomerClient(owner);
  const resources = {
    ...(await createShopResources(server.context, owner, client)),
    ...(await createBackupResources(client)),
    ...(await createGameResources(server, owner, client)),
  };
  const { orderId, lineId, prizeId, requesterId, blockedCustomerId } = resources;
  const privateIds = [owner.id, orderId, lineId, prizeId, requesterId, blockedCustomerId];
  const accessToken = createAccessToken(server.context, owner.id);
  return { client, accessToken, resources, privateValues: [PRIVATE_TEXT, ...privateIds] };
}
