import { createLiveDevice } from './liveDevice';
import { renderApp } from './renderApp';

/** Launches the app on a device from `createLiveDevice(options)`. */
export async function renderLiveApp({ location = '/live', ...options } = {}) {
  const device = await createLiveDevice(options);
  const store = await renderApp(device.services, { location });
  return { ...device, store };
}
