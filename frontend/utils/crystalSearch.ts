import type { Crystal } from '@/api/generated/endpoints';
import { splitSearchWords } from './searchText';
import { createSpellingIndex, findCloseSpellings, type SpellingIndex } from './spellingIndex';

export interface CrystalMatch {
  crystal: Crystal;
  /** The alias that matched, or null if the crystal's own name did. */
  alias: string | null;
}

export interface CrystalSearchResult {
  /** Best first. Equally good matches keep the catalogue's order. */
  matches: CrystalMatch[];
  /** True if no name or alias contains the query, so `matches` are only the closest. */
  isApproximate: boolean;
}

/** One name or alias, normalised. */
interface SearchEntry extends CrystalMatch {
  /** "rosequartz" */
  text: string;
  /** " rose quartz " */
  spacedText: string;
  /** ["rosequartz", "quartz"] */
  wordSuffixes: string[];
}

function createSearchEntry(crystal: Crystal, alias: string | null): SearchEntry {
  const words = splitSearchWords(alias ?? crystal.name);
  return {
    crystal,
    alias,
    text: words.join(''),
    spacedText: ` ${words.join(' ')} `,
    wordSuffixes: words.map((_word, wordIndex) => words.slice(wordIndex).join('')),
  };
}

/** Ranks an entry that contains `queryText`; 0 is the best. */
function getMatchRank({ alias, text, spacedText }: SearchEntry, queryText: string): number {
  const isName = alias === null;
  if (text === queryText) return 0;
  if (isName && text.startsWith(queryText)) return 1;
  if (spacedText.includes(` ${queryText}`)) return isName ? 2 : 3;
  return isName ? 4 : 5;
}

function matchSubstring(entries: SearchEntry[], queryText: string): SearchEntry[] {
  return entries
    .filter((entry) => entry.text.includes(queryText))
    .map((entry) => ({ entry, rank: getMatchRank(entry, queryText) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Matches "quartz, rose" to Rose Quartz. */
function matchWordsInAnyOrder(entries: SearchEntry[], queryWords: string[]): SearchEntry[] {
  return queryWords
    .map((word) => ` ${word}`)
    .reduce(
      (remainingEntries, wordPrefix) =>
        remainingEntries.filter((entry) => entry.spacedText.includes(wordPrefix)),
      entries,
    );
}

/** Matches "raw rose quartz heart" to Rose Quartz, and then to Quartz. */
function matchNamesInQuery(entries: SearchEntry[], queryWords: string[]): SearchEntry[] {
  const spacedQuery = ` ${queryWords.join(' ')} `;
  return entries
    .filter((entry) => spacedQuery.includes(entry.spacedText))
    .sort((first, second) => second.text.length - first.text.length);
}

function createResult(entries: SearchEntry[], isApproximate: boolean): CrystalSearchResult {
  const bestMatches = new Map<Crystal, CrystalMatch>();
  for (const { crystal, alias } of entries) {
    if (!bestMatches.has(crystal)) bestMatches.set(crystal, { crystal, alias });
  }
  return { matches: [...bestMatches.values()], isApproximate };
}

/**
 * Returns a function that matches a query to any part of a name or alias, ignoring case, accents,
 * punctuation and spacing. An empty query matches every crystal.
 */
export function createCrystalMatcher(crystals: Crystal[]): (query: string) => CrystalSearchResult {
  // Each is built by the first query that needs it, so neither delays the launch.
  let entries: SearchEntry[] | undefined;
  let spellingIndex: SpellingIndex | undefined;

  function matchCloseSpellings(allEntries: SearchEntry[], queryText: string): SearchEntry[] {
    spellingIndex ??= createSpellingIndex(allEntries.flatMap((entry) => entry.wordSuffixes));
    return findCloseSpellings(spellingIndex, queryText).flatMap((spelling) =>
      matchSubstring(allEntries, spelling),
    );
  }

  return (query) => {
    const queryWords = splitSearchWords(query);
    const queryText = queryWords.join('');
    if (queryText === '') {
      return {
        matches: crystals.map((crystal) => ({ crystal, alias: null })),
        isApproximate: false,
      };
    }
    entries ??= crystals.flatMap((crystal) =>
      [null, ...crystal.aliases].map((alias) => createSearchEntry(crystal, alias)),
    );

    const substringMatches = matchSubstring(entries, queryText);
    if (substringMatches.length > 0) return createResult(substringMatches, false);
    const wordMatches = matchWordsInAnyOrder(entries, queryWords);
    if (wordMatches.length > 0) return createResult(wordMatches, false);
    return createResult(
      [...matchCloseSpellings(entries, queryText), ...matchNamesInQuery(entries, queryWords)],
      true,
    );
  };
}

/** Like `createCrystalMatcher`, for a caller that needs only the crystals. */
export function createCrystalSearch(crystals: Crystal[]): (query: string) => Crystal[] {
  const matchCrystals = createCrystalMatcher(crystals);
  return (query) => matchCrystals(query).matches.map(({ crystal }) => crystal);
}
