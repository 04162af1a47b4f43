import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetLeaderboardQuery } from '@/api/friendsApi';
import { HeroListSkeleton } from '@/components/games/HeroListSkeleton';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';
import { useWeekExpiry } from '@/hooks/useWeekExpiry';
import { selectCustomerId } from '@/store/account/sessionSlice';
import { formatDaysLeft } from '@/utils/shopWeek';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { parseLocalDate } from '@/utils/localDate';
import { InviteFriendsHero } from './InviteFriendsHero';
import { LeaderboardRow } from './LeaderboardRow';
import { LeaderboardShareCard } from './LeaderboardShareCard';
import { PodiumHero } from './PodiumHero';
import { PointRules } from './PointRules';

export function LeaderboardContent(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const customerId = useAppSelector(selectCustomerId);
  const { currentData: leaderboard, error, refetch } = useGetLeaderboardQuery();
  const hasClosed = useWeekExpiry(leaderboard?.week, refetch);
  const ownEntry = leaderboard?.items.find((entry) => entry.customerId === customerId);

  if (!leaderboard || !ownEntry) {
    return (
      <ScrollContent>
        {error ? (
          <ErrorState title="We couldn’t load the leaderboard" error={error} onRetry={refetch} />
        ) : (
          <HeroListSkeleton />
        )}
      </ScrollContent>
    );
  }

  const { items, rules, week } = leaderboard;
  const weekLabel = hasClosed
    ? `Ended ${formatWeekdayDate(parseLocalDate(week.lastDate))}`
    : 'This week';

  return (
    <>
      <ScrollContent onRefresh={refetch}>
        <OfflineBanner detail="This may be out of date." />
        {items.length > 1 ? (
          <PodiumHero entries={items} ownEntry={ownEntry} />
        ) : (
          <InviteFriendsHero />
        )}
        <SectionHeader
          title={weekLabel}
          action={!hasClosed && <Tag label={formatDaysLeft(week, today)} />}
        />
        <ListGroup>
          {items.map((entry) => (
            <LeaderboardRow key={entry.customerId} entry={entry} isOwnEntry={entry === ownEntry} />
          ))}
          <ListRow title="Add or manage friends" onPress={() => router.navigate('/friends')} />
        </ListGroup>
        <PointRules rules={rules} />
      </ScrollContent>
      {ownEntry.points > 0 && (
        <ActionBar>
          <ShareCardButton>
            <LeaderboardShareCard leaderboard={leaderboard} ownEntry={ownEntry} />
          </ShareCardButton>
        </ActionBar>
      )}
    </>
  );
}
