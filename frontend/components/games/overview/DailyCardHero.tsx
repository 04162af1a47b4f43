import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CardBack } from '@/components/games/daily/CardBack';
import { StreakRow } from '@/components/games/daily/StreakRow';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useCrystal } from '@/hooks/useCrystal';
import { useDailyCard } from '@/hooks/useDailyCard';
import { formatPrizeProgress, formatStreakTitle } from '@/utils/streakFormatting';

const CARD_RADIUS = 8;
/** On a narrower screen, the large title would wrap. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

export function DailyCardHero(): ReactNode {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const { today, draw, streak } = useDailyCard();
  const crystal = useCrystal(draw?.crystalId ?? null);

  return (
    <HeroCard hasMotif={false} className="gap-4">
      <View className="flex-row items-center gap-6">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color="accent">
            Daily card
          </Text>
          <Text
            role="heading"
            variant={width >= MIN_WIDTH_FOR_LARGE_TITLE ? 'heading' : 'section'}
            color="onHero"
          >
            {formatStreakTitle(streak)}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {formatPrizeProgress(streak, today)}
          </Text>
        </View>
        <View className="aspect-[5/7] w-[22%]">
          <View className="absolute inset-0 -translate-x-3 -rotate-12 scale-90">
            <CardBack borderRadius={CARD_RADIUS} />
          </View>
          <View className="absolute inset-0 rotate-6">
            {crystal ? (
              <CrystalImage
                crystal={crystal}
                size="thumbnail"
                className="flex-1 rounded-lg border border-accent"
              />
            ) : (
              <CardBack borderRadius={CARD_RADIUS} />
            )}
          </View>
        </View>
      </View>
      <StreakRow />
      <Button
        label={draw ? 'See today’s card' : 'Draw today’s card'}
        variant={draw ? 'heroOutline' : 'accent'}
        onPress={() => router.navigate('/games/daily-card')}
      />
    </HeroCard>
  );
}
