import type { ReactNode } from 'react';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { BirthstoneSection } from '@/components/games/zodiac/BirthstoneSection';
import { SignCrystalsSection } from '@/components/games/zodiac/SignCrystalsSection';
import { StarSignHero } from '@/components/games/zodiac/StarSignHero';
import { StarSignShareCard } from '@/components/games/zodiac/StarSignShareCard';
import { StarSignSkeleton } from '@/components/games/zodiac/StarSignSkeleton';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { ActionBar } from '@/components/ui/ActionBar';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { PastDateField } from '@/components/ui/PastDateField';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';
import { playSuccessHaptic } from '@/services/haptics';
import { saveBirthDate } from '@/store/account/birthDateThunks';
import { selectSettings } from '@/store/settingsSlice';
import { getZodiacSign } from '@/utils/zodiac';

export default function StarSignScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { birthDate } = useAppSelector(selectSettings);
  const today = useToday();
  // Without a birth date, the crystal list starts at the sign of the current season.
  const sign = getZodiacSign(birthDate ?? today);

  function handleBirthDateChange(date: string | null): void {
    if (date !== null) playSuccessHaptic();
    void dispatch(saveBirthDate(date));
  }

  return (
    <Screen>
      <NavigationBar title="Star sign" />
      <CatalogueGate skeleton={<StarSignSkeleton />}>
        <ScrollContent>
          <StarSignHero sign={birthDate === null ? null : sign} />
          <PastDateField
            label="Date of birth"
            hint="It never appears on a card you share."
            value={birthDate}
            onChange={handleBirthDateChange}
            startsWithYear
          />
          {birthDate !== null && <BirthstoneSection birthDate={birthDate} />}
          <SignCrystalsSection key={sign} initialSign={sign} />
          <FolkloreDisclaimer />
        </ScrollContent>
        {birthDate !== null && (
          <ActionBar>
            <ShareCardButton>
              <StarSignShareCard birthDate={birthDate} />
            </ShareCardButton>
          </ActionBar>
        )}
      </CatalogueGate>
    </Screen>
  );
}
