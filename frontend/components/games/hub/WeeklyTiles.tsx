import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGetLeaderboardQuery } from '@/api/friendsApi';
import { useListQuizzesQuery } from '@/api/quizApi';
import { HUB_ARTWORK } from '@/constants/enamel/hubArtwork';
import { useAppSelector } from '@/hooks/useAppStore';
import { useHasWeekClosed } from '@/hooks/useHasWeekClosed';
import { selectCustomerId } from '@/store/account/sessionSlice';
import { selectRecordedActivity } from '@/store/games/activitySlice';
import { formatLeaderboardStatus, formatQuizStatus } from '@/utils/gameStatus';
import { HubTile } from './HubTile';

export function WeeklyTiles(): ReactNode {
  const customerId = useAppSelector(selectCustomerId);
  const { quizResults } = useAppSelector(selectRecordedActivity);
  const { currentData: quizList } = useListQuizzesQuery();
  const { currentData: leaderboard } = useGetLeaderboardQuery(undefined, { skip: !customerId });
  const openQuizList = useHasWeekClosed(quizList?.week) ? undefined : quizList;
  const openLeaderboard = useHasWeekClosed(leaderboard?.week) ? undefined : leaderboard;

  return (
    <View className="flex-row flex-wrap gap-3">
      <HubTile
        title="Quizzes"
        status={formatQuizStatus(openQuizList, quizResults)}
        href="/games/quizzes"
        artwork={HUB_ARTWORK.trophy}
      />
      <HubTile
        title="Leaderboard"
        status={formatLeaderboardStatus(openLeaderboard, customerId)}
        href="/games/leaderboard"
        artwork={HUB_ARTWORK.podium}
      />
    </View>
  );
}
