import { splitSearchWords } from '@/utils/searchText';
import type { CollectionEntry } from './collectionEntries';

export type SortOrder = 'added' | 'name' | 'acquired' | 'price';
type EntryComparator = (first: CollectionEntry, second: CollectionEntry) => number;

const nameCollator = new Intl.Collator('en-GB', { numeric: true, sensitivity: 'base' });

function compareLatestFirst(first: string | null, second: string | null): number {
  if (first === second) return 0;
  return (first ?? '') > (second ?? '') ? -1 : 1;
}

const COMPARATORS: Record<SortOrder, EntryComparator> = {
  added: (first, second) => compareLatestFirst(first.item.createdAt, second.item.createdAt),
  name: (first, second) => nameCollator.compare(first.name, second.name),
  acquired: (first, second) => compareLatestFirst(first.item.acquiredOn, second.item.acquiredOn),
  price: (first, second) => (second.item.pricePaidMinor ?? -1) - (first.item.pricePaidMinor ?? -1),
};

/** Entries without the sorted value come last. Ties put the most recently added first. */
export function sortEntries(entries: CollectionEntry[], sortOrder: SortOrder): CollectionEntry[] {
  return [...entries].sort(
    (first, second) => COMPARATORS[sortOrder](first, second) || COMPARATORS.added(first, second),
  );
}

// Normalising every item's notes again on each keystroke would dominate the search.
const searchTextsByEntry = new WeakMap<CollectionEntry, string>();

function createSearchText({ item, crystal, name }: CollectionEntry): string {
  const texts = [name, item.notes, crystal?.name, ...(crystal?.aliases ?? [])];
  return splitSearchWords(texts.join(' ')).join(' ');
}

function getSearchText(entry: CollectionEntry): string {
  const searchText = searchTextsByEntry.get(entry) ?? createSearchText(entry);
  searchTextsByEntry.set(entry, searchText);
  return searchText;
}

/** Keeps the entries whose name, notes or guide names contain every word of `query`. */
export function searchEntries(entries: CollectionEntry[], query: string): CollectionEntry[] {
  const words = splitSearchWords(query);
  return entries.filter((entry) => words.every((word) => getSearchText(entry).includes(word)));
}
