import { useRouter } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect, type ReactNode } from 'react';
import type { Replay } from '@/api/generated/endpoints';
import { useGetLastLiveSessionQuery } from '@/api/liveApi';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useAppStore';
import { trackUsageEvent } from '@/store/usageEvents';
import { ReplayPlayer } from './ReplayPlayer';
import { SessionSummary } from './SessionSummary';

interface ReplayDetailProps {
  replay: Replay;
}

export function ReplayDetail({ replay }: ReplayDetailProps): ReactNode {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isLastSession = useGetLastLiveSessionQuery().data?.id === replay.id;

  useEffect(() => {
    dispatch(trackUsageEvent('replay_opened'));
  }, [dispatch]);

  return (
    <>
      <ReplayPlayer key={replay.replayUrl} replay={replay} />
      <SessionSummary session={replay} />
      {isLastSession && replay.featuredProductIds.length > 0 ? (
        <Button
          label="Shop the featured pieces"
          icon={ShoppingBag}
          onPress={() => router.navigate('/featured-products')}
        />
      ) : (
        <BrowseShopButton variant="secondary" />
      )}
    </>
  );
}
