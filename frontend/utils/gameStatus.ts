import { format } from 'date-fns/format';
import type { Crystal, Leaderboard, QuizList } from '@/api/generated/endpoints';
import { ZODIAC_LABELS } from '@/constants/crystalLabels';
import type { QuizResult } from '@/types/gameActivity';
import { formatCount } from './counts';
import { formatRank } from './leaderboard';
import { formatLocalDate, parseLocalDate } from './localDate';
import { getNextFullMoon } from './moonPhase';
import { getZodiacSign, listBirthstones } from './zodiac';

// Each function returns the line of status under one tile of the games screen.

/** `quizList` is undefined unless the device has the open week's quizzes. */
export function formatQuizStatus(quizList: QuizList | undefined, results: QuizResult[]): string {
  if (!quizList?.items.length) return 'New every Monday';
  const unplayedQuizzes = quizList.items.filter(
    ({ id }) => !results.some(({ quizId }) => quizId === id),
  );
  if (unplayedQuizzes.some(({ kind }) => kind === 'prize')) return 'Prize closes Sunday';
  return `${quizList.items.length - unplayedQuizzes.length} of ${quizList.items.length} played`;
}

/** `leaderboard` is undefined unless the device has the open week's. */
export function formatLeaderboardStatus(
  leaderboard: Leaderboard | undefined,
  customerId: string | null,
): string {
  if (customerId === null) return 'Sign in to join';
  const entry = leaderboard?.items.find((item) => item.customerId === customerId);
  if (!entry) return 'You and your friends';
  if (leaderboard?.items.length === 1) return 'Invite a friend';
  if (entry.points === 0) return 'No points yet';
  return `${formatRank(entry.rank)} among friends`;
}

export function formatMoonStatus(today: string): string {
  const fullMoon = getNextFullMoon(parseLocalDate(today));
  return formatLocalDate(fullMoon) === today
    ? 'Full moon today'
    : `Full on ${format(fullMoon, 'd MMMM')}`;
}

/** "Leo · Peridot" */
export function formatZodiacStatus(birthDate: string | null, crystals: Crystal[]): string {
  if (birthDate === null) return 'And your birthstone';
  const signLabel = ZODIAC_LABELS[getZodiacSign(birthDate)];
  const [birthstone] = listBirthstones(crystals, birthDate);
  return birthstone ? `${signLabel} · ${birthstone.name}` : signLabel;
}

export function formatJournalStatus(drawCount: number): string {
  return drawCount === 0 ? 'No cards yet' : `${formatCount(drawCount, 'card')} so far`;
}
