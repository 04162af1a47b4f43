import './global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/Services';
import { createStore } from '@/store/createStore';
import { runBackgroundSync } from '@/store/notifications/syncThunks';

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const store = createStore(services);
  // The system can launch the app for this task alone, without rendering App.
  services.backgroundTask.defineHandler(() => store.dispatch(runBackgroundSync()));

  return function App(): ReactNode {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  };
}
