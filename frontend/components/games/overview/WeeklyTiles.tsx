import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGetLeaderboardQuery } from '@/api/friendsApi';
import { useListQuizzesQuery } from '@/api/quizApi';
import { GAME_ARTWORK } from '@/constants/enamel/gameArtwork';
import { useAppSelector } from '@/hooks/useAppStore';
import { useOpenWeekData } from '@/hooks/useOpenWeekData';
import { selectCustomerId } from '@/store/account/sessionSlice';
import { selectRecordedActivity } from '@/store/games/activitySlice';
import { formatLeaderboardStatus, formatQuizStatus } from '@/utils/gameStatus';
import { GameTile } from './GameTile';

export function WeeklyTiles(): ReactNode {
  const customerId = useAppSelector(selectCustomerId);
  const { quizResults } = useAppSelector(selectRecordedActivity);
  const { currentData: quizList } = useListQuizzesQuery();
  const { currentData: leaderboard } = useGetLeaderboardQuery(undefined, { skip: !customerId });
  const openQuizList = useOpenWeekData(quizList);
  const openLeaderboard = useOpenWeekData(leaderboard);

  return (
    <View className="flex-row flex-wrap gap-3">
      <GameTile
        title="Quizzes"
        status={formatQuizStatus(openQuizList, quizResults)}
        href="/games/quizzes"
        artwork={GAME_ARTWORK.trophy}
      />
      <GameTile
        title="Leaderboard"
        status={formatLeaderboardStatus(openLeaderboard, customerId)}
        href="/games/leaderboard"
        artwork={GAME_ARTWORK.podium}
      />
    </View>
  );
}
