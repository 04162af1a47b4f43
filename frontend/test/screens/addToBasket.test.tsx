import { renderShop } from '@/test/support/renderShop';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectHasPendingEdits } from '@/store/shop/basketEditsSlice';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { UNAUTHENTICATED } from '@/test/support/fakeShopServer';
import { pressButton } from '@/test/support/pressButton';
import {
  buildBasket,
  buildOneLineBasket,
  buildPage,
  buildProduct,
} from '@/test/support/shopFactories';
import { submitSignInForm } from '@/test/support/signInForm';

const ADD_LINE = 'POST /basket/lines';
const ADD_BUTTON_NAME = 'Add Amethyst cluster to basket';

function renderGuestShop() {
  return renderShop('/shop', { [ADD_LINE]: buildBasket() }, { isSignedIn: false });
}

it('adds a guest’s product after sign-in', async () => {
  await renderGuestShop();
  await pressButton(ADD_BUTTON_NAME);

  await submitSignInForm();

  expect(await screen.findByRole('button', { name: 'Basket, 1 piece' })).toBeOnTheScreen();
});

it('adds one unit for a guest’s double tap', async () => {
  const { fakeApi, store } = await renderGuestShop();
  const addButton = await screen.findByRole('button', { name: ADD_BUTTON_NAME });
  fireEvent.press(addButton);
  fireEvent.press(addButton);

  await submitSignInForm();

  await screen.findByText('Amethyst cluster is in your basket');
  await waitFor(() => expect(selectHasPendingEdits(store.getState())).toBe(false));
  expect(fakeApi.getRequests(ADD_LINE)).toHaveLength(1);
});

it('forgets the product when a guest leaves sign-in', async () => {
  const { fakeApi } = await renderGuestShop();
  await pressButton(ADD_BUTTON_NAME);
  await pressButton('Back');

  await pressButton('Sign in');
  await submitSignInForm();

  await screen.findByRole('button', { name: ADD_BUTTON_NAME });
  expect(fakeApi.getRequests(ADD_LINE)).toEqual([]);
});

it('adds the product after an expired session signs in again', async () => {
  const { fakeApi } = await renderShop('/shop', { [ADD_LINE]: UNAUTHENTICATED });
  await pressButton(ADD_BUTTON_NAME);
  await screen.findByText(/Please sign in again/);
  fakeApi.handlers[ADD_LINE] = buildBasket();

  await submitSignInForm();

  expect(await screen.findByRole('button', { name: 'Basket, 1 piece' })).toBeOnTheScreen();
});

it('stops accepting rapid taps at the stock', async () => {
  const slowAddition = createDeferredHandler();
  const { fakeApi } = await renderShop('/shop', {
    'GET /products': buildPage([buildProduct({ stock: 2 })]),
    [ADD_LINE]: slowAddition,
  });

  for (let tapCount = 0; tapCount < 4; tapCount += 1) {
    fireEvent.press(await screen.findByRole('button', { name: /Amethyst cluster/ }));
  }
  slowAddition.sendResponse(buildOneLineBasket({ qty: 2, maxQty: 2 }));

  await screen.findByRole('button', { name: /in your basket/, disabled: false });
  expect(fakeApi.getRequests(ADD_LINE)).toHaveLength(2);
});

it('shows that the product has sold out when the server refuses it', async () => {
  const { fakeApi } = await renderShop('/shop', {
    [ADD_LINE]: new FakeResponse(409, { code: 'INSUFFICIENT_STOCK', message: 'It has just sold.' }),
  });
  await screen.findByText('Amethyst cluster');
  fakeApi.handlers['GET /products'] = buildPage([buildProduct({ stock: 0 })]);

  await pressButton(ADD_BUTTON_NAME);

  expect(await screen.findByText('It has just sold.')).toBeOnTheScreen();
  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});
