import { stripVTControlCharacters } from 'node:util';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../../../utils/ApiError.ts';
import { formatNumber } from '../../rendering/filters.ts';
import { findDeliveryField } from './deliveryColumns.ts';

export const MAX_DELIVERY_ROW_COUNT = 5000;

const HEADER_SEARCH_ROW_COUNT = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
} satisfies Options;

export interface TableRow {
  /** As a spreadsheet shows it: it starts at 1, and counts title rows and blank rows. */
  rowNumber: number;
  cells: string[];
}

interface DeliveryTable {
  header: TableRow;
  rows: TableRow[];
}

export function rejectDeliveryFile(message: string): never {
  throw new ApiError(400, 'INVALID_DELIVERY_FILE', message);
}

function rejectMissingHeader(): never {
  rejectDeliveryFile(
    'We could not find the headings Code, Title, Price and Stock. Add them above your pieces, and save the file as “CSV UTF-8”.',
  );
}

function rejectTooManyRows(): never {
  rejectDeliveryFile(
    `This file has more than ${formatNumber(MAX_DELIVERY_ROW_COUNT)} rows. Split it into smaller files.`,
  );
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    rejectDeliveryFile(
      'This file isn’t saved as UTF-8 text, so we can’t read signs such as £. In your spreadsheet, save it as “CSV UTF-8” and choose it again.',
    );
  }
}

/** Removes the invisible differences that pasting into a spreadsheet leaves. */
function normalizeCell(cell: string): string {
  return stripVTControlCharacters(cell)
    .replaceAll('\0', '')
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** Returns the first of `candidates` that has the most known headings. */
function selectHeader<Row extends { cells: string[] }>(candidates: Row[]): Row {
  const headingCounts = candidates.map(({ cells }) => cells.filter(findDeliveryField).length);
  const maxHeadingCount = Math.max(0, ...headingCounts);
  if (maxHeadingCount === 0) rejectMissingHeader();
  return candidates[headingCounts.indexOf(maxHeadingCount)]!;
}

/** Quoting is off here, because a quoted cell is a syntax error under the wrong delimiter. */
function findDelimiter(text: string): string {
  const options = { ...CSV_OPTIONS, quote: false, to: HEADER_SEARCH_ROW_COUNT };
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, { ...options, delimiter }).map((cells) => ({ delimiter, cells })),
  );
  return selectHeader(candidates).delimiter;
}

/** Omits blank rows, and stops reading a file that is over the row limit. */
function parseRows(text: string): TableRow[] {
  const rows: TableRow[] = [];
  const collectRow = (record: string[], { records: rowNumber }: { records: number }): null => {
    const cells = record.map(normalizeCell);
    if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    if (rows.length > MAX_DELIVERY_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) rejectTooManyRows();
    return null;
  };
  try {
    parse(text, { ...CSV_OPTIONS, delimiter: findDelimiter(text), on_record: collectRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    rejectDeliveryFile(
      `Row ${Number(error.records) + 1} has a stray quotation mark ("). Remove it, or save the file again from a spreadsheet.`,
    );
  }
  return rows;
}

/** Reads the header and the rows below it. Throws an ApiError if the whole file is unusable. */
export function readDeliveryTable(bytes: Buffer): DeliveryTable {
  const allRows = parseRows(decodeText(bytes));
  const header = selectHeader(allRows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const rows = allRows.filter(
    ({ rowNumber, cells }) => rowNumber > header.rowNumber && cells.join() !== header.cells.join(),
  );
  if (rows.length > MAX_DELIVERY_ROW_COUNT) rejectTooManyRows();
  if (rows.length === 0) rejectDeliveryFile('There are no pieces below the headings in this file.');
  return { header, rows };
}
