import type { BasketLine, Product } from '@/api/generated/endpoints';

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
