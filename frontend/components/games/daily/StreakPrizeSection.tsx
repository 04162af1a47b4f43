import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useStreakPrizes } from '@/hooks/useStreakPrizes';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectJournalSyncError } from '@/store/games/journalSlice';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { PrizePanel } from './PrizePanel';
import { StreakPrizeCard } from './StreakPrizeCard';

/** Every streak prize that is earned and not yet redeemed. */
export function StreakPrizeSection(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const syncError = useAppSelector(selectJournalSyncError);
  const requireSignIn = useRequireSignIn();
  const { prizes, hasUnsyncedPrize, deferredUntil } = useStreakPrizes();

  return (
    <>
      {hasUnsyncedPrize && !isSignedIn && (
        <PrizePanel
          title="Seven in a row earns a gift"
          message="Sign in while your streak lasts, and it’s free with your next order."
        >
          <Button label="Sign in to claim" onPress={requireSignIn} />
        </PrizePanel>
      )}
      {hasUnsyncedPrize && syncError && (
        <PrizePanel
          title="Nearly yours"
          message="We’ll add it as soon as we reach the shop. Keep your streak going until then."
        />
      )}
      {prizes.map((prize) => (
        <StreakPrizeCard key={prize.id} prize={prize} />
      ))}
      {deferredUntil !== null && (
        <PrizePanel
          title="Another is on its way"
          message={`Gifts come at least six days apart, so yours arrives on ${formatWeekdayDate(new Date(deferredUntil))}.`}
        />
      )}
    </>
  );
}
