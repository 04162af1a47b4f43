import { eq, gte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import type { ProductRow } from '../../models/product.model.ts';
import { weeklyPrizes, type WeeklyPrize } from '../../models/quizSchedule.model.ts';
import { requireProduct } from '../products/product.service.ts';
import { assertWeekNotClosed, getCurrentWeek } from './week.service.ts';

const getWeeklyPrizeQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(weeklyPrizes)
    .where(eq(weeklyPrizes.weekKey, sql.placeholder('weekKey')))
    .prepare(),
);

export function findWeeklyPrizeProduct(context: AppContext, weekKey: string): ProductRow | null {
  const productId = getWeeklyPrizeQuery(context.database).get({ weekKey })?.productId;
  return productId ? requireProduct(context, productId) : null;
}

/** Lists the prizes that staff have set for the current and later weeks. */
export function listWeeklyPrizes(context: AppContext): WeeklyPrize[] {
  const isOpen = gte(weeklyPrizes.weekKey, getCurrentWeek(context).weekKey);
  return context.database
    .select()
    .from(weeklyPrizes)
    .where(isOpen)
    .orderBy(weeklyPrizes.weekKey)
    .all();
}

/** Sets or clears the product that a week's winner receives. Stock is reserved only at the draw. */
export function setWeeklyPrize(context: AppContext, prize: WeeklyPrize): void {
  assertWeekNotClosed(context, prize.weekKey);
  if (prize.productId !== null) requireProduct(context, prize.productId);
  context.database
    .insert(weeklyPrizes)
    .values(prize)
    .onConflictDoUpdate({ target: weeklyPrizes.weekKey, set: prize })
    .run();
}
