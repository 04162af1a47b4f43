import { selectDrawByDate, selectStreak } from '@/store/games/journalSlice';
import type { JournalDraw } from '@/types/journal';
import type { Streak } from '@/utils/streak';
import { useAppSelector } from './useAppStore';
import { useToday } from './useToday';

interface DailyCard {
  today: string;
  /** Undefined until today's card is drawn. */
  draw: JournalDraw | undefined;
  streak: Streak;
}

export function useDailyCard(): DailyCard {
  const today = useToday();
  const draw = useAppSelector((state) => selectDrawByDate(state, today));
  const streak = useAppSelector((state) => selectStreak(state, today));
  return { today, draw, streak };
}
