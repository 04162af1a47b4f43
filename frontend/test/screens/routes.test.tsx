import { renderApp } from '@/test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { baseApi } from '@/api/baseApi';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { startBackendProcess } from '@/test/support/backendProcess';
import { createTestDevice } from '@/test/support/collection/TestDevice';
import { TEST_CUSTOMERS } from '../../../backend/dev/testLogins';

const loadRouteModule = getMockContext('./app');
const routeNames = loadRouteModule
  .keys()
  .map((filePath) => filePath.replace(/^\.\/|\.tsx$/g, ''))
  .filter((routeName) => !routeName.endsWith('_layout'));

async function fetchFirstItem(device, listPath) {
  const { data } = await device.httpClient.get(listPath);
  return data.items[0];
}

/** A route with parameters needs an entry that returns a location in the sample data. */
const LOCATION_BUILDERS = {
  '+not-found': () => '/unknown',
  'checkout-result': async (device) =>
    `/checkout-result?orderId=${(await fetchFirstItem(device, '/orders')).id}`,
  'collection/[id]': async (device) => `/collection/${await device.addItem({ photos: ['front'] })}`,
  'crystal/[id]/index': () => '/crystal/amethyst',
  'crystal/[id]/compare/[similarId]': () => '/crystal/amethyst/compare/fluorite',
  'games/badges/[id]': () => '/games/badges/first-draw',
  'games/journal/[date]': async (device) =>
    `/games/journal/${(await fetchFirstItem(device, '/daily-draws')).date}`,
  'games/quizzes/[kind]': async (device) =>
    `/games/quizzes/${(await fetchFirstItem(device, '/quizzes')).kind}`,
  'orders/[id]': async (device) => `/orders/${(await fetchFirstItem(device, '/orders')).id}`,
  'products/[id]': async (device) => `/products/${(await fetchFirstItem(device, '/products')).id}`,
  'replays/[id]': async (device) =>
    `/replays/${(await fetchFirstItem(device, '/live/replays')).id}`,
};

function buildLocation(routeName, device) {
  if (routeName in LOCATION_BUILDERS) return LOCATION_BUILDERS[routeName](device);
  if (routeName.includes('[')) throw new Error(`LOCATION_BUILDERS has no entry for "${routeName}"`);
  return `/${routeName.replace(/\/index$/, '')}`;
}

function listUnfulfilledQueries(store) {
  return Object.values(store.getState()[baseApi.reducerPath].queries)
    .filter(({ status }) => status !== 'fulfilled')
    .map(({ endpointName, status, error }) => ({ endpointName, status, error }));
}

let backend;
beforeAll(async () => {
  backend = await startBackendProcess();
});
afterAll(() => backend.dispose());

it.each(routeNames)('renders %s with the backend’s sample data', async (routeName) => {
  const customer = routeName === 'sign-in' ? null : TEST_CUSTOMERS.rowan;
  const device = await createTestDevice(backend, customer);
  const location = await buildLocation(routeName, device);

  const store = await renderApp(device.services, { location });

  const RouteScreen = loadRouteModule(`./${routeName}.tsx`).default;
  await waitFor(() => expect(selectCrystals(store.getState())).not.toHaveLength(0));
  await waitFor(() => expect(listUnfulfilledQueries(store)).toEqual([]));
  // A render error would replace the screen with the error boundary.
  expect(screen.UNSAFE_queryAllByType(RouteScreen)).toHaveLength(1);
});
