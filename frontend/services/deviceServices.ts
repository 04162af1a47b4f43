import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as live from './registration/live';
import { openDatabaseAsync } from 'expo-sqlite';
import { createApiBaseUrl } from '@/utils/apiBaseUrl';
import { expoFileSharer } from './fileSharer';
import { expoImageCache } from './imageCache';
import { expoLinkOpener } from './linkOpener';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetInfoMonitor } from './networkMonitor';
import type { Services } from './Services';
import { secureTokenStore } from './tokenStore';

export function createDeviceServices(serverUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  const apiBaseUrl = createApiBaseUrl(serverUrl);
  return {
    apiBaseUrl,
    openSqlConnection: () => openDatabaseAsync('fernstone.db'),
    ...collection.createServices(),
    ...shop.createServices(),
    ...live.createServices(),
    tokenStore: secureTokenStore,
    networkMonitor: createNetInfoMonitor(`${apiBaseUrl}/health`),
    imageCache: expoImageCache,
    linkOpener: expoLinkOpener,
    fileSharer: expoFileSharer,
    DatePicker: NativeDatePicker,
  };
}
