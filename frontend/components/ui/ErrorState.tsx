import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { convertToApiError, UNREACHABLE_ERROR } from '@/api/apiError';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Names what failed, for example "We couldn’t load your orders". */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const { refreshing, onRefresh } = usePullToRefresh(onRetry);
  const { code, message } = convertToApiError(error);
  return (
    <EmptyState
      icon={code === UNREACHABLE_ERROR.code ? WifiOff : CloudAlert}
      title={title}
      message={message}
    >
      <Button label="Try again" isLoading={refreshing} onPress={onRefresh} />
    </EmptyState>
  );
}
