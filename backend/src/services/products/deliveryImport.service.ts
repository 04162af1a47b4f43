import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { getSearchKey } from '../../utils/searchText.ts';
import { LATE_EARLY_ACCESS_MESSAGE } from '../../validators/productStaff.validator.ts';
import { indexCrystalsByName } from '../guide/crystalStaff.service.ts';
import type { ReleaseTimes } from './deliveryStaff.service.ts';
import { findProduct, writeProduct } from './product.service.ts';
import { editProduct } from './productStaff.service.ts';

/** One row of a delivery file. A blank cell is null. */
export interface DeliveryValues {
  code: string;
  title: string;
  priceMinor: number;
  stock: number;
  crystalName: string | null;
  description: string | null;
  deliveryName: string | null;
  earlyAccessFrom: string | null;
  publicFrom: string | null;
}

export type DeliveryField = keyof DeliveryValues;

interface DeliveryRow {
  rowNumber: number;
  values: DeliveryValues;
}

export interface RowError {
  rowNumber: number;
  /** Null if the whole row is at fault. */
  field: DeliveryField | null;
  message: string;
}

export interface ParsedDelivery {
  /** Only the rows whose cells are all valid. */
  rows: DeliveryRow[];
  errors: RowError[];
}

const DETAIL_FIELDS = [
  'title',
  'priceMinor',
  'crystalId',
  'description',
  'deliveryName',
  'earlyAccessFrom',
  'publicFrom',
] as const;

type ProductDetails = Pick<ProductRow, (typeof DETAIL_FIELDS)[number]>;

interface PlannedRow extends DeliveryRow {
  action: 'create' | 'update' | 'skip';
  details: ProductDetails;
  storedProduct: ProductRow | undefined;
  changedFields: (keyof ProductDetails)[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  errors: RowError[];
  rowCounts: Record<PlannedRow['action'], number>;
}

/** A spreadsheet drops leading zeros, so "007" and "7" must not become two products. */
function getCodeKey(code: string): string {
  return code.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

function createProductFinder(context: AppContext): (code: string) => ProductRow | undefined {
  const rows = context.database.select({ id: products.id }).from(products).all();
  const idsByCodeKey = new Map(rows.map(({ id }) => [getCodeKey(id), id]));
  return (code) => {
    const similarId = idsByCodeKey.get(getCodeKey(code));
    return similarId ? (findProduct(context, code) ?? findProduct(context, similarId)) : undefined;
  };
}

function getReleaseTimes(values: DeliveryValues, defaults: ReleaseTimes): ReleaseTimes {
  const publicFrom = values.publicFrom ?? defaults.publicFrom;
  const hasEarlyAccess = defaults.earlyAccessFrom < defaults.publicFrom;
  const defaultEarlyAccessFrom = hasEarlyAccess ? defaults.earlyAccessFrom : publicFrom;
  return { publicFrom, earlyAccessFrom: values.earlyAccessFrom ?? defaultEarlyAccessFrom };
}

/** A blank cell keeps the stored value. A new product without times is public from `now`. */
function planRow(
  row: DeliveryRow,
  storedProduct: ProductRow | undefined,
  crystalId: string | undefined,
  now: string,
): PlannedRow {
  const { values } = row;
  const details: ProductDetails = {
    title: values.title,
    priceMinor: values.priceMinor,
    crystalId: crystalId ?? storedProduct?.crystalId ?? null,
    description: values.description ?? storedProduct?.description ?? '',
    deliveryName: values.deliveryName ?? storedProduct?.deliveryName ?? null,
    ...getReleaseTimes(values, storedProduct ?? { earlyAccessFrom: now, publicFrom: now }),
  };
  const plannedRow = { ...row, details, storedProduct };
  if (!storedProduct) return { ...plannedRow, action: 'create', changedFields: [] };
  const changedFields = DETAIL_FIELDS.filter((field) => details[field] !== storedProduct[field]);
  return { ...plannedRow, action: changedFields.length > 0 ? 'update' : 'skip', changedFields };
}

function findRowError({ rowNumber, values, details, storedProduct }: PlannedRow): RowError | null {
  if (storedProduct && storedProduct.id.toLowerCase() !== values.code.toLowerCase()) {
    const message = `${storedProduct.title} has the code ${storedProduct.id}. Write it exactly like that, or use a different code`;
    return { rowNumber, field: 'code', message };
  }
  if (!storedProduct && values.earlyAccessFrom && !values.publicFrom) {
    return { rowNumber, field: 'publicFrom', message: 'Enter when early access ends' };
  }
  if (details.earlyAccessFrom > details.publicFrom) {
    return { rowNumber, field: 'earlyAccessFrom', message: LATE_EARLY_ACCESS_MESSAGE };
  }
  return null;
}

function listRepeatedCodeErrors(rows: DeliveryRow[]): RowError[] {
  const rowNumbersByCodeKey = new Map<string, number>();
  return rows.flatMap(({ rowNumber, values }) => {
    const codeKey = getCodeKey(values.code);
    const earlierRowNumber = rowNumbersByCodeKey.get(codeKey);
    rowNumbersByCodeKey.set(codeKey, rowNumber);
    if (!earlierRowNumber) return [];
    const message = `Row ${earlierRowNumber} has the same code. Give each piece its own, or merge the rows`;
    return { rowNumber, field: 'code', message };
  });
}

/** Returns what `importDelivery` would do, and writes nothing. */
export function planDeliveryImport(context: AppContext, delivery: ParsedDelivery): ImportPlan {
  const now = context.getNow().toISOString();
  const findStoredProduct = createProductFinder(context);
  const crystalsByName = indexCrystalsByName(context);
  const errors = [...delivery.errors, ...listRepeatedCodeErrors(delivery.rows)];
  const plan: ImportPlan = { rows: [], errors, rowCounts: { create: 0, update: 0, skip: 0 } };

  for (const row of delivery.rows) {
    const { code, crystalName } = row.values;
    const crystal = crystalsByName.get(getSearchKey(crystalName ?? ''));
    if (crystalName && !crystal) {
      const message = 'Use the stone’s name in the guide, or leave this blank';
      errors.push({ rowNumber: row.rowNumber, field: 'crystalName', message });
    }
    const plannedRow = planRow(row, findStoredProduct(code), crystal?.id, now);
    const rowError = findRowError(plannedRow);
    if (rowError) errors.push(rowError);
    plan.rows.push(plannedRow);
    plan.rowCounts[plannedRow.action] += 1;
  }
  errors.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}

/**
 * Imports every row, or none if any has an error. Stock is set only for a new code, so a repeated
 * import neither adds stock nor undoes a sale.
 */
export function importDelivery(context: AppContext, delivery: ParsedDelivery): ImportPlan {
  return runTransaction(context.database, () => {
    const plan = planDeliveryImport(context, delivery);
    if (plan.errors.length > 0) {
      const message = 'Some rows need fixing, so nothing was imported. Preview the file again.';
      throw new ApiError(400, 'INVALID_DELIVERY_ROWS', message);
    }
    const now = context.getNow().toISOString();
    for (const { action, values, details, storedProduct } of plan.rows) {
      if (action === 'skip') continue;
      if (storedProduct) editProduct(context, storedProduct.id, details);
      else writeProduct(context, { ...details, id: values.code, stock: values.stock }, now);
    }
    return plan;
  });
}
