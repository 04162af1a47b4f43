import { millisecondsInWeek } from 'date-fns/constants';
import { eq, gte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { challenges, type ScheduledChallenge } from '../../models/challenge.model.ts';
import { readContentFile } from '../../utils/contentFiles.ts';
import type { ShopWeek } from '../../utils/shopTime.ts';
import {
  challengeContentSchema,
  type Challenge,
  type ChallengeContent,
} from '../../validators/challenge.validator.ts';
import { assertWeekNotClosed, getCurrentWeek } from './week.service.ts';

const getChallengeQuery = memoizeByDatabase((database) => {
  const { title, description, goal, weekKey } = challenges;
  return database
    .select({ title, description, goal })
    .from(challenges)
    .where(eq(weekKey, sql.placeholder('weekKey')))
    .prepare();
});

export function readChallengeFile(): ChallengeContent[] {
  return readContentFile('games/challenges.json', challengeContentSchema.array());
}

/** Stores the launch challenge of `week`, so that a release during the week does not replace it. */
function createLaunchChallenge(context: AppContext, week: ShopWeek): ChallengeContent {
  const launchChallenges = readChallengeFile();
  const weeksSinceEpoch = Math.floor(Date.parse(week.firstDate) / millisecondsInWeek);
  const content = launchChallenges[weeksSinceEpoch % launchChallenges.length];
  if (!content) throw new Error('content/games/challenges.json must list at least 1 challenge');
  context.database
    .insert(challenges)
    .values({ ...content, weekKey: week.weekKey })
    .run();
  return content;
}

/** Returns the current week's challenge, taking one from launch content if staff published none. */
export function ensureCurrentChallenge(context: AppContext): Challenge {
  const week = getCurrentWeek(context);
  const content = getChallengeQuery(context.database).get({ weekKey: week.weekKey });
  return { week, ...(content ?? createLaunchChallenge(context, week)) };
}

/** Lists the stored challenges of the current and later weeks. */
export function listScheduledChallenges(context: AppContext): ScheduledChallenge[] {
  const isOpen = gte(challenges.weekKey, getCurrentWeek(context).weekKey);
  return context.database.select().from(challenges).where(isOpen).orderBy(challenges.weekKey).all();
}

/** Sets a week's challenge. It earns no points, so replacing the current one changes no score. */
export function scheduleChallenge(context: AppContext, challenge: ScheduledChallenge): void {
  assertWeekNotClosed(context, challenge.weekKey);
  context.database
    .insert(challenges)
    .values(challenge)
    .onConflictDoUpdate({ target: challenges.weekKey, set: challenge })
    .run();
}

/** Returns `weekKey` to the rotation of launch challenges. */
export function unscheduleChallenge(context: AppContext, weekKey: string): void {
  assertWeekNotClosed(context, weekKey);
  context.database.delete(challenges).where(eq(challenges.weekKey, weekKey)).run();
}
