import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as live from './registration/live';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharer } from './browserFileSharer';
import { browserTokenStore } from './browserTokenStore';

/** The device services, with a stand-in for each one that cannot run in a browser. */
export function createBrowserServices(): Services {
  // Each end-to-end test sets serverUrl to its own backend.
  const deviceServices = createDeviceServices(localStorage.getItem('serverUrl') ?? undefined);
  return {
    ...deviceServices,
    ...collection.createServices(),
    ...shop.createServices(),
    ...live.createServices(),
    tokenStore: browserTokenStore,
    fileSharer: browserFileSharer,
    DatePicker: BrowserDatePicker,
    linkOpener: {
      ...deviceServices.linkOpener,
      openSystemSettings: async () => window.alert('On a phone, this opens Settings.'),
    },
  };
}
