import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CrystalComparison } from '@/components/guide/detail/CrystalComparison';
import { MissingCrystalScreen } from '@/components/guide/detail/MissingCrystalScreen';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { useCrystal } from '@/hooks/useCrystal';

export default function CrystalComparisonScreen(): ReactNode {
  const { id, similarId } = useLocalSearchParams<{ id: string; similarId: string }>();
  const crystal = useCrystal(id);
  const similarCrystal = useCrystal(similarId);

  if (!crystal || !similarCrystal) return <MissingCrystalScreen />;

  return (
    <Screen>
      <NavigationBar title={`${crystal.name} or ${similarCrystal.name}?`} />
      <CrystalComparison crystal={crystal} similarCrystal={similarCrystal} />
    </Screen>
  );
}
