import Gem from 'lucide-react-native/icons/gem';
import { useEffect, useMemo, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { CrystalShareCard } from '@/components/games/share/CrystalShareCard';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CARD_GAP } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { playSuccessHaptic } from '@/services/haptics';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { trackUsageEvent } from '@/store/usageEvents';
import type { FinderAnswer } from '@/types/crystalFinder';
import { findCrystalMatches } from '@/utils/crystalFinder';
import { BestMatchCard } from './BestMatchCard';
import { MatchCard } from './MatchCard';

const ENTERING_ANIMATION = FadeInDown.duration(500);

interface FinderResultsProps {
  answers: FinderAnswer[];
  onRestart: () => void;
}

export function FinderResults({ answers, onRestart }: FinderResultsProps): ReactNode {
  const dispatch = useAppDispatch();
  const crystals = useAppSelector(selectCrystals);
  const [bestMatch, ...otherMatches] = useMemo(
    () => findCrystalMatches(crystals, answers),
    [crystals, answers],
  );

  useEffect(() => {
    playSuccessHaptic();
    dispatch(trackUsageEvent('crystal_finder_finished'));
  }, [dispatch]);

  if (!bestMatch) {
    return (
      <EmptyState
        icon={Gem}
        title="No crystals to suggest yet"
        message="We’re still filling the guide. Please come back soon."
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <Animated.View entering={ENTERING_ANIMATION} style={{ gap: CARD_GAP }}>
          <BestMatchCard match={bestMatch} />
          <SectionHeader title="Also made for you" />
          {otherMatches.map((match) => (
            <MatchCard key={match.crystal.id} match={match} />
          ))}
          <FolkloreDisclaimer />
        </Animated.View>
      </ScrollContent>
      <ActionBar className="flex-row flex-wrap">
        <Button label="Start again" variant="secondary" onPress={onRestart} className="grow" />
        <ShareCardButton className="grow">
          <CrystalShareCard
            crystal={bestMatch.crystal}
            sideCrystals={otherMatches.map(({ crystal }) => crystal)}
            overline="My crystal is"
            caption={`${bestMatch.reasons[0]}.`}
          />
        </ShareCardButton>
      </ActionBar>
    </>
  );
}
