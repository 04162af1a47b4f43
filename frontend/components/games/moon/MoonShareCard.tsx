import type { ReactNode } from 'react';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import { MOON_PHASES } from '@/constants/moon';
import { formatFullDate } from '@/utils/dateFormatting';
import { formatMoonTitle, type MoonDay } from '@/utils/moonCalendar';
import { MoonIllustration } from './MoonIllustration';

interface MoonShareCardProps {
  moonDay: MoonDay;
}

export function MoonShareCard({ moonDay }: MoonShareCardProps): ReactNode {
  return (
    <ResultShareCard
      artwork={<MoonIllustration phaseFraction={moonDay.phaseFraction} />}
      overline={`The moon on ${formatFullDate(moonDay.instant)}`}
      figure={formatMoonTitle(moonDay)}
      caption={MOON_PHASES[moonDay.phase].folklore}
      hasFolklore
    />
  );
}
