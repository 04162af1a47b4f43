import type { BasketLine, Product } from '@/api/generated/endpoints';
import { formatFullDate, formatShortWeekdayDate, formatTime } from './dateFormatting';
import { formatMoney } from './money';

export interface ProductAvailability {
  /** The units of the product that the customer is buying. */
  basketQty: number;
  canAdd: boolean;
  /** False if the only units left are reserved for this customer. */
  isSoldOut: boolean;
}

/** An ordinary line is one that the customer chose, as opposed to a prize or a live reservation. */
export function isOrdinaryLine(line: BasketLine): boolean {
  return line.prizeId === null && line.liveReservationId === null;
}

export function sumLineQty(lines: Pick<BasketLine, 'qty'>[]): number {
  return lines.reduce((total, line) => total + line.qty, 0);
}

/** `pendingQty` counts the units whose addition the server has not confirmed. */
export function getProductAvailability(
  product: Pick<Product, 'id' | 'stock'>,
  basketLines: BasketLine[],
  pendingQty: number,
): ProductAvailability {
  const paidLines = basketLines.filter((line) => line.productId === product.id && !line.prizeId);
  const ordinaryLine = paidLines.find(isOrdinaryLine);
  // `product.stock` excludes the units in the customer's own pending order; `maxQty` does not.
  const maxQty = ordinaryLine?.maxQty ?? product.stock;
  return {
    basketQty: sumLineQty(paidLines) + pendingQty,
    canAdd: (ordinaryLine?.qty ?? 0) + pendingQty < maxQty,
    isSoldOut: maxQty === 0 && paidLines.every((line) => line.isSoldOut),
  };
}

/** Returns `lines` with the quantities that the user has requested, less the removed lines. */
export function applyLineEdits(
  lines: BasketLine[],
  qtyByLineId: Record<string, number>,
): BasketLine[] {
  return lines
    .map((line) => ({ ...line, qty: qtyByLineId[line.id] ?? line.qty }))
    .filter((line) => line.qty > 0);
}

/** Describes a line that has more units than can be bought. */
export function getStockWarning({ prizeId, isSoldOut, qty, maxQty }: BasketLine): string | null {
  if (isSoldOut) return prizeId ? 'Out of stock, so not in this order' : 'Sold out';
  return qty > maxQty ? `Only ${maxQty} left` : null;
}

export function getPriceWarning(line: BasketLine): string | null {
  const { previousUnitPriceMinor, unitPriceMinor } = line;
  if (previousUnitPriceMinor === null) return null;
  const direction = unitPriceMinor > previousUnitPriceMinor ? 'up' : 'down';
  return `Price ${direction} from ${formatMoney(previousUnitPriceMinor)}`;
}

export function isQtyAdjustable(line: BasketLine): boolean {
  return isOrdinaryLine(line) && !line.isSoldOut && Math.max(line.qty, line.maxQty) > 1;
}

/** Gives the unit price or scarcity of an ordinary line, and the deadline of any other. */
export function getLineCaption(line: BasketLine): string | null {
  if (isQtyAdjustable(line)) return `${formatMoney(line.unitPriceMinor)} each`;
  if (line.isSoldOut) return null;
  if (line.expiresAt === null) return 'The only one in stock';
  const deadline = new Date(line.expiresAt);
  return line.prizeId
    ? `Use by ${formatFullDate(deadline)}`
    : `Held until ${formatShortWeekdayDate(deadline)}, ${formatTime(deadline)}`;
}
