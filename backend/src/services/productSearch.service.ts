import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../config/context.ts';
import { memoizeByDatabase } from '../config/database.ts';
import { products, productSearchPrefixes, type ProductRow } from '../models/product.model.ts';
import { createPlaceholders } from '../utils/placeholders.ts';
import { splitSearchWords } from '../utils/searchText.ts';

/** Indexing only these prefix lengths keeps the index to four rows a word. */
const PREFIX_LENGTHS = [1, 2, 4, 8];

export interface ProductSearch {
  /** Selects candidates from the search index. */
  prefix: string;
  /** A candidate matches if its `searchText` contains every one. */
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
    .prepare(),
}));

/** A prefix runs on into the following words, so that "rosequartz" finds "Rose quartz". */
function listPrefixes(words: string[]): string[] {
  return words.flatMap((_word, index) => {
    const remainingText = words.slice(index).join('');
    return PREFIX_LENGTHS.map((length) => remainingText.slice(0, length));
  });
}

/** Makes `product` searchable by its title, crystal and delivery name. */
export function indexProduct(context: AppContext, product: ProductRow): void {
  const { id: productId, title, crystalId, deliveryName, earlyAccessFrom } = product;
  const words = splitSearchWords([title, crystalId, deliveryName].join(' '));
  const statements = getStatements(context.database);
  statements.updateSearchText.run({ productId, searchText: words.join('') });
  statements.deletePrefixes.run({ productId });
  for (const prefix of new Set(listPrefixes(words))) {
    statements.insertPrefix.run({ prefix, earlyAccessFrom, productId });
  }
}

function removePluralSuffix(word: string): string {
  return word.length > 3 ? word.replace(/s$/, '') : word;
}

/** Returns null if `query` contains no word. */
export function parseProductSearch(query: string): ProductSearch | null {
  const words = splitSearchWords(query).map(removePluralSuffix);
  const [firstWord] = words;
  if (!firstWord) return null;
  const prefixLength = PREFIX_LENGTHS.findLast((length) => length <= firstWord.length);
  return { prefix: firstWord.slice(0, prefixLength), words };
}
