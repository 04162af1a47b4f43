import type { GameActivity } from '@/types/gameActivity';
import { parseLocalDate } from './localDate';
import { getMoonDay } from './moonCalendar';
import { getStreakLengthsByDate } from './streak';

// Each exported function is a `listProgressTimes` of a BadgeDefinition.

const REAL_OR_FAKE_PASS_SCORE = 8;

type Occurrence = [time: string, value: string | number | null | undefined];

/** Returns the earliest time of each distinct value. A null or undefined value does not count. */
function listFirstTimes(occurrences: Occurrence[]): string[] {
  const timesByValue = new Map<string | number, string>();
  for (const [time, value] of occurrences) {
    if (value === null || value === undefined) continue;
    const earliestTime = timesByValue.get(value);
    if (earliestTime === undefined || time < earliestTime) timesByValue.set(value, time);
  }
  return [...timesByValue.values()];
}

export function listDrawDates({ draws }: GameActivity): string[] {
  return draws.map(({ date }) => date);
}

/** Returns the dates on which the longest streak grew. */
export function listStreakRecordDates(activity: GameActivity): string[] {
  return listFirstTimes([...getStreakLengthsByDate(listDrawDates(activity))]);
}

export function listAnswerTimes({ draws }: GameActivity): string[] {
  return draws
    .filter(({ answer }) => answer !== '')
    .map(({ answeredAt, date }) => answeredAt ?? date);
}

export function listFullMoonDrawDates(activity: GameActivity): string[] {
  return listDrawDates(activity).filter(
    (date) => getMoonDay(parseLocalDate(date)).phase === 'full',
  );
}

export function listViewTimes({ crystalViews }: GameActivity): string[] {
  return crystalViews.map(({ viewedAt }) => viewedAt);
}

export function listSystemViewTimes({ crystalViews, crystalsById }: GameActivity): string[] {
  return listFirstTimes(
    crystalViews.map(({ viewedAt, crystalId }) => [viewedAt, crystalsById.get(crystalId)?.system]),
  );
}

export function listCollectionTimes({ collectionItems }: GameActivity): string[] {
  return collectionItems.map(({ createdAt }) => createdAt);
}

export function listPhotographedItemTimes({ collectionItems }: GameActivity): string[] {
  return collectionItems
    .filter(({ photoIds }) => photoIds.length > 0)
    .map(({ updatedAt }) => updatedAt);
}

/** Counts only each crystal's first colour, because one entry can list most of them. */
export function listCollectedColourTimes({
  collectionItems,
  crystalsById,
}: GameActivity): string[] {
  return listFirstTimes(
    collectionItems.map(({ createdAt, crystalId }) => [
      createdAt,
      crystalId && crystalsById.get(crystalId)?.colours[0],
    ]),
  );
}

export function listWishlistTimes({ wishlistItems }: GameActivity): string[] {
  return wishlistItems.map(({ createdAt }) => createdAt);
}

export function listQuizKindTimes({ quizResults }: GameActivity): string[] {
  return listFirstTimes(quizResults.map(({ finishedAt, kind }) => [finishedAt, kind]));
}

export function listPerfectScoreTimes({ quizResults }: GameActivity): string[] {
  return quizResults
    .filter(({ score, total }) => score === total)
    .map(({ finishedAt }) => finishedAt);
}

export function listRealOrFakePassTimes({ quizResults }: GameActivity): string[] {
  return quizResults
    .filter(({ kind, score }) => kind === 'realOrFake' && (score ?? 0) >= REAL_OR_FAKE_PASS_SCORE)
    .map(({ finishedAt }) => finishedAt);
}

export function listChallengeTimes({ completedChallenges }: GameActivity): string[] {
  return completedChallenges.map(({ completedAt }) => completedAt);
}
