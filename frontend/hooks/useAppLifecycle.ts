import { useEffect } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '@/store/connectivity';
import {
  appBackgrounded,
  appForegrounded,
  connectivityChanged,
  selectIsOffline,
} from '@/store/lifecycleSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Reports foreground and network changes to the store, and probes the server while offline. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { networkMonitor } = useServices();
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? appForegrounded() : appBackgrounded());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let wasConnected = true;
    return networkMonitor.addConnectionListener((isConnected) => {
      if (!isConnected) dispatch(connectivityChanged({ isOffline: true }));
      else if (!wasConnected) void dispatch(probeServer());
      wasConnected = isConnected;
    });
  }, [dispatch, networkMonitor]);

  useEffect(() => {
    if (!isOffline) return;
    const intervalId = setInterval(() => dispatch(probeServer()), OFFLINE_PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isOffline]);
}
