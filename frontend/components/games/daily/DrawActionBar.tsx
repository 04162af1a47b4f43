import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { Crystal } from '@/api/generated/endpoints';
import { CrystalShareCard } from '@/components/games/share/CrystalShareCard';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { formatCardCaption } from '@/utils/dailyDraw';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { parseLocalDate } from '@/utils/localDate';

interface DrawActionBarProps {
  date: string;
  crystal: Crystal;
  /** Printed on the share card if it is 2 or more. */
  streakDayCount?: number;
}

export function DrawActionBar({
  date,
  crystal,
  streakDayCount = 0,
}: DrawActionBarProps): ReactNode {
  const router = useRouter();
  const streakLine = streakDayCount > 1 ? `\nDay ${streakDayCount} of my streak.` : '';
  return (
    <ActionBar className="flex-row flex-wrap">
      <Button
        label="Read more"
        accessibilityLabel={`Read more about ${crystal.name}`}
        variant="secondary"
        onPress={() => router.navigate(`/crystal/${crystal.id}`)}
        className="grow"
      />
      <ShareCardButton variant="secondary" className="grow">
        <CrystalShareCard
          crystal={crystal}
          overline={`My card for ${formatWeekdayDate(parseLocalDate(date))}`}
          caption={formatCardCaption(crystal) + streakLine}
        />
      </ShareCardButton>
    </ActionBar>
  );
}
