import { expect, it } from 'vitest';
import {
  deleteCustomerNotificationData,
  queueCustomerNotification,
} from '../../src/services/notifications/notification.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { startTestServer, TEST_START_TIME } from '../support/testServer.ts';
import { advanceClock, runLiveJobsAfter } from './support/liveJobs.ts';

const CONTENT = { kind: 'prize', targetId: 'prize-1', title: 'You won', body: 'A rose quartz' };

async function startServerWithNotification() {
  const { context, guestClient, createCustomerClient } = await startTestServer();
  const customer = createCustomer(context);
  queueCustomerNotification(context, customer.id, CONTENT);
  const fetchNotifications = async (caller = customer) =>
    (await createCustomerClient(caller).get('/me/notifications').expect(200)).body.items;
  return { context, guestClient, customer, fetchNotifications };
}

it('names the kind and target of a notification', async () => {
  const { fetchNotifications } = await startServerWithNotification();

  expect(await fetchNotifications()).toEqual([
    { ...CONTENT, id: expect.any(String), createdAt: TEST_START_TIME },
  ]);
});

it('returns the same notification to a repeated fetch', async () => {
  const { fetchNotifications } = await startServerWithNotification();
  const [notification] = await fetchNotifications();

  expect(await fetchNotifications()).toEqual([notification]);
});

it('lists only the newest 100', async () => {
  const { context, customer, fetchNotifications } = await startServerWithNotification();
  const targetIds = Array.from({ length: 100 }, (_, index) => `newer-${index}`);
  for (const targetId of targetIds) {
    advanceClock(context, { minutes: 1 });
    queueCustomerNotification(context, customer.id, { ...CONTENT, targetId });
  }

  const notifications = await fetchNotifications();

  expect(notifications.map(({ targetId }) => targetId)).toEqual(targetIds.toReversed());
});

it('hides a notification from another customer', async () => {
  const { context, fetchNotifications } = await startServerWithNotification();

  expect(await fetchNotifications(createCustomer(context))).toEqual([]);
});

it('refuses a guest', async () => {
  const { guestClient } = await startServerWithNotification();

  await guestClient.get('/me/notifications').expect(401);
});

it.each([
  [29, 1],
  [31, 0],
])('after %i days keeps %i notifications', async (days, expectedCount) => {
  const { context, fetchNotifications } = await startServerWithNotification();

  runLiveJobsAfter(context, { days });

  expect(await fetchNotifications()).toHaveLength(expectedCount);
});

it('erases notifications with the customer’s data', async () => {
  const { context, customer, fetchNotifications } = await startServerWithNotification();

  deleteCustomerNotificationData(context, customer.id);

  expect(await fetchNotifications()).toEqual([]);
});
