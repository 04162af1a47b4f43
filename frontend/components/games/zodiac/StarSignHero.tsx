import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomInRotate } from 'react-native-reanimated';
import type { ZodiacSign } from '@/api/generated/endpoints';
import { StarField } from '@/components/games/artwork/StarField';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { ZODIAC_LABELS } from '@/constants/crystalLabels';
import { ZODIAC_DETAILS } from '@/constants/zodiac';
import { formatSignDates } from '@/utils/zodiac';
import { ZodiacWheel } from './ZodiacWheel';

/** Leaves room for the birth date field below the card on a short screen. */
const WHEEL_WINDOW_HEIGHT_RATIO = 0.25;
const ENTERING_ANIMATION = ZoomInRotate.duration(500);

interface StarSignHeroProps {
  /** Null until the user enters a birth date. */
  sign: ZodiacSign | null;
}

export function StarSignHero({ sign }: StarSignHeroProps): ReactNode {
  const wheelHeight = useWindowDimensions().height * WHEEL_WINDOW_HEIGHT_RATIO;
  return (
    <HeroCard hasMotif={false} className="gap-3">
      <View>
        <StarField />
        <Animated.View key={sign} entering={ENTERING_ANIMATION} style={{ height: wheelHeight }}>
          <ZodiacWheel sign={sign} />
        </Animated.View>
      </View>
      <View aria-live="polite" className="gap-0.5">
        <Text variant="overline" color="accent" className="text-center">
          {sign ? formatSignDates(sign) : 'Written in the stars'}
        </Text>
        <Text
          role="heading"
          variant={sign ? 'title' : 'heading'}
          color="onHero"
          className="text-center"
        >
          {sign ? ZODIAC_LABELS[sign] : 'When were you born?'}
        </Text>
        <Text color="onHeroMuted" className="text-center">
          {sign
            ? `${ZODIAC_DETAILS[sign].element} sign, said to be ${ZODIAC_DETAILS[sign].traits}.`
            : 'Find your star sign, your birthstone and the crystals linked with them.'}
        </Text>
      </View>
    </HeroCard>
  );
}
