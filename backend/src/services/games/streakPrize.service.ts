import { addHours } from 'date-fns/addHours';
import { and, eq, gt, isNull, max } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { streakMilestones } from '../../models/dailyDraw.model.ts';
import { addCalendarDays } from '../../utils/calendarDate.ts';
import type { DailyDraw, StreakPrizeOutcome } from '../../validators/dailyDraw.validator.ts';
import type { Prize } from '../../validators/prize.validator.ts';
import { queueCustomerNotification } from '../notifications/notification.service.ts';
import { awardPrize } from '../prizes/prize.service.ts';
import { serializePrize } from '../prizes/prizeList.service.ts';
import { getShopSettings } from '../shopSettings.service.ts';

const MILESTONE_DAY_COUNT = 7;
/** Draw dates come from the device, so this interval is what bounds a forged history. */
const MIN_PRIZE_INTERVAL_HOURS = 6 * 24;

function countMilestonesAfter(context: AppContext, customerId: string, date: string): number {
  const isMatch = and(eq(streakMilestones.customerId, customerId), gt(streakMilestones.date, date));
  return countRows(context.database, streakMilestones, isMatch);
}

/**
 * Records a milestone for each multiple of 7 in the streak that `lastDraw` ends. It compares counts
 * and not dates, because an upload of earlier draws moves every multiple to another date.
 */
export function recordStreakMilestones(
  context: AppContext,
  customerId: string,
  lastDraw: DailyDraw,
): void {
  const firstDate = addCalendarDays(lastDraw.date, 1 - lastDraw.streakAfter);
  const recordedCount = countMilestonesAfter(context, customerId, firstDate);
  const earnedCount = Math.floor(lastDraw.streakAfter / MILESTONE_DAY_COUNT);
  for (let multiple = recordedCount + 1; multiple <= earnedCount; multiple++) {
    const date = addCalendarDays(firstDate, multiple * MILESTONE_DAY_COUNT - 1);
    context.database.insert(streakMilestones).values({ customerId, date }).run();
  }
}

function listDeferredMilestoneIds(context: AppContext, customerId: string): number[] {
  return context.database
    .select({ id: streakMilestones.id })
    .from(streakMilestones)
    .where(and(eq(streakMilestones.customerId, customerId), isNull(streakMilestones.awardedAt)))
    .all()
    .map(({ id }) => id);
}

function getEarliestAwardTime(context: AppContext, customerId: string): Date {
  const lastAwardedAt = context.database
    .select({ awardedAt: max(streakMilestones.awardedAt) })
    .from(streakMilestones)
    .where(eq(streakMilestones.customerId, customerId))
    .get()?.awardedAt;
  return lastAwardedAt ? addHours(lastAwardedAt, MIN_PRIZE_INTERVAL_HOURS) : context.getNow();
}

function awardMilestonePrize(context: AppContext, customerId: string, milestoneId: number): Prize {
  const prize = awardPrize(context, {
    customerId,
    kind: 'streak7',
    productId: getShopSettings(context).streakPrizeProductId,
    idempotencyKey: `streak:${milestoneId}`,
  });
  context.database
    .update(streakMilestones)
    .set({ awardedAt: prize.awardedAt })
    .where(eq(streakMilestones.id, milestoneId))
    .run();
  queueCustomerNotification(context, customerId, {
    kind: 'prize',
    targetId: prize.id,
    title: 'A gift for your streak',
    body: 'Seven cards in a row have earned you a free gift with your next order.',
  });
  return serializePrize(context, prize);
}

/** Awards the prize of one recorded milestone, if one is due. Call it inside a transaction. */
export function awardDueStreakPrize(context: AppContext, customerId: string): StreakPrizeOutcome {
  const milestoneIds = listDeferredMilestoneIds(context, customerId);
  const [milestoneId] = milestoneIds;
  const isDue =
    milestoneId !== undefined && getEarliestAwardTime(context, customerId) <= context.getNow();
  const awardedPrize = isDue ? awardMilestonePrize(context, customerId, milestoneId) : null;
  const deferredPrizeCount = milestoneIds.length - (isDue ? 1 : 0);
  const deferredUntil =
    deferredPrizeCount > 0 ? getEarliestAwardTime(context, customerId).toISOString() : null;
  return { awardedPrize, deferredPrizeCount, deferredUntil };
}
