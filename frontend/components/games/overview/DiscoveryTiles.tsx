import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MoonIllustration } from '@/components/games/moon/MoonIllustration';
import { DAILY_CARD_ARTWORK } from '@/constants/enamel/dailyCardArtwork';
import { createSignArtwork, GAME_ARTWORK } from '@/constants/enamel/gameArtwork';
import { BACKGROUNDS } from '@/constants/enamel/palette';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';
import { selectDraws } from '@/store/games/journalSlice';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { selectSettings } from '@/store/settingsSlice';
import { formatJournalStatus, formatMoonStatus, formatZodiacStatus } from '@/utils/gameStatus';
import { parseLocalDate } from '@/utils/localDate';
import { getMoonDay } from '@/utils/moonCalendar';
import { getZodiacSign } from '@/utils/zodiac';
import { GameTile } from './GameTile';

const NIGHT_SKY_ARTWORK = { background: BACKGROUNDS.sapphire, layers: [] };
const JOURNAL_ARTWORK = { ...DAILY_CARD_ARTWORK.quill, background: BACKGROUNDS.emerald };

export function DiscoveryTiles(): ReactNode {
  const today = useToday();
  const { birthDate } = useAppSelector(selectSettings);
  const crystals = useAppSelector(selectCrystals);
  const draws = useAppSelector(selectDraws);

  return (
    <View className="flex-row flex-wrap gap-3">
      <GameTile
        title="Find your crystal"
        status="Five quick questions"
        href="/games/crystal-finder"
        artwork={GAME_ARTWORK.threeCrystals}
      />
      <GameTile
        title="Moon calendar"
        status={formatMoonStatus(today)}
        href="/games/moon"
        artwork={NIGHT_SKY_ARTWORK}
      >
        <MoonIllustration phaseFraction={getMoonDay(parseLocalDate(today)).phaseFraction} />
      </GameTile>
      <GameTile
        title="Star sign"
        status={formatZodiacStatus(birthDate, crystals)}
        href="/games/star-sign"
        artwork={createSignArtwork(getZodiacSign(birthDate ?? today))}
      />
      <GameTile
        title="Journal"
        status={formatJournalStatus(draws.length)}
        href="/games/journal"
        artwork={JOURNAL_ARTWORK}
      />
    </View>
  );
}
