import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useGetCustomerQuery } from '@/api/accountApi';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { Text } from '@/components/ui/Text';
import { shareText } from '@/services/textSharer';
import { formatInvitation, formatInviteCode } from '@/utils/inviteCode';

export function InviteCodeHero(): ReactNode {
  const { currentData: customer, isError, refetch } = useGetCustomerQuery();
  if (!customer && isError) {
    return <RetryNotice message="We couldn’t load your invite code." onRetry={refetch} />;
  }
  if (!customer) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-52 rounded-hero" />
      </Skeleton>
    );
  }

  const { inviteCode } = customer;
  return (
    <HeroCard className="gap-1">
      <Text variant="overline" color="accent">
        Your invite code
      </Text>
      <Text selectable variant="title" color="onHero" className="tracking-[1px]">
        {formatInviteCode(inviteCode)}
      </Text>
      <Text color="onHeroMuted" className="mb-3 pr-12">
        Friends see only your name and weekly points.
      </Text>
      <Button
        label="Share my code"
        variant="accent"
        icon={Share}
        onPress={() => shareText(formatInvitation(inviteCode))}
      />
    </HeroCard>
  );
}
