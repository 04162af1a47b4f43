import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoCreditList } from '@/components/guide/credits/PhotoCreditList';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';

export default function PhotoCreditsScreen(): ReactNode {
  const { crystalId } = useLocalSearchParams<{ crystalId?: string }>();
  return (
    <Screen>
      <NavigationBar title="Photo credits" />
      <CatalogueGate skeleton={<ListSkeleton />}>
        <OfflineBanner className="mx-gutter mb-3" />
        <PhotoCreditList crystalId={crystalId} />
      </CatalogueGate>
    </Screen>
  );
}
