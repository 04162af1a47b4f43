import { describe, expect, it } from 'vitest';
import { stockAlerts } from '../../src/models/stockAlert.model.ts';
import { deleteCustomerNotificationData } from '../../src/services/notifications/notification.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createDeviceClient, startServerWithDevice } from './support/deviceServer.ts';
import { advanceClock, runLiveJobsAfter } from './support/liveJobs.ts';

describe('PUT /devices/:id', () => {
  it('keeps an undelivered alert when the device registers again', async () => {
    const { context, device } = await startServerWithDevice();
    createProduct(context, { crystalId: 'amethyst' });
    advanceClock(context, { hours: 1 });

    await device.registerCrystals(['citrine', 'amethyst', 'amethyst']).expect(204);

    expect(await device.fetchAlerts()).toHaveLength(1);
  });

  it('stops alerts for a crystal that is no longer listed', async () => {
    const { context, device } = await startServerWithDevice();
    createProduct(context, { crystalId: 'amethyst' });

    await device.registerCrystals([]).expect(204);

    expect(await device.fetchAlerts()).toEqual([]);
  });

  it('refuses an id that is not a UUID', async () => {
    const { guestClient } = await startServerWithDevice();

    await guestClient.put('/devices/1').send({ crystalIds: [] }).expect(400);
  });

  it.each([
    [1000, 204],
    [1001, 400],
  ])('answers %i crystal ids with %i', async (crystalCount, expectedStatus) => {
    const { device } = await startServerWithDevice();
    const crystalIds = Array.from({ length: crystalCount }, (_, index) => `crystal-${index}`);

    await device.registerCrystals(crystalIds).expect(expectedStatus);
  });

  it('throttles only new devices after 300 from one address', async () => {
    const { device, guestClient } = await startServerWithDevice();
    for (let deviceCount = 1; deviceCount < 300; deviceCount++) {
      await createDeviceClient(guestClient).registerCrystals([]).expect(204);
    }

    await createDeviceClient(guestClient).registerCrystals([]).expect(429);
    await device.registerCrystals([]).expect(204);
  });
});

describe('pruning', () => {
  it('deletes a device after 180 days without a request', async () => {
    const { context, device } = await startServerWithDevice();

    runLiveJobsAfter(context, { days: 181 });

    await device.requestAlerts().expect(404);
  });

  it('keeps a device that only fetches', async () => {
    const { context, device } = await startServerWithDevice();
    advanceClock(context, { days: 100 });
    await device.fetchAlerts();

    runLiveJobsAfter(context, { days: 100 });

    await device.requestAlerts().expect(200);
  });

  it('deletes a delivered alert after 90 days', async () => {
    const { context, device } = await startServerWithDevice();
    createProduct(context, { crystalId: 'amethyst' });
    await device.fetchAlerts();

    runLiveJobsAfter(context, { days: 91 });

    expect(context.database.select().from(stockAlerts).all()).toEqual([]);
  });
});

describe('deleteCustomerNotificationData', () => {
  it('erases a device on which the customer was signed in', async () => {
    const { context, device, createCustomerClient } = await startServerWithDevice();
    const customer = createCustomer(context);
    await device.fetchAlerts(createCustomerClient(customer));

    deleteCustomerNotificationData(context, customer.id);

    await device.requestAlerts().expect(404);
  });

  it('keeps another customer’s device', async () => {
    const { context, device, createCustomerClient } = await startServerWithDevice();
    await device.registerCrystals(['amethyst'], createCustomerClient(createCustomer(context)));

    deleteCustomerNotificationData(context, createCustomer(context).id);

    await device.requestAlerts().expect(200);
  });
});
