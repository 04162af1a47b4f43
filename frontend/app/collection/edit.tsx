import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingItemScreen } from '@/components/collection/detail/MissingItemScreen';
import { ItemForm } from '@/components/collection/form/ItemForm';
import { Screen } from '@/components/ui/Screen';
import { useInitialDraft } from '@/hooks/useInitialDraft';
import { parsePrefillParams } from '@/utils/collection/itemForm';

/**
 * Edits the item or draft `id`. Without one it adds an item, prefilled from `crystalId`,
 * `customName`, `acquiredOn` and `pricePaidMinor`.
 */
export default function CollectionEditScreen(): ReactNode {
  const { id = '', ...prefillParams } = useLocalSearchParams<{ id?: string }>();
  const { draft, isNewItem } = useInitialDraft(id, parsePrefillParams(prefillParams));

  if (!draft) return <MissingItemScreen />;

  return (
    <Screen>
      <ItemForm draft={draft} isNewItem={isNewItem} />
    </Screen>
  );
}
