import { format } from 'date-fns/format';
import type { Crystal } from '@/api/generated/endpoints';
import type { CollectionItem, ItemFields } from '@/types/collection';
import { parseLocalDate } from '@/utils/localDate';
import { normalizeSearchText } from '@/utils/searchText';

/** An item with its guide entry and display name. */
export interface CollectionEntry {
  item: CollectionItem;
  crystal: Crystal | undefined;
  name: string;
}

interface CollectionSummary {
  itemCount: number;
  kindCount: number;
  totalPaidMinor: number;
}

/** Derives the name from `crystalId` while the guide is not downloaded or lacks the entry. */
export function getCrystalName(crystalId: string, crystal: Crystal | undefined): string {
  return crystal?.name ?? crystalId.charAt(0).toUpperCase() + crystalId.slice(1).replace(/-/g, ' ');
}

function getItemName(
  { customName, crystalId }: Pick<ItemFields, 'customName' | 'crystalId'>,
  crystal: Crystal | undefined,
): string {
  return customName.trim() || (crystalId ? getCrystalName(crystalId, crystal) : 'Unnamed crystal');
}

export function createCollectionEntry(
  item: CollectionItem,
  crystalsById: ReadonlyMap<string, Crystal>,
): CollectionEntry {
  const crystal = item.crystalId === null ? undefined : crystalsById.get(item.crystalId);
  return { item, crystal, name: getItemName(item, crystal) };
}

/** Returns the line under a name in the grid: "Agate · May 2026", or else the notes. */
export function formatEntryCaption({ item, crystal, name }: CollectionEntry): string {
  const isKindInName = normalizeSearchText(name).includes(normalizeSearchText(crystal?.name ?? ''));
  const details = [
    isKindInName ? null : crystal?.name,
    item.acquiredOn &&
      format(parseLocalDate(item.acquiredOn), isKindInName ? 'MMMM yyyy' : 'MMM yyyy'),
  ];
  return (
    details.filter(Boolean).join(' · ') ||
    item.notes ||
    `Added ${format(item.createdAt, 'MMM yyyy')}`
  );
}

/** An item's kind is its guide entry, or its name if it links to none. */
export function summarizeCollection(items: CollectionItem[]): CollectionSummary {
  const kinds = new Set(
    items.map((item) => normalizeSearchText(item.crystalId ?? item.customName)),
  );
  return {
    itemCount: items.length,
    kindCount: kinds.size,
    totalPaidMinor: items.reduce((total, item) => total + (item.pricePaidMinor ?? 0), 0),
  };
}
