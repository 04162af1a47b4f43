import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WishlistButton } from '@/components/collection/wishlist/WishlistButton';
import { CrystalActionBar } from '@/components/guide/detail/CrystalActionBar';
import { CrystalDetail } from '@/components/guide/detail/CrystalDetail';
import { MissingCrystalScreen } from '@/components/guide/detail/MissingCrystalScreen';
import { Screen } from '@/components/ui/Screen';
import { useCrystal } from '@/hooks/useCrystal';
import { useRecordCrystalView } from '@/hooks/useRecordCrystalView';

export default function CrystalDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const crystal = useCrystal(id);

  useRecordCrystalView(crystal?.id);

  if (!crystal) return <MissingCrystalScreen />;

  return (
    <Screen isFullBleed>
      <CrystalDetail
        key={crystal.id}
        crystal={crystal}
        headerActions={<WishlistButton crystalId={crystal.id} />}
      />
      <CrystalActionBar crystalId={crystal.id} />
    </Screen>
  );
}
