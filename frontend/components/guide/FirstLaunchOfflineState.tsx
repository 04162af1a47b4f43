import type { ReactNode } from 'react';
import { UNREACHABLE_ERROR, type ApiError } from '@/api/apiError';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { refreshCatalogueManually } from '@/store/guide/catalogueThunks';

const FIRST_DOWNLOAD_ERROR: ApiError = {
  ...UNREACHABLE_ERROR,
  message: 'It only needs to download once. After that it works anywhere, even with no signal.',
};

export function FirstLaunchOfflineState(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ScrollContent>
      <ErrorState
        title="Connect to get the guide"
        error={FIRST_DOWNLOAD_ERROR}
        onRetry={() => dispatch(refreshCatalogueManually())}
      />
    </ScrollContent>
  );
}
