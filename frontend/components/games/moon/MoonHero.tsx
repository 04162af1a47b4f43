import { isSameDay } from 'date-fns/isSameDay';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatShortWeekdayDate, formatWeekdayDate } from '@/utils/dateFormatting';
import {
  formatDaysUntil,
  formatMoonDetail,
  formatMoonTitle,
  getFullMoonName,
  type MoonDay,
} from '@/utils/moonCalendar';
import { getNextFullMoon } from '@/utils/moonPhase';
import { MoonIcon } from './MoonIcon';
import { MoonIllustration } from './MoonIllustration';

interface MoonHeroProps {
  moonDay: MoonDay;
  /** Local midnight, so that a full moon earlier today still counts as the next one. */
  today: Date;
  onSelectDate: (date: Date) => void;
}

/** The selected day's moon, above a button that selects the next full moon. */
export function MoonHero({ moonDay, today, onSelectDate }: MoonHeroProps): ReactNode {
  const nextFullMoon = getNextFullMoon(today);
  return (
    <HeroCard hasMotif={false}>
      <View className="-mx-3 -mt-3 min-h-32 flex-row items-center gap-1 pb-2">
        <View className="aspect-square w-[46%] shrink">
          <MoonIllustration phaseFraction={moonDay.phaseFraction} />
        </View>
        <View aria-live="polite" className="min-w-36 flex-1 gap-0.5 pr-2">
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.4}>
            {isSameDay(moonDay.instant, today) ? 'Today' : formatShortWeekdayDate(moonDay.instant)}
          </Text>
          <Text
            role="heading"
            variant="heading"
            color="onHero"
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {formatMoonTitle(moonDay)}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {formatMoonDetail(moonDay)}
          </Text>
        </View>
      </View>
      <Pressable
        role="button"
        onPress={() => onSelectDate(nextFullMoon)}
        className="-mx-5 -mb-5 flex-row items-center gap-3 border-t border-white/10 bg-black/10 px-5 py-3 active:opacity-70"
      >
        <MoonIcon phaseFraction={0.5} size={36} />
        <View className="flex-1">
          <Text variant="overline" color="accent">
            Next full moon
          </Text>
          <Text variant="row" color="onHero">
            {formatWeekdayDate(nextFullMoon)}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {getFullMoonName(nextFullMoon)} · {formatDaysUntil(nextFullMoon, today)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="onHeroMuted" />
      </Pressable>
    </HeroCard>
  );
}
