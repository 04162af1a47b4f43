import { FakeBackgroundTask } from '@/dev/FakeBackgroundTask';
import { FakePushGateway } from '@/dev/FakePushGateway';
import { FakeCheckoutBrowser } from './FakeCheckoutBrowser';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { InMemoryPhotoStore } from './InMemoryPhotoStore';
import { InMemoryTokenStore } from './InMemoryTokenStore';
import { createSqlConnection } from './sqlConnection';
import { StubWebView } from './StubWebView';

/** Returns the services of one freshly installed device. Reuse the result to simulate a restart. */
export async function createTestServices({ apiBaseUrl }, overrides = {}) {
  const sqlConnection = await createSqlConnection();
  return {
    apiBaseUrl,
    openSqlConnection: async () => sqlConnection,
    tokenStore: new InMemoryTokenStore(),
    networkMonitor: new FakeNetworkMonitor(),
    imageCache: { prefetchImages: jest.fn(async () => true) },
    linkOpener: {
      openWebPage: jest.fn(async () => undefined),
      openExternalUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    fileSharer: {
      sharePngImage: jest.fn(async () => undefined),
      shareCsvText: jest.fn(async () => undefined),
    },
    photoStore: new InMemoryPhotoStore(),
    photoPicker: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => []),
      choosePhotos: jest.fn(async () => []),
      getPendingPhotoUris: jest.fn(async () => []),
    },
    checkoutBrowser: new FakeCheckoutBrowser(),
    pushGateway: new FakePushGateway(),
    backgroundTask: new FakeBackgroundTask(),
    WebView: StubWebView,
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
