import { renderApp } from '@/test/support/renderApp';
import { screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { createDeviceServices } from '@/services/deviceServices';
import { buildCrystal } from '@/test/support/crystalFactory';
import { startFakeApiServer } from '@/test/support/fakeApiServer';
import { createCatalogueHandler } from '@/test/support/fakeCatalogue';

// The presets lack working native modules for these libraries.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('react-native').View);
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.requireActual('@/test/support/sqlConnection').createSqlConnection,
}));
jest.mock('expo-task-manager', () => ({
  ...jest.requireActual('expo-task-manager'),
  defineTask: jest.fn(),
}));

describe('index.ts', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = 'http://localhost:4000';
    jest.requireActual('@/index');
  });

  it('registers the root component', () => {
    expect(AppRegistry.getAppKeys()).toContain('main');
  });

  it('defines the background task', () => {
    expect(defineTask).toHaveBeenCalledWith('sync-notifications', expect.any(Function));
  });
});

// Jest has no require.context, so renderApp mounts the routes in place of the root component.
it('starts with the device services and shows the guide', async () => {
  const { apiBaseUrl } = await startFakeApiServer({
    'GET /crystals': createCatalogueHandler([buildCrystal({ name: 'Amethyst' })]),
  });

  await renderApp(createDeviceServices(apiBaseUrl));

  expect(await screen.findByText('Amethyst')).toBeOnTheScreen();
});
