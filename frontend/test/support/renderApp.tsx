import { getMockContext } from 'expo-router/testing-library';
import { cleanupAsync, configure, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '@/components/shell/AppProviders';
import { selectStartupStatus } from '@/store/lifecycleSlice';
import { updateSettings } from '@/store/settingsSlice';
import { leaveActEnvironment } from './actEnvironment';
import { registerCleanup } from './cleanup';
import { createTestStore } from './testStore';

configure({ asyncUtilTimeout: 20_000 });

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
