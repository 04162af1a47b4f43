import { waitFor } from '@testing-library/react-native';
import { selectCatalogueRefreshError, selectCrystals } from '@/store/guide/catalogueSlice';
import { loadCatalogue, refreshCatalogue } from '@/store/guide/catalogueThunks';
import { appForegrounded } from '@/store/lifecycleSlice';
import { buildCrystal, buildCrystalPhoto } from '@/test/support/crystalFactory';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { createCatalogueHandler } from '@/test/support/fakeCatalogue';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';

const AMETHYST = buildCrystal({ name: 'Amethyst' });
const CITRINE = buildCrystal({ name: 'Citrine' });

async function startStore(services) {
  const store = createTestStore(services);
  await store.dispatch(loadCatalogue());
  return store;
}

/** Returns a device that has downloaded `crystals`. */
async function createCachedDevice(crystals, serviceOverrides) {
  const fakeApi = await startFakeApiServer({ 'GET /crystals': createCatalogueHandler(crystals) });
  const services = await createTestServices(fakeApi, serviceOverrides);
  const store = await startStore(services);
  await store.dispatch(refreshCatalogue());
  return { fakeApi, services, store, connection: await services.openSqlConnection() };
}

describe('cache', () => {
  it('loads the catalogue after a restart without the server', async () => {
    const { fakeApi, services } = await createCachedDevice([AMETHYST]);
    fakeApi.isReachable = false;

    const store = await startStore(services);

    expect(selectCrystals(store.getState())).toEqual([AMETHYST]);
  });

  it('revalidates with the stored ETag instead of downloading again', async () => {
    const { services } = await createCachedDevice([AMETHYST]);
    const store = await startStore(services);
    const cachedCrystals = selectCrystals(store.getState());

    await store.dispatch(refreshCatalogue());

    expect(selectCatalogueRefreshError(store.getState())).toBeNull();
    expect(selectCrystals(store.getState())).toBe(cachedCrystals);
  });

  it.each([
    ['an HTML page', new FakeResponse(200, '<html>Wi-Fi login</html>')],
    ['truncated JSON', new FakeResponse(200, '{"items":[{"id"')],
    ['an invalid entry', { items: [CITRINE, { id: 'opal' }] }],
    ['a server error', new FakeResponse(500, { code: 'INTERNAL_ERROR', message: 'Sorry' })],
  ])('is not replaced by %s', async (_description, response) => {
    const { fakeApi, services, store } = await createCachedDevice([AMETHYST]);
    fakeApi.handlers['GET /crystals'] = response;

    await store.dispatch(refreshCatalogue());
    const restartedStore = await startStore(services);

    expect(selectCrystals(store.getState())).toEqual([AMETHYST]);
    expect(selectCrystals(restartedStore.getState())).toEqual([AMETHYST]);
  });

  it.each([
    ['is corrupt', '[{"id"'],
    ['lacks a required field', JSON.stringify([{ ...AMETHYST, hazards: undefined }])],
  ])('is downloaded again when it %s', async (_description, crystalsJson) => {
    const { connection, services } = await createCachedDevice([AMETHYST]);
    await connection.runAsync('UPDATE catalogue SET crystals_json = ?', [crystalsJson]);

    const store = await startStore(services);
    await store.dispatch(refreshCatalogue());

    expect(selectCrystals(store.getState())).toEqual([AMETHYST]);
  });
});

describe('refresh', () => {
  it('runs when the app returns to the foreground', async () => {
    const { fakeApi, store } = await createCachedDevice([AMETHYST]);
    fakeApi.handlers['GET /crystals'] = createCatalogueHandler([CITRINE]);

    store.dispatch(appForegrounded());

    await waitFor(() => expect(selectCrystals(store.getState())).toEqual([CITRINE]));
  });

  it('shares one request between concurrent calls', async () => {
    const fakeApi = await startFakeApiServer({ 'GET /crystals': { items: [AMETHYST] } });
    const store = await startStore(await createTestServices(fakeApi));

    void store.dispatch(refreshCatalogue());
    await store.dispatch(refreshCatalogue());

    expect(selectCrystals(store.getState())).toEqual([AMETHYST]);
    expect(fakeApi.getRequests('GET /crystals')).toHaveLength(1);
  });

  it('uses a download that cannot be written to the cache', async () => {
    const { connection, fakeApi, store } = await createCachedDevice([AMETHYST]);
    fakeApi.handlers['GET /crystals'] = createCatalogueHandler([CITRINE]);
    await connection.execAsync('PRAGMA query_only = ON');

    await store.dispatch(refreshCatalogue());

    expect(selectCrystals(store.getState())).toEqual([CITRINE]);
  });
});

describe('thumbnail prefetch', () => {
  function buildPhotographedCrystal(name) {
    const photos = [1, 2].map((number) => buildCrystalPhoto({ thumbnailUrl: `${name}-${number}` }));
    return buildCrystal({ name, photos });
  }

  function waitForPrefetchedUrls({ imageCache }, expectedUrls) {
    return waitFor(() =>
      expect(imageCache.prefetchImages.mock.calls.flat(2)).toEqual(expectedUrls),
    );
  }

  it('downloads the first thumbnail of every crystal', async () => {
    const { services } = await createCachedDevice([...'abcde'].map(buildPhotographedCrystal));

    await waitForPrefetchedUrls(services, ['a-1', 'b-1', 'c-1', 'd-1', 'e-1']);
  });

  it('downloads only new thumbnails after a change', async () => {
    const [agate, opal] = ['agate', 'opal'].map(buildPhotographedCrystal);
    const { fakeApi, services, store } = await createCachedDevice([agate]);
    fakeApi.handlers['GET /crystals'] = createCatalogueHandler([agate, opal]);

    await store.dispatch(refreshCatalogue());

    await waitForPrefetchedUrls(services, ['agate-1', 'opal-1']);
  });

  it('retries a failed download after the next refresh', async () => {
    const { services, store } = await createCachedDevice([buildPhotographedCrystal('agate')], {
      imageCache: { prefetchImages: jest.fn(async () => false) },
    });

    await store.dispatch(refreshCatalogue());

    await waitForPrefetchedUrls(services, ['agate-1', 'agate-1']);
  });

  it('never passes an empty list, for which expo-image does not settle', async () => {
    const { services } = await createCachedDevice([buildCrystal({ photos: [] })]);

    expect(services.imageCache.prefetchImages).not.toHaveBeenCalled();
  });
});
