import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemActionBar } from '@/components/collection/detail/ItemActionBar';
import { ItemDetail } from '@/components/collection/detail/ItemDetail';
import { MissingItemScreen } from '@/components/collection/detail/MissingItemScreen';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCollectionEntry } from '@/store/collection/collectionSlice';

export default function CollectionItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useAppSelector((state) => selectCollectionEntry(state, id));

  if (!entry) return <MissingItemScreen />;

  return (
    <Screen isFullBleed>
      <ItemDetail entry={entry} />
      <ItemActionBar entry={entry} />
    </Screen>
  );
}
