import { getMockContext } from 'expo-router/testing-library';
import { cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '@/components/shell/AppProviders';
import { selectStartupStatus } from '@/store/lifecycleSlice';
import { updateSettings } from '@/store/settingsSlice';
import { leaveActEnvironment } from './actEnvironment';
import { registerCleanup } from './cleanup';
import { stopStore } from './stopStore';
import { createTestStore } from './testStore';

/** Launches the whole app at `location`. By default the consent sheet has already been declined. */
export async function renderApp(
  services,
  { location = '/', settings = { analyticsOptIn: false } } = {},
) {
  leaveActEnvironment();
  const store = createTestStore(services);
  await store.dispatch(updateSettings(settings));
  render(
    <AppProviders services={services} store={store}>
      <ExpoRoot context={getMockContext('./app')} location={location} />
    </AppProviders>,
  );
  registerCleanup(cleanupAsync);
  await waitFor(() => expect(selectStartupStatus(store.getState())).not.toBe('loading'));
  return store;
}

/** Ends the running app once its writes finish, and launches it with renderApp's `options`. */
export async function restartApp({ services, store }, options) {
  await cleanupAsync();
  await stopStore(store);
  return renderApp(services, options);
}

export function restartOffline(app, location) {
  app.fakeApi.isReachable = false;
  return restartApp(app, { location });
}
