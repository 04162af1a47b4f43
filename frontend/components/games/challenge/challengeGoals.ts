import type { Href } from 'expo-router';
import type { ChallengeGoal } from '@/api/generated/endpoints';
import type { ProgressRingProps } from '@/components/games/artwork/ProgressRing';
import { COLLECTION_ARTWORK } from '@/constants/enamel/collectionArtwork';
import { DAILY_CARD_ARTWORK } from '@/constants/enamel/dailyCardArtwork';
import { GAME_ARTWORK } from '@/constants/enamel/gameArtwork';
import { GUIDE_ARTWORK } from '@/constants/enamel/guideArtwork';
import { QUIZ_ARTWORK } from '@/constants/enamel/quizArtwork';
import type { ChallengeProgress } from '@/hooks/useWeeklyChallenge';
import type { EnamelArtwork } from '@/types/artwork';

interface GoalPresentation {
  artwork: EnamelArtwork;
  /** Follows the count, as in "3 of 5 read". */
  countSuffix: string;
  actionLabel: string;
  /** The screen where the user makes progress. */
  href: Href;
  /** A tab is already beneath this screen, so navigating would stack a second copy. */
  isTab?: boolean;
}

export const GOAL_PRESENTATIONS: Record<ChallengeGoal['type'], GoalPresentation> = {
  viewCrystals: {
    artwork: GUIDE_ARTWORK.magnifier,
    countSuffix: 'read',
    actionLabel: 'Browse the guide',
    href: '/',
    isTab: true,
  },
  drawCards: {
    artwork: DAILY_CARD_ARTWORK.deck,
    countSuffix: 'drawn',
    actionLabel: 'Go to today’s card',
    href: '/games/daily-card',
  },
  answerDailyQuestions: {
    artwork: DAILY_CARD_ARTWORK.quill,
    countSuffix: 'answered',
    actionLabel: 'Go to today’s question',
    href: '/games/daily-card',
  },
  addCollectionItems: {
    artwork: GAME_ARTWORK.threeCrystals,
    countSuffix: 'added',
    actionLabel: 'Go to my collection',
    href: '/collection',
    isTab: true,
  },
  addWishlistItems: {
    artwork: COLLECTION_ARTWORK.shootingStar,
    countSuffix: 'added',
    actionLabel: 'Browse the guide',
    href: '/',
    isTab: true,
  },
  finishQuizzes: {
    artwork: QUIZ_ARTWORK.lightBulb,
    countSuffix: 'finished',
    actionLabel: 'Go to the quizzes',
    href: '/games/quizzes',
  },
  scoreQuiz: {
    artwork: QUIZ_ARTWORK.brilliant,
    countSuffix: 'right',
    actionLabel: 'Go to the quizzes',
    href: '/games/quizzes',
  },
};

/** "3 of 5 read" or "Complete" */
export function formatGoalProgress({
  challenge: { goal },
  count,
  isComplete,
}: ChallengeProgress): string {
  if (isComplete) return 'Complete';
  return `${count} of ${goal.targetCount} ${GOAL_PRESENTATIONS[goal.type].countSuffix}`;
}

export function getGoalRingProps({
  challenge: { goal },
  count,
}: ChallengeProgress): ProgressRingProps {
  return { artwork: GOAL_PRESENTATIONS[goal.type].artwork, count, targetCount: goal.targetCount };
}
