import { renderApp } from '../renderApp';
import { cleanupAsync } from '@testing-library/react-native';
import { selectCollectionItems } from '@/store/collection/collectionSlice';
import { buildCrystal } from '../crystalFactory';
import { startFakeApiServer } from '../fakeApiServer';
import { buildSignInResponse } from '../session';
import { createTestDevice, waitForQueuedWrites } from './TestDevice';

/** Handlers for an account whose backup holds `items`, and which stores whatever it receives. */
export function createBackupHandlers(items = []) {
  const backedUpAt = '2020-05-03T12:00:00.000Z';
  return {
    'GET /backup': () => ({ items, wishlist: [], nextCursor: null }),
    'GET /backup/summary': () => ({
      backedUpAt: items.length > 0 ? backedUpAt : null,
      itemVersions: Object.fromEntries(items.map((item) => [item.id, item.updatedAt])),
      wishlistVersions: {},
    }),
    'PUT /backup/collection': ({ body }) => {
      items.push(...body.items);
      return { ...body, backedUpAt };
    },
  };
}

/** Launches the app on a device that `prepareDevice` has filled, with Amethyst in the guide. */
export async function renderCollection({
  location = '/collection',
  crystals = [buildCrystal()],
  handlers = {},
  prepareDevice,
} = {}) {
  const fakeApi = await startFakeApiServer({
    'GET /crystals': { items: crystals },
    'POST /auth/login': buildSignInResponse(),
    ...createBackupHandlers(),
    ...handlers,
  });
  const device = await createTestDevice(fakeApi);
  const { services } = device;
  await prepareDevice?.(device, fakeApi);
  await waitForQueuedWrites();
  let store = await renderApp(services, { location });

  return {
    fakeApi,
    services,
    getState: () => store.getState(),
    getItems: () => selectCollectionItems(store.getState()),
    async restartApp(nextLocation = '/collection') {
      await cleanupAsync();
      await waitForQueuedWrites();
      store = await renderApp(services, { location: nextLocation });
    },
  };
}
