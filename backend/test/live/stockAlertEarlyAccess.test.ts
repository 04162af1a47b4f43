import { expect, it } from 'vitest';
import { createCustomer } from '../support/customerFactory.ts';
import { createEarlyAccessProduct, createProduct } from '../support/productFactory.ts';
import { startServerWithDevice } from './support/deviceServer.ts';
import { advanceClock, runLiveJobsAfter } from './support/liveJobs.ts';

const AMETHYST = { crystalId: 'amethyst' };

it('gives a guest no alert during early access', async () => {
  const { context, device } = await startServerWithDevice();

  createEarlyAccessProduct(context, AMETHYST);

  expect(await device.fetchAlerts()).toEqual([]);
});

it('alerts a customer during early access', async () => {
  const { context, device, createCustomerClient } = await startServerWithDevice();
  const product = createEarlyAccessProduct(context, AMETHYST);

  const alerts = await device.fetchAlerts(createCustomerClient(createCustomer(context)));

  expect(alerts).toMatchObject([{ targetId: product.id }]);
});

it('withholds a customer’s alert after they sign out', async () => {
  const { context, device, createCustomerClient } = await startServerWithDevice();
  createEarlyAccessProduct(context, AMETHYST);

  await device.fetchAlerts(createCustomerClient(createCustomer(context)));

  expect(await device.fetchAlerts()).toEqual([]);
});

it('does not alert a signed-out customer again when the product becomes public', async () => {
  const { context, device, createCustomerClient } = await startServerWithDevice();
  const product = createEarlyAccessProduct(context, AMETHYST);
  const [alert] = await device.fetchAlerts(createCustomerClient(createCustomer(context)));

  context.setNow(product.publicFrom);

  expect(await device.fetchAlerts()).toEqual([alert]);
});

it('alerts a guest when the product becomes public, however late that is', async () => {
  const { context, device } = await startServerWithDevice();
  const product = createProduct(context, { ...AMETHYST, publicFrom: '2027-05-08T00:00:00.000Z' });
  await device.fetchAlerts();

  runLiveJobsAfter(context, { months: 4 });

  expect(await device.fetchAlerts()).toMatchObject([{ targetId: product.id }]);
});

it('alerts a guest who subscribed while the product was hidden', async () => {
  const { context, device } = await startServerWithDevice();
  const product = createEarlyAccessProduct(context, { crystalId: 'citrine' });
  advanceClock(context, { hours: 1 });
  await device.registerCrystals(['citrine']);

  context.setNow(product.publicFrom);

  expect(await device.fetchAlerts()).toMatchObject([{ targetId: product.id }]);
});

it('does not count a hidden product towards a guest’s daily limit', async () => {
  const { context, device } = await startServerWithDevice();
  createEarlyAccessProduct(context, AMETHYST);
  await device.fetchAlerts();

  const publicProduct = createProduct(context, AMETHYST);

  expect(await device.fetchAlerts()).toMatchObject([{ targetId: publicProduct.id }]);
});
