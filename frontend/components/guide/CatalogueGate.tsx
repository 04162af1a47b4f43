import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCatalogueRefreshError, selectIsCatalogueLoaded } from '@/store/guide/catalogueSlice';
import { refreshCatalogue } from '@/store/guide/catalogueThunks';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { FirstLaunchOfflineState } from './FirstLaunchOfflineState';

interface CatalogueGateProps {
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the catalogue is on the device; until then, `skeleton` or a retry. */
export function CatalogueGate({ skeleton, children }: CatalogueGateProps): ReactNode {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsCatalogueLoaded);
  const isOffline = useAppSelector(selectIsOffline);
  const error = useAppSelector(selectCatalogueRefreshError);

  if (isLoaded) return children;
  if (isOffline) return <FirstLaunchOfflineState />;
  return (
    <ScrollContent>
      {error ? (
        <ErrorState
          title="We couldn’t download the guide"
          error={error}
          onRetry={() => dispatch(refreshCatalogue())}
        />
      ) : (
        skeleton
      )}
    </ScrollContent>
  );
}
