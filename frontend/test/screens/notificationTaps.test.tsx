import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createLiveDevice } from '../support/liveDevice';
import { renderApp } from '../support/renderApp';
import { renderLiveApp } from '../support/renderLive';
import { buildBasket, buildProduct } from '../support/shopFactories';

async function launchFromTap(target) {
  const { services, fakeApi, pushGateway } = await createLiveDevice({ isSignedIn: true });
  fakeApi.handlers['GET /products/larimar-slice'] = buildProduct({ title: 'Larimar slice' });
  pushGateway.tapNotification(target);
  await renderApp(services);
}

it.each([
  ['liveSession', 'Live sales'],
  ['stockAlert', 'Larimar slice'],
  ['liveReservation', 'Your basket'],
  ['prize', 'Prizes and gifts'],
  ['friend', 'Friends'],
  ['fullMoon', 'Moon calendar'],
])('opens a %s notification at "%s" from a cold start', async (kind, expectedHeading) => {
  await launchFromTap({ kind, targetId: 'larimar-slice' });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('goes back to the tabs from a screen that a cold start opened', async () => {
  await launchFromTap({ kind: 'fullMoon', targetId: '2027-01-22' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Guide' })).toBeSelected();
});

it('returns from a pushed screen to the existing Live tab', async () => {
  const { pushGateway } = await renderLiveApp({ location: '/notifications' });
  await screen.findByRole('heading', { name: 'Notifications' });

  act(() => pushGateway.tapNotification({ kind: 'liveSession', targetId: 'session-1' }));

  expect(await screen.findByRole('heading', { name: 'Live sales' })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

it('refetches the basket when a reservation’s notification arrives', async () => {
  const { pushGateway, fakeApi } = await renderLiveApp({ isSignedIn: true });
  await screen.findByRole('button', { name: 'Join alerts' });
  fakeApi.handlers['GET /basket'] = buildBasket();

  await act(() =>
    pushGateway.presentLocal('id-1', 'Title', {
      kind: 'liveReservation',
      targetId: 'reservation-1',
      body: '',
    }),
  );

  expect(await screen.findByRole('button', { name: 'Basket, 1 piece' })).toBeOnTheScreen();
});
