import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { getCrystalName, type CollectionEntry } from './collectionEntries';
import { formatPriceInput } from './priceInput';

const COLUMN_NAMES = ['Name', 'Crystal', 'Acquired', 'Price paid (£)', 'Photos', 'Notes'];

const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@＝＋－＠])/;
/** Text such as "007" or "3/4", which a spreadsheet would turn into a number or a date. */
const NUMERIC_TEXT_PATTERN = /^[£(.]?\d[\d\s.,:/%)e-]*$/i;
const MONTH_PATTERN =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(r?uary|ch|il|e|y|ust|ober|ember)?\b/i;

// Papa Parse's escapeFormulae option applies to every column, so it would mark dates and prices too.
function escapeUserText(text: string): string {
  // A spreadsheet reads a month's name as its number, which makes "May 2026" a date.
  const isNumeric = /\d/.test(text) && NUMERIC_TEXT_PATTERN.test(text.replace(MONTH_PATTERN, '1'));
  return FORMULA_PATTERN.test(text) || isNumeric ? `'${text}` : text;
}

export function createCollectionCsv(entries: CollectionEntry[]): string {
  const rows = entries.map(({ item, crystal, name }) => [
    escapeUserText(name),
    item.crystalId ? escapeUserText(getCrystalName(item.crystalId, crystal)) : '',
    item.acquiredOn ?? '',
    formatPriceInput(item.pricePaidMinor),
    item.photoIds.length,
    escapeUserText(item.notes),
  ]);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return BYTE_ORDER_MARK + unparse([COLUMN_NAMES, ...rows], { quotes: true });
}
