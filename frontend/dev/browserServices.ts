import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharer } from './browserFileSharer';
import { browserPhotoStore } from './browserPhotoStore';
import { BrowserPushGateway } from './BrowserPushGateway';
import { browserTokenStore } from './browserTokenStore';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeWebView } from './FakeWebView';

/** The device services, with a stand-in for each one that cannot run in a browser. */
export function createBrowserServices(): Services {
  // Each end-to-end test sets serverUrl to its own backend.
  const deviceServices = createDeviceServices(localStorage.getItem('serverUrl') ?? undefined);
  return {
    ...deviceServices,
    tokenStore: browserTokenStore,
    fileSharer: browserFileSharer,
    photoStore: browserPhotoStore,
    pushGateway: new BrowserPushGateway(),
    backgroundTask: new FakeBackgroundTask(),
    WebView: FakeWebView,
    DatePicker: BrowserDatePicker,
    linkOpener: {
      ...deviceServices.linkOpener,
      openSystemSettings: async () => window.alert('On a phone, this opens Settings.'),
    },
  };
}
