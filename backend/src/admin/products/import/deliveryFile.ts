import type {
  DeliveryField,
  ParsedDelivery,
  RowError,
} from '../../../services/products/deliveryImport.service.ts';
import { parseForm } from '../../forms/formState.ts';
import {
  createDeliveryRowSchema,
  DELIVERY_COLUMNS,
  DELIVERY_FIELDS,
  findDeliveryField,
} from './deliveryColumns.ts';
import { readDeliveryTable, rejectDeliveryFile, type TableRow } from './deliveryTable.ts';

interface DeliveryFile extends ParsedDelivery {
  ignoredHeadings: string[];
  /** Returns the text of the cell that `error` refers to, or of its whole row. */
  getErrorValue: (error: RowError) => string;
}

const EXTRA_CELLS_MESSAGE =
  'This row has more cells than there are headings. Put quotation marks around any value that contains a comma';

function assertHeadingsValid({ rowNumber, cells }: TableRow): void {
  for (const field of DELIVERY_FIELDS) {
    const { heading, isRequired, hint } = DELIVERY_COLUMNS[field];
    const [firstMatch, secondMatch] = cells.filter((cell) => findDeliveryField(cell) === field);
    if (isRequired && !firstMatch) {
      rejectDeliveryFile(`Row ${rowNumber} needs a column headed “${heading}”. ${hint}`);
    }
    if (secondMatch) {
      rejectDeliveryFile(
        `In row ${rowNumber}, “${firstMatch}” and “${secondMatch}” could both be the ${heading} column. Rename or delete one.`,
      );
    }
  }
}

/** Validates each row's cells. Rules that need the database are in `planDeliveryImport`. */
export function parseDeliveryFile(bytes: Buffer): DeliveryFile {
  const { header, rows } = readDeliveryTable(bytes);
  assertHeadingsValid(header);
  const columnFields = header.cells.map(findDeliveryField);
  const getCell = (cells: string[], field: DeliveryField): string =>
    cells[columnFields.indexOf(field)] ?? '';

  const rowSchema = createDeliveryRowSchema();
  const delivery: ParsedDelivery = { rows: [], errors: [] };
  for (const { rowNumber, cells } of rows) {
    if (cells.length > header.cells.length) {
      delivery.errors.push({ rowNumber, field: null, message: EXTRA_CELLS_MESSAGE });
      continue;
    }
    const entries = DELIVERY_FIELDS.map((field) => [field, getCell(cells, field)]);
    const { input, form } = parseForm(rowSchema, Object.fromEntries(entries));
    if (input) delivery.rows.push({ rowNumber, values: input });
    for (const [field, message] of Object.entries(form.fieldErrors)) {
      delivery.errors.push({ rowNumber, field: field as DeliveryField, message });
    }
  }
  return {
    ...delivery,
    ignoredHeadings: header.cells.filter((cell) => cell && !findDeliveryField(cell)),
    getErrorValue: ({ rowNumber, field }) => {
      const { cells } = rows.find((row) => row.rowNumber === rowNumber)!;
      return field ? getCell(cells, field) : cells.join(' | ');
    },
  };
}
