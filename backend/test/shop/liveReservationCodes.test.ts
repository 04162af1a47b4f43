import { describe, expect, it } from 'vitest';
import { unlinkChatHandle } from '../../src/services/live/liveReservationAssignment.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startShopServer } from './support/shopServer.ts';
import { advanceTime } from './support/shopState.ts';

async function startWithCode() {
  const server = await startShopServer();
  const product = createProduct(server.context);
  const reserveForHandle = (chatHandle, overrides = {}) =>
    createLiveReservation(server.context, product, { chatHandle, ...overrides });
  return { ...server, reserveForHandle, code: reserveForHandle('moon child').code };
}

describe('redeeming a code', () => {
  it.each([
    ['as issued', (code) => code],
    ['in lower case', (code) => code.toLowerCase()],
    ['with spaces and a dash', (code) => ` ${code.slice(0, 4)} – ${code.slice(4)}\n`],
    ['with the punctuation around it', (code) => `“${code}”.`],
  ])('accepts it %s', async (_description, formatCode) => {
    const { customer, code } = await startWithCode();

    const { body } = await customer.redeemCode(formatCode(code));

    expect(body.items).toMatchObject([{ lines: [{ source: 'live' }] }]);
  });

  it('attaches every reservation of the handle', async () => {
    const { customer, code, reserveForHandle } = await startWithCode();
    reserveForHandle('moon child');
    reserveForHandle('someone else');

    await customer.redeemCode(code);

    expect((await customer.getBasket()).lines).toHaveLength(2);
  });

  it('saves the handle, however staff type it next', async () => {
    const { customer, code, reserveForHandle } = await startWithCode();

    await customer.redeemCode(code);

    expect(reserveForHandle(' @Moon  Child')).toMatchObject({
      customerId: customer.id,
      code: null,
    });
  });

  it('changes nothing when repeated', async () => {
    const { customer, code } = await startWithCode();
    const firstResponse = await customer.redeemCode(code).expect(200);

    expect((await customer.redeemCode(code)).body).toEqual(firstResponse.body);
  });

  it.each(['', 'AAAAAAAA', '%'])('refuses the unknown code %j', async (code) => {
    const { customer } = await startWithCode();

    expect((await customer.redeemCode(code)).body.code).toBe('CODE_NOT_FOUND');
  });

  it('refuses the code of an expired reservation', async () => {
    const { context, customer, code } = await startWithCode();
    advanceTime(context, { hours: 24 });

    expect((await customer.redeemCode(code)).body.code).toBe('LIVE_RESERVATION_CLOSED');
  });

  it('throttles only the customer who guessed wrong 10 times', async () => {
    const { customer, createOtherCustomer, code } = await startWithCode();
    for (let index = 0; index < 10; index++) await customer.redeemCode('AAAAAAAA');

    expect((await customer.redeemCode(code)).status).toBe(429);
    expect((await createOtherCustomer().redeemCode(code)).status).toBe(200);
  });
});

describe('chat handles', () => {
  it('attach their waiting reservations when staff name the customer', async () => {
    const { customer, reserveForHandle } = await startWithCode();

    reserveForHandle('moon child', { customerId: customer.id });

    expect((await customer.getBasket()).lines).toHaveLength(2);
  });

  it('need a code again once staff unlink them', async () => {
    const { context, customer, code, reserveForHandle } = await startWithCode();
    await customer.redeemCode(code);

    unlinkChatHandle(context, 'moon child');

    expect(reserveForHandle('moon child')).toMatchObject({
      customerId: null,
      code: expect.any(String),
    });
  });
});
