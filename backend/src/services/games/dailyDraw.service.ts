import { and, desc, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { dailyDraws } from '../../models/dailyDraw.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import {
  addCalendarDays,
  getEarliestLocalDate,
  getLatestLocalDate,
} from '../../utils/calendarDate.ts';
import { mergeAnswers } from '../../utils/drawAnswer.ts';
import { createPageLimit, slicePage } from '../../utils/pagination.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import type { Page } from '../../validators/common.validator.ts';
import type {
  DailyDraw,
  DailyDrawSyncResult,
  DailyDrawUpload,
} from '../../validators/dailyDraw.validator.ts';
import { awardDueStreakPrize, recordStreakMilestones } from './streakPrize.service.ts';

const PAGE_SIZE = 100;
const MAX_DATE = '9999-12-31';

const getStatements = memoizeByDatabase((database) => {
  const { customerId, isOnTime, ...drawColumns } = getTableColumns(dailyDraws);
  const isCustomer = eq(customerId, sql.placeholder('customerId'));
  const date = sql.placeholder('date');
  return {
    selectByDate: database
      .select(drawColumns)
      .from(dailyDraws)
      .where(and(isCustomer, eq(dailyDraws.date, date)))
      .prepare(),
    selectBeforeDate: database
      .select(drawColumns)
      .from(dailyDraws)
      .where(and(isCustomer, lt(dailyDraws.date, date)))
      .orderBy(desc(dailyDraws.date))
      .limit(createPageLimit(PAGE_SIZE))
      .prepare(),
    selectFromDate: database
      .select(drawColumns)
      .from(dailyDraws)
      .where(and(isCustomer, gte(dailyDraws.date, date)))
      .orderBy(dailyDraws.date)
      .prepare(),
    updateStreak: database
      .update(dailyDraws)
      .set(createPlaceholders('streakAfter'))
      .where(and(isCustomer, eq(dailyDraws.date, date)))
      .prepare(),
  };
});

/** Lists the draws before the date `cursor`, newest first. */
export function listDailyDraws(
  context: AppContext,
  customerId: string,
  cursor: string = MAX_DATE,
): Page<DailyDraw> {
  const draws = getStatements(context.database).selectBeforeDate.all({ customerId, date: cursor });
  return slicePage(draws, PAGE_SIZE, (draw) => draw.date);
}

function assertDateHasBegun(date: string, now: Date): void {
  if (date <= getLatestLocalDate(now)) return;
  const message = 'That card is dated in the future. Please check the date on your phone.';
  throw new ApiError(400, 'DRAW_DATE_IN_FUTURE', message);
}

/** Never returns a time after `now`, so a fast clock cannot outrank later edits. */
function getAnswerTimestamp({ answer, answeredAt }: DailyDrawUpload, now: string): string | null {
  if (answeredAt) return answeredAt < now ? answeredAt : now;
  return answer === '' ? null : now;
}

/** The first upload of a date fixes its crystal. */
function mergeDraw(context: AppContext, customerId: string, upload: DailyDrawUpload): void {
  const now = context.getNow();
  const draw = { ...upload, customerId, answeredAt: getAnswerTimestamp(upload, now.toISOString()) };
  const storedDraw = getStatements(context.database).selectByDate.get(draw);
  const { questionId, answer, answeredAt } = storedDraw ? mergeAnswers(storedDraw, draw) : draw;
  context.database
    .insert(dailyDraws)
    .values({ ...draw, isOnTime: draw.date >= getEarliestLocalDate(now) })
    .onConflictDoUpdate({
      target: [dailyDraws.customerId, dailyDraws.date],
      set: { questionId, answer, answeredAt },
    })
    .run();
}

/** Recalculates `streakAfter` for the draws from `date` onwards, and returns them. */
function updateStreaks(context: AppContext, customerId: string, date: string): DailyDraw[] {
  const statements = getStatements(context.database);
  const draws = statements.selectFromDate.all({ customerId, date });
  let previousDraw = statements.selectBeforeDate.get({ customerId, date });
  for (const draw of draws) {
    draw.streakAfter =
      previousDraw?.date === addCalendarDays(draw.date, -1) ? previousDraw.streakAfter + 1 : 1;
    statements.updateStreak.run({ customerId, ...draw });
    previousDraw = draw;
  }
  return draws;
}

function storeDraws(
  context: AppContext,
  customerId: string,
  uploads: DailyDrawUpload[],
): DailyDraw[] {
  const dates = new Set(uploads.map(({ date }) => date).sort());
  const [earliestDate] = dates;
  if (earliestDate === undefined) return [];
  for (const upload of uploads) mergeDraw(context, customerId, upload);
  return updateStreaks(context, customerId, earliestDate).filter(({ date }) => dates.has(date));
}

/** Returns the newest draw, unless the date after it has ended in every time zone. */
function findCurrentStreakEnd(context: AppContext, customerId: string): DailyDraw | undefined {
  const draw = getStatements(context.database).selectBeforeDate.get({ customerId, date: MAX_DATE });
  const isCurrent = draw && addCalendarDays(draw.date, 1) >= getEarliestLocalDate(context.getNow());
  return isCurrent ? draw : undefined;
}

/** Merges `uploads`, which may be empty or repeated, then awards a streak prize if one is due. */
export function syncDailyDraws(
  context: AppContext,
  customerId: string,
  uploads: DailyDrawUpload[],
): DailyDrawSyncResult {
  for (const { date } of uploads) assertDateHasBegun(date, context.getNow());
  return runTransaction(context.database, () => {
    const draws = storeDraws(context, customerId, uploads);
    const lastDraw = findCurrentStreakEnd(context, customerId);
    if (lastDraw) recordStreakMilestones(context, customerId, lastDraw);
    const streakDayCount = lastDraw?.streakAfter ?? 0;
    return { streakDayCount, draws, ...awardDueStreakPrize(context, customerId) };
  });
}
