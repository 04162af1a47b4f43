import { useState } from 'react';
import { generateUuid } from '@/services/uuid';
import { selectCollectionEntry } from '@/store/collection/collectionSlice';
import { selectRecoveredDraft } from '@/store/collection/draftSlice';
import type { ItemDraft, ItemFields } from '@/types/collection';
import { getItemFields } from '@/utils/collection/itemChanges';
import { createItemDraft } from '@/utils/collection/itemForm';
import { useAppSelector } from './useAppStore';

interface InitialDraft {
  /** Undefined if `itemId` names neither an item nor a recovered draft. */
  draft: ItemDraft | undefined;
  isNewItem: boolean;
}

/**
 * Returns the draft of `itemId`, or a new one from `prefilledFields` if `itemId` is empty.
 * The result is fixed on mount, so that a restore cannot replace what the user is typing.
 */
export function useInitialDraft(itemId: string, prefilledFields: ItemFields): InitialDraft {
  const item = useAppSelector((state) => selectCollectionEntry(state, itemId)?.item);
  const recoveredDraft = useAppSelector((state) => selectRecoveredDraft(state, itemId));
  const [isNewItem] = useState(item === undefined);
  const [draft] = useState(() => {
    if (itemId === '') return createItemDraft(generateUuid(), prefilledFields);
    return recoveredDraft ?? (item && createItemDraft(itemId, getItemFields(item)));
  });
  return { draft, isNewItem };
}
