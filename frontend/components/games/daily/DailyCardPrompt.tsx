import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDailyCard } from '@/hooks/useDailyCard';
import { formatPrizeProgress } from '@/utils/streakFormatting';
import { CardBack } from './CardBack';

/** Renders nothing once today's card is drawn. */
export function DailyCardPrompt(): ReactNode {
  const router = useRouter();
  const { today, draw, streak } = useDailyCard();
  if (draw) return null;

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/games/daily-card')}
      className="mx-gutter mb-2 flex-row items-center gap-3.5 overflow-hidden rounded-card py-2 pl-4 pr-3 active:opacity-80"
    >
      <HeroGradient />
      <View className="h-[42px] w-[30px] -rotate-6">
        <CardBack borderRadius={4} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.3}>
          Today’s card is waiting
        </Text>
        <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.3}>
          {formatPrizeProgress(streak, today)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </Pressable>
  );
}
