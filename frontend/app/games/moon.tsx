import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactNode } from 'react';
import { MoonFolkloreCard } from '@/components/games/moon/MoonFolkloreCard';
import { MoonHero } from '@/components/games/moon/MoonHero';
import { MoonMonthGrid } from '@/components/games/moon/MoonMonthGrid';
import { MoonShareCard } from '@/components/games/moon/MoonShareCard';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { FullMoonReminderCard } from '@/components/notifications/FullMoonReminderCard';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useToday } from '@/hooks/useToday';
import { playSelectionHaptic } from '@/services/haptics';
import { parseLocalDate } from '@/utils/localDate';
import { getMoonDay } from '@/utils/moonCalendar';

export default function MoonCalendarScreen(): ReactNode {
  const today = parseLocalDate(useToday());
  // Null follows `today` across midnight.
  const [chosenDate, setChosenDate] = useState<Date | null>(null);
  const selectedDate = chosenDate ?? today;
  const moonDay = getMoonDay(selectedDate);

  function selectDate(date: Date): void {
    playSelectionHaptic();
    setChosenDate(isSameDay(date, today) ? null : date);
  }

  return (
    <Screen>
      <NavigationBar title="Moon calendar" />
      <ScrollContent>
        <MoonHero moonDay={moonDay} today={today} onSelectDate={selectDate} />
        <MoonMonthGrid selectedDate={selectedDate} today={today} onSelectDate={selectDate} />
        <MoonFolkloreCard phase={moonDay.phase} />
        <ShareCardButton variant="secondary">
          <MoonShareCard moonDay={moonDay} />
        </ShareCardButton>
        <FullMoonReminderCard hasPermissionNotice />
        <FolkloreDisclaimer />
      </ScrollContent>
    </Screen>
  );
}
