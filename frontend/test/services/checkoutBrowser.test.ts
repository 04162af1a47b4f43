import { openAuthSessionAsync } from 'expo-web-browser';
import appConfig from '@/app.json';
import { expoCheckoutBrowser } from '@/services/checkoutBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

it('opens a private browser session that ends at the app’s return link', async () => {
  await expoCheckoutBrowser.openPaymentPage('https://shop.example/checkout/token');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://shop.example/checkout/token',
    `${appConfig.expo.scheme}://checkout-result`,
    { preferEphemeralSession: true },
  );
});
