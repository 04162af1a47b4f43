import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { StarField } from '@/components/games/artwork/StarField';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Text } from '@/components/ui/Text';
import { useDailyCardSize } from '@/hooks/useDailyCardSize';
import { formatCardCaption, MISSING_CRYSTAL_NAME } from '@/utils/dailyDraw';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { parseLocalDate } from '@/utils/localDate';

const PICTURE_INSET = 13;

interface CardFaceProps {
  date: string;
  /** Undefined if the guide no longer has the crystal that was drawn. */
  crystal: Crystal | undefined;
}

export function CardFace({ date, crystal }: CardFaceProps): ReactNode {
  const router = useRouter();
  const cardSize = useDailyCardSize();
  const pictureSize = cardSize.width - 2 * PICTURE_INSET;
  const archRadius = pictureSize / 2;

  return (
    <Pressable
      role="link"
      disabled={!crystal}
      onPress={() => router.navigate(`/crystal/${crystal?.id}`)}
      className="self-center overflow-hidden rounded-card border border-accent p-3 active:opacity-90"
      style={cardSize}
    >
      <HeroGradient />
      <View>
        <StarField />
        <View
          className="overflow-hidden rounded-b-lg border border-accent"
          style={{
            height: pictureSize,
            borderTopLeftRadius: archRadius,
            borderTopRightRadius: archRadius,
          }}
        >
          {crystal && <CrystalImage crystal={crystal} size="full" className="flex-1" />}
        </View>
      </View>
      <View className="grow justify-center gap-0.5 pt-3">
        <Text variant="overline" color="accent" className="text-center">
          {formatWeekdayDate(parseLocalDate(date))}
        </Text>
        <Text variant="heading" color="onHero" className="text-center">
          {crystal?.name ?? MISSING_CRYSTAL_NAME}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.6}
          color="onHeroMuted"
          className="text-center"
        >
          {crystal ? formatCardCaption(crystal) : 'It isn’t in the guide at the moment.'}
        </Text>
      </View>
    </Pressable>
  );
}
