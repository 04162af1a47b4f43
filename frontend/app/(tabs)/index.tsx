import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { DailyCardPrompt } from '@/components/games/daily/DailyCardPrompt';
import { GamesButton } from '@/components/games/overview/GamesButton';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { CrystalBrowser } from '@/components/guide/list/CrystalBrowser';
import { GuideSkeleton } from '@/components/guide/list/GuideSkeleton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCataloguePolling } from '@/hooks/useCataloguePolling';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useKeyboardTop } from '@/hooks/useKeyboardTop';

/** With less height than this above the keyboard, the title would leave under two result rows. */
const MIN_HEIGHT_FOR_TITLE = 360;

export default function GuideScreen(): ReactNode {
  const keyboardTop = useKeyboardTop();
  const isTextLarge = useIsTextLarge();
  // The prompt does not scroll, so it gives way whenever the list is short of height.
  const isPromptVisible = keyboardTop === Infinity && !isTextLarge;
  const isTitleVisible = keyboardTop >= MIN_HEIGHT_FOR_TITLE;
  useCataloguePolling(useIsFocused());

  return (
    <Screen hasMotif={isTitleVisible}>
      {isTitleVisible && (
        <TitleBar overline="Fernstone" title="Crystal guide" actions={<GamesButton />} />
      )}
      <CatalogueGate skeleton={<GuideSkeleton />}>
        <CrystalBrowser banner={isPromptVisible && <DailyCardPrompt />} />
      </CatalogueGate>
    </Screen>
  );
}
