import { and, count, desc, eq, isNotNull, max, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { products } from '../../models/product.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { sliceNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { editProduct } from './productStaff.service.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';

export interface ReleaseTimes {
  earlyAccessFrom: string;
  publicFrom: string;
}

/** The products that share a delivery name. Its times are the earliest of theirs. */
interface DeliverySummary extends ReleaseTimes {
  name: string;
  productCount: number;
  availableQty: number;
}

function selectDeliveries({ database }: AppContext, condition?: SQL): DeliverySummary[] {
  const { deliveryName, stockOnHand, reservedStock, earlyAccessFrom, publicFrom } = products;
  return database
    .select({
      name: sql<string>`${deliveryName}`,
      productCount: count(),
      availableQty: sql<number>`sum(max(0, ${stockOnHand} - ${reservedStock}))`,
      earlyAccessFrom: sql<string>`min(${earlyAccessFrom})`,
      publicFrom: sql<string>`min(${publicFrom})`,
    })
    .from(products)
    .where(and(isNotNull(deliveryName), condition))
    .groupBy(deliveryName)
    .orderBy(desc(max(earlyAccessFrom)), deliveryName)
    .all();
}

export function searchDeliveries(
  context: AppContext,
  { search, pageNumber }: ListQuery,
): NumberedPage<DeliverySummary> {
  const isMatch = createSearchCondition(context.database, [products.deliveryName], search);
  return sliceNumberedPage(pageNumber, selectDeliveries(context, isMatch));
}

export function requireDelivery(context: AppContext, name: string): DeliverySummary {
  const [delivery] = selectDeliveries(context, eq(products.deliveryName, name));
  if (!delivery) throw new ApiError(404, 'DELIVERY_NOT_FOUND', 'We could not find that delivery.');
  return delivery;
}

/** Sets the times of every product in the delivery. */
export function rescheduleDelivery(context: AppContext, name: string, times: ReleaseTimes): void {
  const { database } = context;
  runTransaction(database, () => {
    const isInDelivery = eq(products.deliveryName, name);
    const rows = database.select({ id: products.id }).from(products).where(isInDelivery).all();
    for (const { id } of rows) editProduct(context, id, times);
  });
}
