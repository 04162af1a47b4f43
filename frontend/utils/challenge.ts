import type {
  Challenge,
  ChallengeCrystalFilter,
  ChallengeGoal,
  Crystal,
  ShopWeek,
} from '@/api/generated/endpoints';
import type { GameActivity } from '@/types/gameActivity';
import { createRandom } from './random';
import { isDuringWeek } from './shopWeek';

function matchesFilter(crystal: Crystal, { attribute, value }: ChallengeCrystalFilter): boolean {
  const values: string[] = crystal[attribute];
  return values.includes(value);
}

/** Returns the guide entries that match `filter` and were opened during `week`. */
export function listViewedCrystals(
  filter: ChallengeCrystalFilter,
  week: ShopWeek,
  { crystalViews, crystalsById }: GameActivity,
): Crystal[] {
  return crystalViews
    .filter(({ viewedAt }) => isDuringWeek(viewedAt, week))
    .flatMap(({ crystalId }) => crystalsById.get(crystalId) ?? [])
    .filter((crystal) => matchesFilter(crystal, filter));
}

/** Returns the count that the challenge's goal measures. It may exceed `targetCount`. */
export function measureChallenge({ goal, week }: Challenge, activity: GameActivity): number {
  const draws = activity.draws.filter(
    ({ date }) => date >= week.firstDate && date <= week.lastDate,
  );
  const results = activity.quizResults.filter(({ finishedAt }) => isDuringWeek(finishedAt, week));

  switch (goal.type) {
    case 'viewCrystals':
      return listViewedCrystals(goal.filter, week, activity).length;
    case 'drawCards':
      return draws.length;
    case 'answerDailyQuestions':
      return draws.filter(({ answer }) => answer !== '').length;
    case 'addCollectionItems':
      return activity.collectionItems.filter((item) => isDuringWeek(item.createdAt, week)).length;
    case 'addWishlistItems':
      return activity.wishlistItems.filter((item) => isDuringWeek(item.createdAt, week)).length;
    case 'finishQuizzes':
      return new Set(results.map(({ kind }) => kind)).size;
    case 'scoreQuiz':
      return Math.max(
        0,
        ...results.filter(({ kind }) => kind === goal.quizKind).map(({ score }) => score ?? 0),
      );
  }
}

/**
 * Returns the crystals that match `filter`, in an order that is fixed for `weekKey`. Those that
 * list the value first lead, so that a "green" suggestion looks green.
 */
export function listSuggestedCrystals(
  crystals: Crystal[],
  filter: ChallengeCrystalFilter,
  weekKey: string,
): Crystal[] {
  const { nextFloat } = createRandom(weekKey);
  return crystals
    .filter((crystal) => matchesFilter(crystal, filter))
    .map((crystal) => ({
      crystal,
      sortKey: nextFloat(0, 1) + (crystal[filter.attribute][0] === filter.value ? 0 : 1),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ crystal }) => crystal);
}

export function isFolkloreGoal(goal: ChallengeGoal): boolean {
  return goal.type === 'viewCrystals' && goal.filter.attribute !== 'colours';
}
