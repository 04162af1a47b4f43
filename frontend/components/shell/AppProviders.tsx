import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/Services';
import type { AppStore } from '@/store/createStore';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
