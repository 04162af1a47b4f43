import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as live from './registration/live';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { InMemoryTokenStore } from './InMemoryTokenStore';
import { createSqlConnection } from './sqlConnection';

/** Returns the services of one freshly installed device. Reuse the result to simulate a restart. */
export async function createTestServices({ apiBaseUrl }, overrides = {}) {
  const sqlConnection = await createSqlConnection();
  return {
    apiBaseUrl,
    openSqlConnection: async () => sqlConnection,
    ...collection.createServices(),
    ...shop.createServices(),
    ...live.createServices(),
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
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
