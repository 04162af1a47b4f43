import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { expoLinkOpener } from '@/services/linkOpener';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const PAGE_URL = 'https://shop.example/returns';

it('opens a web page in the in-app browser', async () => {
  await expoLinkOpener.openWebPage(PAGE_URL);

  expect(openBrowserAsync).toHaveBeenCalledWith(PAGE_URL);
});

it('hands an external URL to the system', async () => {
  await expoLinkOpener.openExternalUrl(PAGE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

it('rejects when no installed app handles an external URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(expoLinkOpener.openExternalUrl(PAGE_URL)).rejects.toThrow('Unable to open URL');
});

it('opens the system settings', async () => {
  await expoLinkOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
