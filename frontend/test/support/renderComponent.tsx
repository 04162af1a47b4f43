import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '@/components/shell/AppProviders';
import { leaveActEnvironment } from './actEnvironment';
import { startFakeApiServer } from './fakeApiServer';
import { createTestServices } from './testServices';
import { createTestStore } from './testStore';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Renders `element` inside the app's providers, without the router, and returns the services. */
export async function renderComponent(element, serviceOverrides) {
  leaveActEnvironment();
  const services = await createTestServices(await startFakeApiServer(), serviceOverrides);
  const store = createTestStore(services);
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>
      </AppProviders>
    ),
  });
  return services;
}
