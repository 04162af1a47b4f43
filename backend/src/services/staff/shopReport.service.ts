import { and, count, desc, eq, gte, notExists } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { crystals } from '../../models/crystal.model.ts';
import { products } from '../../models/product.model.ts';
import { stockAlertSubscriptions } from '../../models/stockAlert.model.ts';
import { usageCounts } from '../../models/usageCount.model.ts';
import { addCalendarDays } from '../../utils/calendarDate.ts';
import { formatShopDate } from '../../utils/shopTime.ts';
import type { UsageEventName } from '../../validators/usageEvent.validator.ts';
import { findCrystalThumbnailUrl } from './staffThumbnail.service.ts';
import { isProductInStock } from '../stock/stock.service.ts';

const USAGE_DAY_COUNT = 28;

interface CrystalDemand {
  name: string;
  thumbnailUrl: string | null;
  subscriptionCount: number;
}

export interface DailyUsage {
  date: string;
  eventCount: number;
}

/** Ranks the crystals that have nothing for sale by their stock alert subscriptions. */
export function listOutOfStockDemand(context: AppContext, maxCount: number): CrystalDemand[] {
  const isForSale = and(products.isPublished, isProductInStock);
  const productsForSale = context.database
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.crystalId, crystals.id), isForSale));
  const demand = context.database
    .select({
      crystalId: stockAlertSubscriptions.crystalId,
      subscriptionCount: count().as('subscription_count'),
    })
    .from(stockAlertSubscriptions)
    .groupBy(stockAlertSubscriptions.crystalId)
    .as('demand');
  return context.database
    .select({ content: crystals.content, subscriptionCount: demand.subscriptionCount })
    .from(demand)
    .innerJoin(crystals, eq(crystals.id, demand.crystalId))
    .where(notExists(productsForSale))
    .orderBy(desc(demand.subscriptionCount), crystals.id)
    .limit(maxCount)
    .all()
    .map(({ content: { id, name }, subscriptionCount }) => ({
      name,
      thumbnailUrl: findCrystalThumbnailUrl(context, id),
      subscriptionCount,
    }));
}

/** Returns a count for each of the 28 days up to and including today. */
export function listDailyUsage(context: AppContext, eventName: UsageEventName): DailyUsage[] {
  const firstDate = addCalendarDays(formatShopDate(context.getNow()), 1 - USAGE_DAY_COUNT);
  const rows = context.database
    .select()
    .from(usageCounts)
    .where(and(gte(usageCounts.date, firstDate), eq(usageCounts.eventName, eventName)))
    .all();
  return Array.from({ length: USAGE_DAY_COUNT }, (_value, dayIndex) => {
    const date = addCalendarDays(firstDate, dayIndex);
    return { date, eventCount: rows.find((row) => row.date === date)?.eventCount ?? 0 };
  });
}
