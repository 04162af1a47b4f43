import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { StartupGate } from '@/components/shell/StartupGate';

// Puts the tabs beneath a deep-linked screen, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Sorry about that. Everything you’ve saved is still here."
      onRetry={retry}
    />
  );
}

export default function RootLayout(): ReactNode {
  return (
    <StartupGate>
      <RootNavigator />
    </StartupGate>
  );
}
