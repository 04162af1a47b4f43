import { sql } from 'drizzle-orm';
import type { AppContext } from '../config/context.ts';
import { usageCounts } from '../models/usageCount.model.ts';
import { formatShopDate } from '../utils/shopTime.ts';
import type { UsageEventName } from '../validators/usageEvent.validator.ts';

export function incrementUsageCount(context: AppContext, eventName: UsageEventName): void {
  context.database
    .insert(usageCounts)
    .values({ date: formatShopDate(context.getNow()), eventName, eventCount: 1 })
    .onConflictDoUpdate({
      target: [usageCounts.date, usageCounts.eventName],
      set: { eventCount: sql`${usageCounts.eventCount} + 1` },
    })
    .run();
}
