import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MissingItemScreen } from '@/components/collection/detail/MissingItemScreen';
import { ItemForm } from '@/components/collection/form/ItemForm';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { generateUuid } from '@/services/uuid';
import { selectCollectionEntry } from '@/store/collection/collectionSlice';
import { selectRecoveredDraft } from '@/store/collection/draftSlice';
import { getItemFields } from '@/utils/collection/itemChanges';
import { createItemDraft, parsePrefillParams } from '@/utils/collection/itemForm';

/**
 * Edits the item or draft `id`. Without one it adds an item, prefilled from `crystalId`,
 * `customName`, `acquiredOn` and `pricePaidMinor`.
 */
export default function CollectionEditScreen(): ReactNode {
  const { id = '', ...prefillParams } = useLocalSearchParams<{ id?: string }>();
  const item = useAppSelector((state) => selectCollectionEntry(state, id)?.item);
  const recoveredDraft = useAppSelector((state) => selectRecoveredDraft(state, id));
  // Fixed when the screen opens, so that a restore cannot replace what the user is typing.
  const [isNewItem] = useState(item === undefined);
  const [draft] = useState(() => {
    if (id === '') return createItemDraft(generateUuid(), parsePrefillParams(prefillParams));
    return recoveredDraft ?? (item && createItemDraft(id, getItemFields(item)));
  });

  if (!draft) return <MissingItemScreen />;

  return (
    <Screen>
      <ItemForm draft={draft} isNewItem={isNewItem} />
    </Screen>
  );
}
