import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Replay } from '@/api/generated/endpoints';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getPlayerUrl, isHttpsUrl } from '@/utils/replayUrl';

const LOAD_TIMEOUT_MS = 30_000;

interface ReplayPlayerProps {
  replay: Replay;
}

export function ReplayPlayer({ replay }: ReplayPlayerProps): ReactNode {
  const { WebView } = useServices();
  const colors = useThemeColors();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  const isSecure = isHttpsUrl(replay.replayUrl);
  if (status === 'failed' || !isSecure) {
    return (
      <Card className="grow">
        <EmptyState
          icon={VideoOff}
          title="This replay won’t play"
          message={isSecure ? 'Check your connection and try again.' : 'Its link isn’t secure.'}
        >
          {isSecure && <Button label="Try again" onPress={() => setStatus('loading')} />}
        </EmptyState>
      </Card>
    );
  }

  return (
    <View className="min-h-64 grow overflow-hidden rounded-card bg-black">
      <View className="absolute inset-0">
        <WebView
          url={getPlayerUrl(replay.replayUrl)}
          label={`Replay of ${replay.title}`}
          onLoad={() => setStatus((current) => (current === 'failed' ? current : 'loaded'))}
          onError={() => setStatus('failed')}
        />
      </View>
      {status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the replay"
          className="absolute inset-0 items-center justify-center gap-3"
        >
          <HeroGradient />
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text variant="captionMedium" color="onHeroMuted">
            Loading the replay…
          </Text>
        </View>
      )}
    </View>
  );
}
