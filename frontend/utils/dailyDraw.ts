import type { Crystal, DailyQuestion } from '@/api/generated/endpoints';
import type { JournalDraw } from '@/types/journal';
import { isHazardFree } from './crystalFilters';
import { formatList } from './listFormatting';
import { createRandom } from './random';

export const MAX_ANSWER_LENGTH = 1000;
export const MISSING_CRYSTAL_NAME = 'A mystery stone';
/** The server refuses an earlier date, which only a reset clock produces. */
const MIN_DRAW_DATE = '2020-01-01';
/** The question of a draw whose `questionId` is null. Stored answers refer to this wording. */
const DEFAULT_QUESTION_TEXT = 'What is on your mind today?';

interface DrawChoiceInput {
  /** Two devices with the same `seed` and history make the same choice. */
  seed: string;
  crystals: Crystal[];
  questions: DailyQuestion[];
  /** Newest first. */
  previousDraws: JournalDraw[];
}

/** Picks one of `ids`, except those used most recently. Returns null if `ids` is empty. */
function chooseId(ids: string[], usedIds: (string | null)[], seed: string): string | null {
  if (ids.length === 0) return null;
  // Excluding every id but one would repeat the same order for ever.
  const recentIds = new Set(usedIds.slice(0, Math.floor(ids.length * 0.9)));
  return createRandom(seed).nextItem(ids.filter((id) => !recentIds.has(id)));
}

/** Chooses a crystal with no hazard and an active question. Each is null if none exists. */
export function chooseDraw({ seed, crystals, questions, previousDraws }: DrawChoiceInput): {
  crystalId: string | null;
  questionId: string | null;
} {
  return {
    crystalId: chooseId(
      crystals.filter(isHazardFree).map(({ id }) => id),
      previousDraws.map(({ crystalId }) => crystalId),
      `crystal/${seed}`,
    ),
    questionId: chooseId(
      questions.filter(({ isActive }) => isActive).map(({ id }) => id),
      previousDraws.map(({ questionId }) => questionId),
      `question/${seed}`,
    ),
  };
}

/** Returns the draws to upload, oldest first. One dated after `today` waits for its date. */
export function listUploadableDraws(draws: JournalDraw[], today: string): JournalDraw[] {
  return draws
    .filter(
      ({ syncStatus, date }) => syncStatus !== 'synced' && date >= MIN_DRAW_DATE && date <= today,
    )
    .sort((first, second) => first.date.localeCompare(second.date));
}

export function getQuestionText(questionId: string | null, questions: DailyQuestion[]): string {
  if (questionId === null) return DEFAULT_QUESTION_TEXT;
  return questions.find(({ id }) => id === questionId)?.text ?? 'Your note for the day';
}

/** "In folklore, a stone of calm and joy." */
export function formatCardCaption({ folkloreThemes, summary }: Crystal): string {
  if (folkloreThemes.length === 0) return summary;
  return `In folklore, a stone of ${formatList(folkloreThemes)}.`;
}
