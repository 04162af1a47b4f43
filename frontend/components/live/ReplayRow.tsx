import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Replay } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeEndedSession, formatSessionDuration } from '@/utils/liveSessions';

interface ReplayRowProps {
  replay: Replay;
}

export function ReplayRow({ replay }: ReplayRowProps): ReactNode {
  const router = useRouter();
  const duration = formatSessionDuration(replay);
  const description = describeEndedSession(replay);

  return (
    <Pressable
      role="button"
      aria-label={`Play ${replay.title}, ${description}`}
      onPress={() => router.navigate({ pathname: '/replays/[id]', params: { id: replay.id } })}
      className="flex-row items-center gap-3.5 px-gutter pt-3 active:opacity-70"
    >
      <View className="h-20 w-28 items-center justify-center overflow-hidden rounded-xl">
        <ProductImage product={replay.coverProduct} className="absolute inset-0" />
        <View className="absolute inset-0 bg-black/20" />
        <View className="h-8 w-8 items-center justify-center rounded-full bg-white/90 pl-0.5">
          <Icon icon={Play} size={14} color="onAccent" fill="onAccent" />
        </View>
        {duration !== '' && (
          <View className="absolute bottom-1 right-1 rounded-lg bg-black/70 px-1.5">
            <Text variant="label" color="onHero" maxFontSizeMultiplier={1.2}>
              {duration}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {replay.title}
        </Text>
        <Text variant="caption" color="foregroundMuted">
          {description}
        </Text>
      </View>
    </Pressable>
  );
}
