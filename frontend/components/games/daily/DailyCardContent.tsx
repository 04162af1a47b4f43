import { useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { useListDailyQuestionsQuery } from '@/api/gamesApi';
import { NewBadgeLink } from '@/components/games/badges/NewBadgeLink';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCrystal } from '@/hooks/useCrystal';
import { useDailyCard } from '@/hooks/useDailyCard';
import { playSuccessHaptic } from '@/services/haptics';
import { drawDailyCard } from '@/store/games/drawThunks';
import { refreshDailyCard } from '@/store/games/refreshThunks';
import { CardFace } from './CardFace';
import { DrawActionBar } from './DrawActionBar';
import { FlipCard } from './FlipCard';
import { JournalLink } from './JournalLink';
import { JournalNotices } from './JournalNotices';
import { QuestionCard } from './QuestionCard';
import { StreakCard } from './StreakCard';
import { StreakPrizeSection } from './StreakPrizeSection';

export function DailyCardContent(): ReactNode {
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const { today, draw, streak } = useDailyCard();
  const crystal = useCrystal(draw?.crystalId ?? null);
  // Revalidates the questions before the draw chooses one.
  useListDailyQuestionsQuery();

  async function drawCard(): Promise<void> {
    scrollViewRef.current?.scrollTo({ y: 0 });
    if (!(await dispatch(drawDailyCard(today)))) return;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility('Your card is face up');
  }

  return (
    <>
      <ScrollContent ref={scrollViewRef} onRefresh={() => dispatch(refreshDailyCard())}>
        <JournalNotices />
        <FlipCard
          key={today}
          face={draw ? <CardFace date={today} crystal={crystal} /> : null}
          onBackPress={drawCard}
        />
        <StreakPrizeSection />
        {draw && <QuestionCard draw={draw} />}
        <StreakCard />
        <NewBadgeLink />
        <JournalLink />
        <FolkloreDisclaimer />
      </ScrollContent>
      {crystal && <DrawActionBar date={today} crystal={crystal} streakDayCount={streak.dayCount} />}
      {!draw && (
        <ActionBar>
          <Button label="Draw my card" onPress={drawCard} />
        </ActionBar>
      )}
    </>
  );
}
