import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

export interface LinkOpener {
  /** Opens `url` in the in-app browser. On Android it resolves before the browser closes. */
  openWebPage(url: string): Promise<unknown>;
  /** Hands `url` to whichever installed app handles it. */
  openExternalUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export const expoLinkOpener: LinkOpener = {
  openWebPage: openBrowserAsync,
  openExternalUrl: openURL,
  openSystemSettings: openSettings,
};
