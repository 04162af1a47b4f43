import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectStartupStatus } from '@/store/lifecycleSlice';
import { startApp } from '@/store/startup';
import { FailureScreen } from './FailureScreen';

const FONTS = { Fraunces_600SemiBold, Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

interface StartupGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until fonts and stored state have loaded. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
  const dispatch = useAppDispatch();
  const startupStatus = useAppSelector(selectStartupStatus);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = startupStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (startupStatus === 'failed') {
    return (
      <FailureScreen
        title="We couldn’t open your saved data"
        message="Nothing has been deleted. Check that your phone has free space and that Fernstone is up to date."
        onRetry={() => dispatch(startApp())}
      />
    );
  }
  return children;
}
