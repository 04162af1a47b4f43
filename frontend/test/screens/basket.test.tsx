import { renderShop } from '@/test/support/renderShop';
import { fireEvent, screen } from '@testing-library/react-native';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { SERVER_FAILURE } from '@/test/support/fakeShopServer';
import { pressButton } from '@/test/support/pressButton';
import { restartOffline } from '@/test/support/renderApp';
import {
  buildBasket,
  buildOneLineBasket,
  buildPage,
  buildPrize,
} from '@/test/support/shopFactories';

const UPDATE_LINE = 'PATCH /basket/lines/line-1';
const REMOVE_LINE = 'DELETE /basket/lines/line-1';
const EMPTY_BASKET = buildBasket({ lines: [] });

function renderBasket(basket, handlers) {
  return renderShop('/basket', { 'GET /basket': basket, ...handlers });
}

it('asks a guest to sign in', async () => {
  await renderShop('/basket', {}, { isSignedIn: false });

  expect(await screen.findByText('Sign in to see your basket')).toBeOnTheScreen();
});

it('shows the shop’s delivery note', async () => {
  await renderBasket(buildBasket());

  expect(await screen.findByText('Plus £3.95 UK delivery.')).toBeOnTheScreen();
});

it('disables checkout with the server’s reason', async () => {
  const checkoutBlocker = { code: 'PAID_LINE_REQUIRED', message: 'Add a piece to check out.' };

  await renderBasket(buildBasket({ checkoutBlocker }));

  expect(await screen.findByText('Add a piece to check out.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Checkout/ })).toBeDisabled();
});

it('disables checkout of the saved basket while offline', async () => {
  const app = await renderBasket(buildBasket());
  await screen.findByText('Amethyst cluster');

  await restartOffline(app, '/basket');

  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Checkout · £20.00' })).toBeDisabled();
});

describe('a line', () => {
  it.each([
    ['Sold out', { maxQty: 0 }],
    ['Only 2 left', { qty: 5, maxQty: 2 }],
    ['Price up from £18.00', { unitPriceMinor: 2000, previousUnitPriceMinor: 1800 }],
    ['Price down from £22.00', { unitPriceMinor: 2000, previousUnitPriceMinor: 2200 }],
    ['Use by 9 April 2020', { prizeId: 'prize-1', expiresAt: '2020-04-09T09:00:00.000Z' }],
  ])('says %s', async (expectedText, fields) => {
    await renderBasket(buildOneLineBasket(fields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows each tap of the stepper before the server answers', async () => {
    await renderBasket(buildBasket(), { [UPDATE_LINE]: createDeferredHandler() });

    await pressButton(/^Increase quantity/);
    await pressButton(/^Increase quantity/);

    expect(screen.getByText('3')).toBeOnTheScreen();
  });

  it('blocks checkout until the server has priced a new quantity', async () => {
    await renderBasket(buildBasket(), { [UPDATE_LINE]: createDeferredHandler() });

    await pressButton(/^Increase quantity/);

    expect(screen.getByRole('button', { name: /^Checkout/ })).toBeDisabled();
  });

  it('returns to the server’s quantity when an edit fails', async () => {
    await renderBasket(buildOneLineBasket({ qty: 4 }), { [UPDATE_LINE]: SERVER_FAILURE });

    await pressButton(/^Increase quantity/);

    await screen.findByText(SERVER_FAILURE.body.message);
    expect(screen.getByText('4')).toBeOnTheScreen();
  });

  it('drops to the remaining stock in one tap', async () => {
    await renderBasket(buildOneLineBasket({ qty: 9, maxQty: 2 }), {
      [UPDATE_LINE]: ({ body }) => buildOneLineBasket({ qty: body.qty, unitPriceMinor: 100 }),
    });

    await pressButton(/^Decrease quantity/);

    expect(await screen.findByText('Checkout · £2.00')).toBeOnTheScreen();
  });

  it('is removed at once', async () => {
    await renderBasket(buildBasket(), { [REMOVE_LINE]: createDeferredHandler() });

    await pressButton('Remove Amethyst cluster');

    expect(screen.getByText('Your basket is empty')).toBeOnTheScreen();
  });

  it('releases a live reservation only after confirmation', async () => {
    const basket = buildOneLineBasket({ liveReservationId: 'reservation-1' });
    const { fakeApi } = await renderBasket(basket, { [REMOVE_LINE]: EMPTY_BASKET });
    await pressButton('Remove Amethyst cluster');
    await screen.findByText('Give up your claim?');
    expect(fakeApi.getRequests(REMOVE_LINE)).toEqual([]);

    await pressButton('Give it up');

    expect(await screen.findByText('Your basket is empty')).toBeOnTheScreen();
  });
});

it('adds an awarded prize as a line', async () => {
  const prizeLine = { prizeId: 'prize-1', prizeKind: 'streak7', unitPriceMinor: 0 };
  await renderBasket(EMPTY_BASKET, {
    'GET /prizes': buildPage([buildPrize({ id: 'prize-1' })]),
    'POST /basket/prizes/prize-1': buildOneLineBasket(prizeLine),
  });

  await pressButton(/^Add your gift/);

  expect(await screen.findByText('7-day streak gift')).toBeOnTheScreen();
});

describe('points', () => {
  async function renderPointsSlider() {
    const { fakeApi } = await renderBasket(buildBasket({ pointsBalance: 500 }), {
      'POST /basket/points': ({ body }) => buildBasket({ pointsBalance: 500, ...body }),
    });
    return { fakeApi, slider: await screen.findByLabelText('Points to spend') };
  }

  it('previews the balance during a drag without a request', async () => {
    const { fakeApi, slider } = await renderPointsSlider();

    fireEvent(slider, 'slidingStart', 0);
    fireEvent(slider, 'valueChange', 350);

    expect(await screen.findByText('150 left after')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /basket/points')).toEqual([]);
  });

  it.each([
    ['a drag ends', 'slidingComplete'],
    ['a screen reader moves the slider', 'valueChange'],
  ])('redeems the points when %s', async (_trigger, eventName) => {
    const { slider } = await renderPointsSlider();

    fireEvent(slider, eventName, 350);

    expect(await screen.findByText('Checkout · £16.50')).toBeOnTheScreen();
  });

  it('redeems the maximum', async () => {
    await renderPointsSlider();

    await pressButton('Use maximum');

    expect(await screen.findByText('Checkout · £15.00')).toBeOnTheScreen();
  });
});
