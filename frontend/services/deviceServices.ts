import { openDatabaseAsync } from 'expo-sqlite';
import { createApiBaseUrl } from '@/utils/apiBaseUrl';
import { expoBackgroundTask } from './backgroundTask';
import { expoCheckoutBrowser } from './checkoutBrowser';
import { createExpoPushGateway } from './expoPushGateway';
import { expoFileSharer } from './fileSharer';
import { expoImageCache } from './imageCache';
import { expoLinkOpener } from './linkOpener';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeWebView } from './NativeWebView';
import { createNetInfoMonitor } from './networkMonitor';
import { expoPhotoPicker } from './photoPicker';
import { expoPhotoStore } from './photoStore';
import type { Services } from './Services';
import { secureTokenStore } from './tokenStore';

export function createDeviceServices(serverUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  const apiBaseUrl = createApiBaseUrl(serverUrl);
  return {
    apiBaseUrl,
    openSqlConnection: () => openDatabaseAsync('fernstone.db'),
    tokenStore: secureTokenStore,
    networkMonitor: createNetInfoMonitor(`${apiBaseUrl}/health`),
    imageCache: expoImageCache,
    linkOpener: expoLinkOpener,
    fileSharer: expoFileSharer,
    photoPicker: expoPhotoPicker,
    photoStore: expoPhotoStore,
    checkoutBrowser: expoCheckoutBrowser,
    pushGateway: createExpoPushGateway(),
    backgroundTask: expoBackgroundTask,
    WebView: NativeWebView,
    DatePicker: NativeDatePicker,
  };
}
