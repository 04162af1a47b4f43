import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { CrystalSkeleton } from './CrystalSkeleton';

/** Replaces a crystal's screen while the catalogue is loading, has failed to load or lacks its id. */
export function MissingCrystalScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <NavigationBar title="Crystal guide" />
      <CatalogueGate skeleton={<CrystalSkeleton />}>
        <ScrollContent>
          <EmptyState
            icon={SearchX}
            title="We can’t find that crystal"
            message="It may be listed under another name. Try searching the guide."
          >
            <Button label="Go to the guide" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        </ScrollContent>
      </CatalogueGate>
    </Screen>
  );
}
