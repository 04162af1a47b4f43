import { desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { products, productSearchPrefixes, type ProductRow } from '../../models/product.model.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import { splitSearchWords } from '../../utils/searchText.ts';

/** Indexing only these prefix lengths keeps the index to four rows a word. */
const PREFIX_LENGTHS = [1, 2, 4, 8];
const MAX_TERM_LENGTH = 24;
const FREQUENCY_SAMPLE_SIZE = 100;

interface ProductSearch {
  /** Selects candidates from the search index. */
  prefix: string;
  /** A candidate matches if each of these starts one of its terms. */
  words: string[];
}

const getStatements = memoizeByDatabase((database) => ({
  updateSearchText: database
    .update(products)
    .set(createPlaceholders('searchText'))
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
  deletePrefixes: database
    .delete(productSearchPrefixes)
    .where(eq(productSearchPrefixes.productId, sql.placeholder('productId')))
    .prepare(),
  insertPrefix: database
    .insert(productSearchPrefixes)
    .values(createPlaceholders('prefix', 'earlyAccessFrom', 'productId'))
    .onConflictDoNothing()
    .prepare(),
  selectSampleEnd: database
    .select({ earlyAccessFrom: productSearchPrefixes.earlyAccessFrom })
    .from(productSearchPrefixes)
    .where(eq(productSearchPrefixes.prefix, sql.placeholder('prefix')))
    .orderBy(desc(productSearchPrefixes.earlyAccessFrom))
    .limit(1)
    .offset(FREQUENCY_SAMPLE_SIZE)
    .prepare(),
}));

/**
 * Returns a term for each word. A term runs on into the following words, so "rosequartz" finds
 * "Rose quartz", and "stone" counts as a word, so "moon stone" finds "Moonstone".
 */
function listSearchTerms(text: string | null): string[] {
  const words = splitSearchWords(text ?? '').flatMap((word) => word.split(/(?=stone)/));
  return words.map((_word, index) => words.slice(index).join('').slice(0, MAX_TERM_LENGTH));
}

/** Makes `product` searchable by its title, crystal and delivery name. */
export function indexProduct(context: AppContext, product: ProductRow): void {
  const { id: productId, title, crystalId, deliveryName, earlyAccessFrom } = product;
  const terms = [title, crystalId, deliveryName].flatMap(listSearchTerms);
  const prefixes = terms.flatMap((term) => PREFIX_LENGTHS.map((length) => term.slice(0, length)));
  const statements = getStatements(context.database);
  statements.updateSearchText.run({ productId, searchText: terms.join(' ') });
  statements.deletePrefixes.run({ productId });
  for (const prefix of new Set(prefixes)) {
    statements.insertPrefix.run({ prefix, earlyAccessFrom, productId });
  }
}

function removePluralSuffix(word: string): string {
  return word.length > 3 ? word.replace(/s$/, '') : word;
}

function getIndexedPrefix(word: string): string {
  const prefixLength = PREFIX_LENGTHS.findLast((length) => length <= word.length);
  return word.slice(0, prefixLength);
}

/** The further back a fixed number of matches reaches, the fewer candidates a prefix has. */
function findRarestPrefix(context: AppContext, prefixes: string[]): string | undefined {
  const { selectSampleEnd } = getStatements(context.database);
  const samples = prefixes.map((prefix) => ({
    prefix,
    oldestTimestamp: selectSampleEnd.get({ prefix })?.earlyAccessFrom ?? '',
  }));
  samples.sort((first, second) => first.oldestTimestamp.localeCompare(second.oldestTimestamp));
  return samples[0]?.prefix;
}

/** Returns null if `query` contains no word. */
export function parseProductSearch(context: AppContext, query: string): ProductSearch | null {
  const words = splitSearchWords(query).map((word) =>
    removePluralSuffix(word).slice(0, MAX_TERM_LENGTH),
  );
  const prefix = findRarestPrefix(context, words.map(getIndexedPrefix));
  return prefix ? { prefix, words } : null;
}
