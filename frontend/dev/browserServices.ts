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
    tokenStore: browserTokenStore,
    fileSharer: browserFileSharer,
    DatePicker: BrowserDatePicker,
    linkOpener: {
      ...deviceServices.linkOpener,
      openSystemSettings: async () => window.alert('On a phone, this opens Settings.'),
    },
  };
}
