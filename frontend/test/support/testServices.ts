import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { createSqlConnection } from './sqlConnection';

/** Returns the services of one freshly installed device. Reuse the result to simulate a restart. */
export async function createTestServices({ apiBaseUrl }, overrides = {}) {
  const sqlConnection = await createSqlConnection();
  return {
    apiBaseUrl,
    openSqlConnection: async () => sqlConnection,
    networkMonitor: new FakeNetworkMonitor(),
    imageCache: { prefetchImages: jest.fn(async () => true) },
    linkOpener: {
      openWebPage: jest.fn(async () => undefined),
      openExternalUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    ...overrides,
  };
}
