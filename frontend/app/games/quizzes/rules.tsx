import type { ReactNode } from 'react';
import { useListQuizzesQuery } from '@/api/quizApi';
import { useGetShopSettingsQuery } from '@/api/shopSettingsApi';
import { RuleSection } from '@/components/games/quiz/RuleSection';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useOpenWeekData } from '@/hooks/useOpenWeekData';
import { openWebsiteLink } from '@/store/linkThunks';
import { listPrizeQuizRules } from '@/utils/prizeQuizRules';

export default function PrizeQuizRulesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { data: quizList } = useListQuizzesQuery();
  const { data: shopSettings, isError, refetch } = useGetShopSettingsQuery();
  const openQuizList = useOpenWeekData(quizList);
  const prizeQuiz = openQuizList?.items.find((quiz) => quiz.kind === 'prize');

  return (
    <Screen>
      <NavigationBar title="Prize quiz rules" />
      <ScrollContent>
        <ListGroup>
          {listPrizeQuizRules(prizeQuiz, openQuizList?.week).map((rule) => (
            <RuleSection key={rule.title} {...rule} />
          ))}
          {shopSettings && <RuleSection title="The promoter" text={shopSettings.promoterDetails} />}
        </ListGroup>
        {!shopSettings && isError && (
          <RetryNotice message="We couldn’t load the promoter’s details." onRetry={refetch} />
        )}
        <Button
          label="Contact the shop"
          variant="secondary"
          onPress={() => dispatch(openWebsiteLink('contactUrl'))}
        />
      </ScrollContent>
    </Screen>
  );
}
