import { useLocalSearchParams, useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { ReplayDetail } from '@/components/live/ReplayDetail';
import { ReplaySkeleton } from '@/components/live/ReplaySkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useReplay } from '@/hooks/useReplay';
import { openExternalLink } from '@/store/linkThunks';
import { isHttpsUrl } from '@/utils/replayUrl';

export default function ReplayScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { replay, error, retryLoading } = useReplay(id);

  function renderContent(): ReactNode {
    if (replay) return <ReplayDetail replay={replay} />;
    if (error) {
      return (
        <ErrorState title="We couldn’t load this replay" error={error} onRetry={retryLoading} />
      );
    }
    if (replay === undefined) return <ReplaySkeleton />;
    return (
      <EmptyState
        icon={VideoOff}
        title="This replay isn’t available"
        message="It may have been taken down."
      >
        <Button label="See live sales" onPress={() => router.dismissTo('/live')} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <NavigationBar
        title="Replay"
        actions={
          replay &&
          isHttpsUrl(replay.replayUrl) && (
            <IconButton
              icon={ExternalLink}
              label="Open in another app"
              onPress={() => dispatch(openExternalLink(replay.replayUrl))}
            />
          )
        }
      />
      <ScrollContent>
        <OfflineBanner />
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
