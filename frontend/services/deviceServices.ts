import { openDatabaseAsync } from 'expo-sqlite';
import { createApiBaseUrl } from '@/utils/apiBaseUrl';
import { expoImageCache } from './imageCache';
import { expoLinkOpener } from './linkOpener';
import { createNetInfoMonitor } from './networkMonitor';
import type { Services } from './Services';

export function createDeviceServices(serverUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  const apiBaseUrl = createApiBaseUrl(serverUrl);
  return {
    apiBaseUrl,
    openSqlConnection: () => openDatabaseAsync('fernstone.db'),
    networkMonitor: createNetInfoMonitor(`${apiBaseUrl}/health`),
    imageCache: expoImageCache,
    linkOpener: expoLinkOpener,
  };
}
